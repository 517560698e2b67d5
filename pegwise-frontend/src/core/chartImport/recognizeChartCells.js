import { createChartPattern } from './createChartPattern.js';
import { matchChartColors } from './matchChartColors.js';
import { readChartColors } from './readChartColors.js';

/**
 * Reads the cells of `grid`, as `detectChartGrid` returns it, and gives each the nearest of `candidateColors`.
 * Returns the pattern `{ widthCells, heightCells, cells, palette }`.
 */
export async function recognizeChartCells(image, grid, options) {
    const { candidateColors, shouldMergeIsolatedCells, signal, onProgress } = options;
    const reading = await readChartColors(image, grid, { signal, onProgress });
    const beadColors = await matchChartColors(reading.chartColors, candidateColors, { signal });
    return createChartPattern(reading, beadColors, { shouldMergeIsolatedCells, signal });
}
