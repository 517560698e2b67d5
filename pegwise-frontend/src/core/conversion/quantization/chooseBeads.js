import { createColorMatcher } from '../../color/createColorMatcher.js';
import { getColorDifference } from '../../color/getColorDifference.js';
import { convertPackedRgbToLab } from '../../color/packedRgb.js';
import { createStageCache } from '../createStageCache.js';
import { removeUnusedColors } from '../removeUnusedColors.js';
import { runStages } from '../runStages.js';
import { computeCostTable } from './computeCostTable.js';
import { computeSaliency } from './computeSaliency.js';
import { ditherColors } from './ditherColors.js';
import { getHuePreservingDifference } from './getHuePreservingDifference.js';
import { groupSimilarCells } from './groupSimilarCells.js';
import { matchColors } from './matchColors.js';
import { mergeIsolatedCells } from './mergeIsolatedCells.js';
import { selectColors } from './selectColors.js';

const MAX_ADDED_MERGE_DIFFERENCE = 6;

const getCachedPattern = createStageCache();
const getCachedCostTable = createStageCache();

function getDifferenceFunction({ shouldPreserveHue }) {
    return shouldPreserveHue ? getHuePreservingDifference : getColorDifference;
}

async function matchPalette(colorGrid, palette, options, scheduler) {
    const matcher = createColorMatcher(palette, getDifferenceFunction(options));
    const cells = options.ditherStrength
        ? await ditherColors(colorGrid, { palette, matcher, strength: options.ditherStrength }, scheduler)
        : await matchColors(colorGrid, matcher, scheduler);
    return removeUnusedColors({ ...colorGrid, cells, palette });
}

function matchAllCandidates(colorGrid, options, scheduler) {
    const { candidateColors, ditherStrength } = options;
    const keys = [getDifferenceFunction(options), ditherStrength, ...candidateColors];
    return getCachedPattern(colorGrid, keys, () => matchPalette(colorGrid, candidateColors, options, scheduler));
}

/** With `shouldSharpenEdges`, errors are weighted and squared, so that a small feature such as a mouth keeps its color. */
function getCostTable(colorGrid, unlimitedPattern, options, scheduler) {
    const { candidateColors, lockedCodes = [], shouldSharpenEdges } = options;
    const { cells, palette } = unlimitedPattern;
    const colors = candidateColors.filter((color) => palette.includes(color) || lockedCodes.includes(color.code));
    const getDifference = getDifferenceFunction(options);
    const getSquaredDifference = (lab, beadLab) => getDifference(lab, beadLab) ** 2;

    return getCachedCostTable(unlimitedPattern, [shouldSharpenEdges, ...colors], async () => {
        const cellWeights = shouldSharpenEdges ? await computeSaliency(colorGrid, scheduler.createStage(0, 0.3)) : null;
        const samples = await groupSimilarCells(colorGrid, { cells, cellWeights }, scheduler.createStage(0.3, 0.5));
        return computeCostTable(
            samples,
            colors,
            shouldSharpenEdges ? getSquaredDifference : getDifference,
            scheduler.createStage(0.5, 1),
        );
    });
}

async function limitColors(colorGrid, unlimitedPattern, options, scheduler) {
    if (unlimitedPattern.palette.length <= options.colorLimit) {
        return unlimitedPattern;
    }
    const costTable = await getCostTable(colorGrid, unlimitedPattern, options, scheduler.createStage(0, 0.3));
    const selectedColors = await selectColors(costTable, options, scheduler.createStage(0.3, 0.4));
    const palette = options.candidateColors.filter((color) => selectedColors.includes(color));
    return matchPalette(colorGrid, palette, options, scheduler.createStage(0.4, 1));
}

/** Returns the pattern for a color grid, under the bead options of `generatePattern`. The caller must not mutate it. */
export function chooseBeads(colorGrid, options, scheduler) {
    const mergeOptions = {
        getCellLab: (cellIndex) => convertPackedRgbToLab(colorGrid.colors[cellIndex]),
        getDifference: getDifferenceFunction(options),
        maxAddedDifference: MAX_ADDED_MERGE_DIFFERENCE,
        lockedCodes: options.lockedCodes,
    };
    return runStages(colorGrid, scheduler, [
        (_, stage) => matchAllCandidates(colorGrid, options, stage),
        options.colorLimit && ((pattern, stage) => limitColors(colorGrid, pattern, options, stage)),
        options.shouldMergeIsolatedCells && ((pattern, stage) => mergeIsolatedCells(pattern, mergeOptions, stage)),
    ]);
}
