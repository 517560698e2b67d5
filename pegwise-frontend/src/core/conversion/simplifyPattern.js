import { getColorDifference } from '../color/getColorDifference.js';
import { countBeads } from '../inventory/countBeads.js';
import { createScheduler } from '../scheduling/createScheduler.js';
import { convertPatternColors } from './convertPatternColors.js';
import { computeCostTable } from './quantization/computeCostTable.js';
import { mergeIsolatedCells } from './quantization/mergeIsolatedCells.js';
import { selectColors } from './quantization/selectColors.js';
import { removeUnusedColors } from './removeUnusedColors.js';

// Without its image, a cell is assumed to match its bead exactly, so a merge costs the whole distance between two beads.
const MAX_ADDED_MERGE_DIFFERENCE = 15;

async function selectRemainingColors(pattern, options, scheduler) {
    const { colorLimit = Infinity, excludedCodes = [] } = options;
    const beadCounts = countBeads(pattern);
    const colors = beadCounts.map(({ color }) => color).filter(({ code }) => !excludedCodes.includes(code));
    if (colors.length <= colorLimit) {
        return colors;
    }
    const samples = beadCounts.map(({ color, beadCount }) => ({ lab: color.lab, weight: beadCount }));
    const costTable = await computeCostTable(samples, colors, getColorDifference, scheduler.createStage(0, 0.5));
    return selectColors(costTable, options, scheduler.createStage(0.5, 1));
}

/**
 * Applies the `colorLimit`, `lockedCodes`, `excludedCodes` and `shouldMergeIsolatedCells` of `options` to a pattern that
 * cannot be regenerated from an image. The result uses only colors that the pattern has, and keeps its empty cells.
 */
export async function simplifyPattern(pattern, options) {
    const scheduler = createScheduler(options);
    const colors = await selectRemainingColors(pattern, options, scheduler.createStage(0, 0.3));
    const limitedPattern = convertPatternColors(pattern, colors);
    if (!options.shouldMergeIsolatedCells) {
        return limitedPattern;
    }
    const mergeOptions = {
        getCellLab: (cellIndex) => pattern.palette[pattern.cells[cellIndex] - 1].lab,
        getDifference: getColorDifference,
        maxAddedDifference: MAX_ADDED_MERGE_DIFFERENCE,
        lockedCodes: options.lockedCodes,
    };
    return removeUnusedColors(await mergeIsolatedCells(limitedPattern, mergeOptions, scheduler.createStage(0.3, 1)));
}
