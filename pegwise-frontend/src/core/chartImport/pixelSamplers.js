import { NO_COLOR } from '../conversion/sampling/colorGrid.js';
import { MIN_OPAQUE_ALPHA } from '../conversion/sampling/pixelReaders.js';
import { containsPoint } from '../math/rectangle.js';
import { projectPoint } from './homography.js';

/** Returns `(x, y) => boolean`: whether the projected point lies inside `image`. */
export function createBoundsTest({ width, height }, homography) {
    const bounds = { x: 0, y: 0, width, height };
    return (x, y) => containsPoint(bounds, projectPoint(homography, x, y));
}

/** Returns `(x, y) => offset`: the byte offset in `image.data` of the pixel nearest to the projected point. */
function createPixelLocator({ width, height }, homography) {
    // The projection is inlined because an object per sample would triple the time on Hermes.
    const [xByX, xByY, xOffset, yByX, yByY, yOffset, depthByX, depthByY, depthOffset] = homography;
    return (x, y) => {
        const depth = depthByX * x + depthByY * y + depthOffset;
        let column = ((xByX * x + xByY * y + xOffset) / depth) | 0;
        let row = ((yByX * x + yByY * y + yOffset) / depth) | 0;
        if (column < 0 || column >= width) {
            column = column < 0 ? 0 : width - 1;
        }
        if (row < 0 || row >= height) {
            row = row < 0 ? 0 : height - 1;
        }
        return (row * width + column) * 4;
    };
}

/**
 * Returns `(x, y) => luma` of the pixel nearest to the projected point, composited over white.
 * JPEG and WebP store this Rec. 601 luma at full resolution, unlike chroma.
 */
export function createLumaSampler(image, homography) {
    const { data } = image;
    const locatePixel = createPixelLocator(image, homography);
    return (x, y) => {
        const offset = locatePixel(x, y);
        const luma = 0.299 * data[offset] + 0.587 * data[offset + 1] + 0.114 * data[offset + 2];
        return 255 - ((255 - luma) * data[offset + 3]) / 255;
    };
}

/** Returns `(x, y) => 0xRRGGBB` of the pixel nearest to the projected point, or `NO_COLOR` where it is transparent. */
export function createColorSampler(image, homography) {
    const { data } = image;
    const locatePixel = createPixelLocator(image, homography);
    return (x, y) => {
        const offset = locatePixel(x, y);
        const isOpaque = data[offset + 3] >= MIN_OPAQUE_ALPHA;
        return isOpaque ? (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2] : NO_COLOR;
    };
}
