import { convertRgbToLab } from '../../color/convertRgbToLab.js';
import { getSampleIndices } from '../../math/getSampleIndices.js';
import { MIN_OPAQUE_ALPHA } from '../sampling/pixelReaders.js';

// Outside the sRGB gamut, so the outline of a cut-out image is a strong edge whatever its color.
export const TRANSPARENT_LIGHTNESS = -100;
const TRANSPARENT_LAB = [TRANSPARENT_LIGHTNESS, 0, 0];

/** Returns the Lab color of the pixel at byte `offset` of RGBA `data`. */
export function readPixelLab(data, offset) {
    const isOpaque = data[offset + 3] >= MIN_OPAQUE_ALPHA;
    return isOpaque ? convertRgbToLab(data[offset], data[offset + 1], data[offset + 2]) : TRANSPARENT_LAB;
}

/** Returns `image` as `{ width, height, lab }` with a longer side of `size`. Each pixel averages 2 × 2 samples. */
export async function createLabImage(image, size, scheduler) {
    const { data } = image;
    const scale = size / Math.max(image.width, image.height);
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    const columnOffsets = getSampleIndices(image.width, 2 * width).map((x) => x * 4);
    const rowOffsets = getSampleIndices(image.height, 2 * height).map((y) => y * image.width * 4);
    const lab = new Float32Array(width * height * 3);
    const meanPixel = new Uint8Array(4);

    await scheduler.runSteps(height, (y) => {
        const top = rowOffsets[2 * y];
        const bottom = rowOffsets[2 * y + 1];
        for (let x = 0; x < width; x++) {
            let left = columnOffsets[2 * x];
            let right = columnOffsets[2 * x + 1];
            for (let channel = 0; channel < 4; channel++, left++, right++) {
                meanPixel[channel] =
                    (data[top + left] + data[top + right] + data[bottom + left] + data[bottom + right]) >> 2;
            }
            const color = readPixelLab(meanPixel, 0);
            const offset = (y * width + x) * 3;
            lab[offset] = color[0];
            lab[offset + 1] = color[1];
            lab[offset + 2] = color[2];
        }
    });
    return { width, height, lab };
}
