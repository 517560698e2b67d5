import { getPackedPixels } from '../sampling/getPackedPixels.js';

const MAX_COLOR_COUNT = 64;
// A sprite can have a translucent shadow or window, but an antialiased edge has many levels.
const MAX_ALPHA_LEVEL_COUNT = 4;

/** Returns whether `image` has so few colors and alpha levels that none of them is antialiasing or noise. */
export async function hasSpritePalette(image, scheduler) {
    const pixels = getPackedPixels(image);
    const distinctPixels = new Set();
    await scheduler.runSteps(image.height, (y) => {
        if (distinctPixels.size > MAX_COLOR_COUNT) {
            return;
        }
        const endIndex = (y + 1) * image.width;
        let previousPixel = null;
        for (let index = y * image.width; index < endIndex; index++) {
            const pixel = pixels[index];
            if (pixel !== previousPixel && pixel >>> 24 > 0) {
                distinctPixels.add(pixel);
            }
            previousPixel = pixel;
        }
    });
    const alphaLevels = new Set(Array.from(distinctPixels, (pixel) => pixel >>> 24));
    return distinctPixels.size <= MAX_COLOR_COUNT && alphaLevels.size <= MAX_ALPHA_LEVEL_COUNT;
}
