import { createStageCache } from '../createStageCache.js';
import { computeColorGrid, NO_COLOR } from './colorGrid.js';
import { getPackedPixels } from './getPackedPixels.js';

const MIN_OPAQUE_ALPHA = 128;

const getCachedGrid = createStageCache();

/** Returns a color grid with one cell for each pixel of `image`. */
export function readPixelGrid(image, scheduler) {
    const { width, height } = image;
    const pixels = getPackedPixels(image);
    function getPixelColor(x, y) {
        const pixel = pixels[y * width + x];
        const color = ((pixel & 0xff) << 16) | (pixel & 0xff00) | ((pixel >> 16) & 0xff);
        return pixel >>> 24 < MIN_OPAQUE_ALPHA ? NO_COLOR : color;
    }
    return getCachedGrid(image, [], () =>
        computeColorGrid({ widthCells: width, heightCells: height }, getPixelColor, scheduler),
    );
}
