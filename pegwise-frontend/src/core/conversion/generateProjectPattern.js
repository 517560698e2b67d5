import { createStageCache } from './createStageCache.js';
import { generatePattern } from './generatePattern.js';
import { getProjectCandidateColors } from './getProjectCandidateColors.js';

const stageCache = createStageCache();

/**
 * Converts `image` with the size, fit mode, kit and conversion options of `project`. Conversions of the same `image`
 * object share their intermediate results, so it must not be mutated.
 */
export function generateProjectPattern(image, project, { signal, onProgress } = {}) {
    return generatePattern(image, {
        ...project.conversionOptions,
        widthCells: project.widthCells,
        heightCells: project.heightCells,
        // The project already has its proportional height. A resized copy of its image could round to another one.
        fitMode: project.fitMode === 'proportion' ? 'stretch' : project.fitMode,
        candidateColors: getProjectCandidateColors(project),
        stageCache,
        signal,
        onProgress,
    });
}
