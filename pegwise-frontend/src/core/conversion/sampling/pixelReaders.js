import { getSampleIndices } from '../../math/getSampleIndices.js';
import { computeColorGrid, NO_COLOR } from './colorGrid.js';
import { getPackedPixels } from './getPackedPixels.js';

export const MIN_OPAQUE_ALPHA = 128;
const MAX_SAMPLED_LINE_COUNT = 128;

/** Returns `getPixelColor(x, y)`, which returns a pixel of `image` as `0xRRGGBB`, or `NO_COLOR` if it is transparent. */
export function createPixelReader(image) {
    const { width } = image;
    const pixels = getPackedPixels(image);
    return (x, y) => {
        const pixel = pixels[y * width + x];
        const color = ((pixel & 0xff) << 16) | (pixel & 0xff00) | ((pixel >> 16) & 0xff);
        return pixel >>> 24 < MIN_OPAQUE_ALPHA ? NO_COLOR : color;
    };
}

/** Returns a color grid with one cell for each pixel of `image`. */
export function readPixelGrid(image, scheduler) {
    return computeColorGrid(
        { widthCells: image.width, heightCells: image.height },
        createPixelReader(image),
        scheduler,
    );
}

function listSampledLines(lineCount) {
    return getSampleIndices(lineCount, Math.min(lineCount, MAX_SAMPLED_LINE_COUNT));
}

/** Returns a color grid of evenly spaced pixel rows of `image`. */
export function samplePixelRows(image, scheduler) {
    const getPixelColor = createPixelReader(image);
    const rows = listSampledLines(image.height);
    const gridSize = { widthCells: image.width, heightCells: rows.length };
    return computeColorGrid(gridSize, (x, index) => getPixelColor(x, rows[index]), scheduler);
}

/** Returns a color grid whose rows are evenly spaced pixel columns of `image`. */
export function samplePixelColumns(image, scheduler) {
    const getPixelColor = createPixelReader(image);
    const columns = listSampledLines(image.width);
    const gridSize = { widthCells: image.height, heightCells: columns.length };
    return computeColorGrid(gridSize, (y, index) => getPixelColor(columns[index], y), scheduler);
}
