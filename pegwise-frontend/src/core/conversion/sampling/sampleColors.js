import { removeSmallComponents } from '../filters/removeSmallComponents.js';
import { runStages } from '../runStages.js';
import { applySubjectMask } from './applySubjectMask.js';
import { sampleDominantColors } from './dominant/sampleDominantColors.js';
import { sampleAverageColors } from './sampleAverageColors.js';
import { sampleSharpenedColors } from './sampleSharpenedColors.js';

function getSampler({ samplingMode, shouldSharpenEdges }) {
    if (samplingMode === 'dominant') {
        return sampleDominantColors;
    }
    return shouldSharpenEdges ? sampleSharpenedColors : sampleAverageColors;
}

/** Reduces `image` to a color grid of `gridSize`, under the sampling options of `generatePattern`. */
export function sampleColors(image, gridSize, options, scheduler) {
    const { subjectMask, stageCache } = options;
    const sampleImage = getSampler(options);
    const keys = ['sampledGrid', gridSize.widthCells, gridSize.heightCells, sampleImage, subjectMask];
    return stageCache.getResult(image, keys, () =>
        runStages(image, scheduler, [
            subjectMask && ((source, stage) => applySubjectMask(source, subjectMask, stage)),
            (source, stage) => sampleImage(source, { ...gridSize, stageCache }, stage),
            subjectMask && removeSmallComponents,
        ]),
    );
}
