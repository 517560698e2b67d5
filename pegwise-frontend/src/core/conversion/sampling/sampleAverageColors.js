import { packRgb } from '../../color/packedRgb.js';
import { computeColorGrid, NO_COLOR } from './colorGrid.js';
import { getCellSpans } from './getCellSpans.js';
import { getPackedPixels } from './getPackedPixels.js';

const HALF_ALPHA = 127.5;

function getAverageColor(pixels, imageWidth, columnSpan, rowSpan, minWeightSum) {
    const columnOverlaps = columnSpan.overlaps;
    const columnCount = columnOverlaps.length;
    const rowCount = rowSpan.overlaps.length;
    let weightSum = 0;
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    for (let row = 0; row < rowCount; row++) {
        const rowOverlap = rowSpan.overlaps[row];
        const rowOffset = (rowSpan.firstPixel + row) * imageWidth + columnSpan.firstPixel;
        for (let column = 0; column < columnCount; column++) {
            const pixel = pixels[rowOffset + column];
            const weight = rowOverlap * columnOverlaps[column] * (pixel >>> 24);
            weightSum += weight;
            redSum += weight * (pixel & 0xff);
            greenSum += weight * ((pixel >> 8) & 0xff);
            blueSum += weight * ((pixel >> 16) & 0xff);
        }
    }
    return weightSum < minWeightSum ? NO_COLOR : packRgb(redSum / weightSum, greenSum / weightSum, blueSum / weightSum);
}

/** Returns the color grid of alpha-weighted area averages. A cell is empty when its mean alpha is under one half. */
export function sampleAverageColors(image, gridSize, scheduler) {
    const pixels = getPackedPixels(image);
    const columnSpans = getCellSpans(image.width, gridSize.widthCells);
    const rowSpans = getCellSpans(image.height, gridSize.heightCells);
    const minWeightSum = HALF_ALPHA * image.width * image.height;
    const getCellColor = (x, y) => getAverageColor(pixels, image.width, columnSpans[x], rowSpans[y], minWeightSum);
    return computeColorGrid(gridSize, getCellColor, scheduler);
}
