import { getRgbDistance, NO_COLOR } from '../sampling/colorGrid.js';

const MAX_SAMPLED_ROW_COUNT = 64;

/**
 * Compares pixels that are `offset` columns apart in a sample of the rows, and counts the pairs whose RGB distance is
 * at most `maxEqualDistance`, at most `maxGradualDistance`, or greater. Pairs of transparent pixels are left out.
 */
export function countPixelChanges(
    { widthCells, heightCells, colors },
    { offset, maxEqualDistance, maxGradualDistance },
) {
    const counts = { equalCount: 0, gradualCount: 0, abruptCount: 0 };
    const rowStep = Math.ceil(heightCells / MAX_SAMPLED_ROW_COUNT);
    for (let y = Math.floor(rowStep / 2); y < heightCells; y += rowStep) {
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
