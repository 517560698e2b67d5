import { createStageCache } from '../createStageCache.js';
import { removeSmallComponents } from '../filters/removeSmallComponents.js';
import { runStages } from '../runStages.js';
import { applySubjectMask } from './applySubjectMask.js';
import { sampleDominantColors } from './dominant/sampleDominantColors.js';
import { sampleAverageColors } from './sampleAverageColors.js';
import { sampleSharpenedColors } from './sampleSharpenedColors.js';

const getCachedGrid = createStageCache();

function getSampler({ samplingMode, shouldSharpenEdges }) {
    if (samplingMode === 'dominant') {
        return sampleDominantColors;
    }
    return shouldSharpenEdges ? sampleSharpenedColors : sampleAverageColors;
}

/** Reduces `image` to a color grid of `gridSize`, under the sampling options of `generatePattern`. */
export function sampleColors(image, gridSize, options, scheduler) {
    const { subjectMask } = options;
    const sampleImage = getSampler(options);
    return getCachedGrid(image, [gridSize.widthCells, gridSize.heightCells, sampleImage, subjectMask], () =>
        runStages(image, scheduler, [
            subjectMask && ((source, stage) => applySubjectMask(source, subjectMask, stage)),
            (source, stage) => sampleImage(source, gridSize, stage),
            subjectMask && removeSmallComponents,
        ]),
    );
}
