import { createColorMatcher } from '../color/createColorMatcher.js';
import { isSameColor } from '../color/isSameColor.js';
import { EMPTY_CELL } from '../project/cellValue.js';
import { mapCellValues } from './mapCellValues.js';
import { removeUnusedColors } from './removeUnusedColors.js';

/** Returns the pattern with each color that is not among `candidateColors` replaced by the nearest one that is. */
export function convertPatternColors(pattern, candidateColors) {
    const matcher = createColorMatcher(candidateColors);
    const cellValues = pattern.palette.map((color) => {
        const candidateIndex = candidateColors.findIndex((candidate) => isSameColor(candidate, color));
        return 1 + (candidateIndex >= 0 ? candidateIndex : matcher.findNearestIndex(color.lab));
    });
    const cells = mapCellValues(pattern.cells, [EMPTY_CELL, ...cellValues]);
    return removeUnusedColors({ ...pattern, cells, palette: candidateColors });
}
