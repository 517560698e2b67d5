import { createColorMatcher } from '../../color/createColorMatcher.js';
import { getColorDifference } from '../../color/getColorDifference.js';
import { convertPackedRgbToLab } from '../../color/packedRgb.js';
import { EMPTY_CELL } from '../../project/cellValue.js';
import { mapCellValues } from '../mapCellValues.js';
import { removeUnusedColors } from '../removeUnusedColors.js';
import { runStages } from '../runStages.js';
import { computeCostTable } from './computeCostTable.js';
import { ditherColors } from './ditherColors.js';
import { getHuePreservingDifference } from './getHuePreservingDifference.js';
import { getSaliency } from './getSaliency.js';
import { groupSimilarCells } from './groupSimilarCells.js';
import { matchColors } from './matchColors.js';
import { mergeIsolatedCells } from './mergeIsolatedCells.js';
import { selectColors } from './selectColors.js';

const MAX_ADDED_MERGE_DIFFERENCE = 6;

function getDifferenceFunction({ shouldPreserveHue }) {
    return shouldPreserveHue ? getHuePreservingDifference : getColorDifference;
}

/** Without dithering, a cell that has a bead in `initialCells` keeps it. */
async function matchPalette(colorGrid, { palette, initialCells }, options, scheduler) {
    const matcher = createColorMatcher(palette, getDifferenceFunction(options));
    const cells = options.ditherStrength
        ? await ditherColors(colorGrid, { palette, matcher, strength: options.ditherStrength }, scheduler)
        : await matchColors(colorGrid, { matcher, cells: initialCells }, scheduler);
    return { widthCells: colorGrid.widthCells, heightCells: colorGrid.heightCells, cells, palette };
}

function matchAllCandidates(colorGrid, options, scheduler) {
    const { candidateColors: palette, ditherStrength, stageCache } = options;
    const keys = ['unlimitedPattern', getDifferenceFunction(options), ditherStrength, ...palette];
    return stageCache.getResult(colorGrid, keys, async () => {
        const initialCells = new Uint16Array(colorGrid.colors.length);
        return removeUnusedColors(await matchPalette(colorGrid, { palette, initialCells }, options, scheduler));
    });
}

/** With `shouldSharpenEdges`, errors are weighted and squared, so that a small feature such as a mouth keeps its color. */
function getCostModel(options) {
    const getDifference = getDifferenceFunction(options);
    return options.shouldSharpenEdges
        ? { getWeight: getSaliency, getCost: (lab, beadLab) => getDifference(lab, beadLab) ** 2 }
        : { getWeight: () => 1, getCost: getDifference };
}

function getCostTable(colorGrid, unlimitedPattern, options, scheduler) {
    const { candidateColors, lockedCodes, shouldSharpenEdges, stageCache } = options;
    const { cells, palette } = unlimitedPattern;
    const colors = candidateColors.filter((color) => palette.includes(color) || lockedCodes.includes(color.code));
    const { getWeight, getCost } = getCostModel(options);
    return stageCache.getResult(unlimitedPattern, ['costTable', shouldSharpenEdges, ...colors], async () => {
        const samples = await groupSimilarCells(colorGrid, { cells, getWeight }, scheduler.createStage(0, 0.3));
        return computeCostTable(samples, colors, getCost, scheduler.createStage(0.3, 1));
    });
}

async function limitColors(colorGrid, unlimitedPattern, options, scheduler) {
    if (unlimitedPattern.palette.length <= options.colorLimit) {
        return unlimitedPattern;
    }
    const costTable = await getCostTable(colorGrid, unlimitedPattern, options, scheduler.createStage(0, 0.4));
    const selectedColors = await selectColors(costTable, options, scheduler.createStage(0.4, 0.5));
    const palette = options.candidateColors.filter((color) => selectedColors.includes(color));
    // A bead that is the nearest of all candidates is also the nearest of the selected ones.
    const retainedValues = unlimitedPattern.palette.map((color) => palette.indexOf(color) + 1);
    const initialCells = mapCellValues(unlimitedPattern.cells, [EMPTY_CELL, ...retainedValues]);
    return matchPalette(colorGrid, { palette, initialCells }, options, scheduler.createStage(0.5, 1));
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
        (grid, stage) => matchAllCandidates(grid, options, stage),
        options.colorLimit && ((pattern, stage) => limitColors(colorGrid, pattern, options, stage)),
        options.shouldMergeIsolatedCells && ((pattern, stage) => mergeIsolatedCells(pattern, mergeOptions, stage)),
    ]);
}
