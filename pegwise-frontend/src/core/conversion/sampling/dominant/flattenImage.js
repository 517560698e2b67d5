import { createStageCache } from '../../createStageCache.js';
import { hasFlatAreas } from '../../detection/hasFlatAreas.js';
import { hasNoise } from '../../detection/hasNoise.js';
import { hasSpritePalette } from '../../detection/hasSpritePalette.js';
import { readPixelGrid } from '../readPixelGrid.js';
import { sampleAverageColors } from '../sampleAverageColors.js';
import { removeAntialiasing } from './removeAntialiasing.js';
import { snapToFlatColors } from './snapToFlatColors.js';

// A color of fewer pixels is a remnant of antialiasing.
const MIN_FLAT_PIXEL_COUNT = 4;
const PHOTO_SAMPLES_PER_SIDE = 3;
const SMALL_IMAGE_PIXEL_COUNT = 120_000;

const getCachedResult = createStageCache();

async function flattenPixels(pixelGrid, scheduler) {
    const isNoisy = hasNoise(pixelGrid);
    const unblendedGrid = await removeAntialiasing(pixelGrid, scheduler.createStage(0, 0.5));
    const options = { isNoisy, minCount: MIN_FLAT_PIXEL_COUNT };
    return { flatGrid: await snapToFlatColors(unblendedGrid, options, scheduler.createStage(0.5, 1)), isNoisy };
}

/** Returns `{ flatGrid, isNoisy }`: the pixels of `image` without antialiasing and noise, and whether it had noise. */
export async function flattenImage(image, { widthCells, heightCells }, scheduler) {
    const pixelGrid = await readPixelGrid(image, scheduler.createStage(0, 0.15));
    if (await hasSpritePalette(image, scheduler.createStage(0.15, 0.2))) {
        return { flatGrid: pixelGrid, isNoisy: false };
    }
    const reducedSize = {
        widthCells: widthCells * PHOTO_SAMPLES_PER_SIDE,
        heightCells: heightCells * PHOTO_SAMPLES_PER_SIDE,
    };
    const isLarge =
        image.width * image.height >
        Math.max(SMALL_IMAGE_PIXEL_COUNT, reducedSize.widthCells * reducedSize.heightCells);
    if (!isLarge || hasFlatAreas(pixelGrid) || !hasNoise(pixelGrid)) {
        return getCachedResult(image, [], () => flattenPixels(pixelGrid, scheduler.createStage(0.2, 1)));
    }
    // A photo has no thin outlines or exact colors to lose, and is several times faster to flatten when reduced.
    const reducedGrid = await sampleAverageColors(image, reducedSize, scheduler.createStage(0.2, 0.6));
    return flattenPixels(reducedGrid, scheduler.createStage(0.6, 1));
}
