import { createColorMatcher } from '../color/createColorMatcher.js';
import { mapCellValues } from '../conversion/mapCellValues.js';
import { removeUnusedColors } from '../conversion/removeUnusedColors.js';
import { simplifyPattern } from '../conversion/simplifyPattern.js';
import { EMPTY_CELL } from '../project/cellValue.js';

/** Returns the pattern in which each color of `reading`, from `readChartColors`, is the nearest of `candidateColors`. */
export async function matchChartColors(reading, { candidateColors, shouldMergeIsolatedCells = false, signal }) {
    const matcher = createColorMatcher(candidateColors);
    const valueMap = [EMPTY_CELL, ...reading.chartColors.map((color) => matcher.findNearestIndexByRgb(color) + 1)];
    const cells = mapCellValues(reading.cells, valueMap);
    const pattern = removeUnusedColors({ ...reading, cells, palette: candidateColors });
    const canMerge = shouldMergeIsolatedCells && pattern.palette.length > 1;
    return canMerge ? simplifyPattern(pattern, { shouldMergeIsolatedCells, signal }) : pattern;
}
