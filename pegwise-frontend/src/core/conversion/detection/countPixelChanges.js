import { getRgbDistance, NO_COLOR } from '../sampling/colorGrid.js';

/**
 * Compares pixels that are `offset` columns apart, and counts the pairs whose RGB distance is
 * at most `maxEqualDistance`, at most `maxGradualDistance`, or greater. Pairs of transparent pixels are left out.
 */
export function countPixelChanges(
    { widthCells, heightCells, colors },
    { offset, maxEqualDistance, maxGradualDistance },
) {
    const counts = { equalCount: 0, gradualCount: 0, abruptCount: 0 };
    for (let y = 0; y < heightCells; y++) {
        for (let index = y * widthCells + offset; index < (y + 1) * widthCells; index++) {
            const distance = getRgbDistance(colors[index], colors[index - offset]);
            if (distance > maxGradualDistance) {
                counts.abruptCount++;
            } else if (distance > maxEqualDistance) {
                counts.gradualCount++;
            } else if (colors[index] !== NO_COLOR) {
                counts.equalCount++;
            }
        }
    }
    return counts;
}
