import { getFittedSize } from '../conversion/letterbox.js';
import { CARTOON_TIERS } from './cloudOptions.js';

/**
 * Returns the form fields of a job: the options that its tier includes, and `gridSize`, the number of beads along the
 * longer side of the image in the project's pattern.
 */
export function getJobParameters(options, project, imageSize) {
    const optionNames = ['style', 'tier', ...CARTOON_TIERS[options.tier].optionNames];
    const { widthCells, heightCells } = project.fitMode === 'fit' ? getFittedSize(project, imageSize) : project;
    return {
        ...Object.fromEntries(optionNames.map((name) => [name, options[name]])),
        gridSize: Math.max(widthCells, heightCells),
    };
}
