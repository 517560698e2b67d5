import { createColorMatcher } from '../color/createColorMatcher.js';
import { isSameColor } from '../color/isSameColor.js';
import { EMPTY_CELL } from '../project/cellValue.js';
import { mapCellValues } from './mapCellValues.js';
import { removeUnusedColors } from './removeUnusedColors.js';

/**
 * Returns the pattern with each color replaced by the nearest of `candidateColors`. A color that is itself a candidate
 * stays. So does one of `keptColors`, but no other color is converted to it.
 */
export function convertPatternColors(pattern, candidateColors, keptColors = []) {
    const matcher = createColorMatcher(candidateColors);
    const palette = [...candidateColors, ...keptColors];
    const cellValues = pattern.palette.map((color) => {
        const paletteIndex = palette.findIndex((other) => isSameColor(other, color));
        return 1 + (paletteIndex >= 0 ? paletteIndex : matcher.findNearestIndex(color.lab));
    });
    const cells = mapCellValues(pattern.cells, [EMPTY_CELL, ...cellValues]);
    return removeUnusedColors({ ...pattern, cells, palette });
}
