import { mapCellValues } from '../conversion/mapCellValues.js';
import { removeUnusedColors } from '../conversion/removeUnusedColors.js';
import { simplifyPattern } from '../conversion/simplifyPattern.js';
import { EMPTY_CELL } from '../project/cellValue.js';

/** Returns the pattern of `reading`, from `readChartColors`. `beadColors` has a bead or `null` for each chart color. */
export async function createChartPattern(reading, beadColors, { shouldMergeIsolatedCells = false, signal } = {}) {
    const palette = [...new Set(beadColors)].filter((color) => color !== null);
    const cellValues = beadColors.map((color) => (color === null ? EMPTY_CELL : palette.indexOf(color) + 1));
    const cells = mapCellValues(reading.cells, [EMPTY_CELL, ...cellValues]);
    const pattern = removeUnusedColors({ ...reading, cells, palette });
    const canMerge = shouldMergeIsolatedCells && pattern.palette.length > 1;
    return canMerge ? simplifyPattern(pattern, { shouldMergeIsolatedCells, signal }) : pattern;
}
