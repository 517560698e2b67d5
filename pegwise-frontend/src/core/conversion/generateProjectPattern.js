import { generatePattern } from './generatePattern.js';
import { getProjectCandidateColors } from './getProjectCandidateColors.js';

/** Converts `image` with the size, fit mode, kit and conversion options of `project`. */
export function generateProjectPattern(image, project, { signal, onProgress } = {}) {
    return generatePattern(image, {
        ...project.conversionOptions,
        widthCells: project.widthCells,
        heightCells: project.heightCells,
        // The project already has its proportional height. A resized copy of its image could round to another one.
        fitMode: project.fitMode === 'proportion' ? 'stretch' : project.fitMode,
        candidateColors: getProjectCandidateColors(project),
        signal,
        onProgress,
    });
}
