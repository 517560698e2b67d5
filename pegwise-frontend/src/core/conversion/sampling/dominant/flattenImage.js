import { hasFlatAreas } from '../../detection/hasFlatAreas.js';
import { hasNoise } from '../../detection/hasNoise.js';
import { hasSpritePalette } from '../../detection/hasSpritePalette.js';
import { readPixelGrid, samplePixelRows } from '../pixelReaders.js';
import { sampleAverageColors } from '../sampleAverageColors.js';
import { removeAntialiasing } from './removeAntialiasing.js';
import { snapToFlatColors } from './snapToFlatColors.js';

// A color of fewer pixels is a remnant of antialiasing.
const MIN_FLAT_PIXEL_COUNT = 4;
const PHOTO_SAMPLES_PER_SIDE = 3;
const SMALL_IMAGE_PIXEL_COUNT = 120_000;

const MIN_NOISE_RADIUS = 8;
const MAX_NOISE_RADIUS = 28;
const NOISE_RADIUS_EXPONENT = 0.45;
const PIXEL_NOISE_MODEL = {
    binMask: 0xf8f8f8,
    getRadius: (count, peakCount) =>
        Math.min(MIN_NOISE_RADIUS * (peakCount / count) ** NOISE_RADIUS_EXPONENT, MAX_NOISE_RADIUS),
};

async function flattenPixels(pixelGrid, isNoisy, scheduler) {
    const noiseModel = isNoisy ? PIXEL_NOISE_MODEL : null;
    const unblendedGrid = await removeAntialiasing(pixelGrid, scheduler.createStage(0, 0.5));
    const options = { noiseModel, minCount: MIN_FLAT_PIXEL_COUNT };
    return { flatGrid: await snapToFlatColors(unblendedGrid, options, scheduler.createStage(0.5, 1)), noiseModel };
}

/** Returns the pixels of `image` without antialiasing and noise as `flatGrid`, and its `noiseModel` or `null`. */
export async function flattenImage(image, { widthCells, heightCells, stageCache }, scheduler) {
    if (await hasSpritePalette(image, scheduler.createStage(0, 0.05))) {
        return { flatGrid: await readPixelGrid(image, scheduler.createStage(0.05, 1)), noiseModel: null };
    }
    const rowGrid = await samplePixelRows(image, scheduler.createStage(0.05, 0.1));
    const isNoisy = hasNoise(rowGrid);
    const reducedSize = {
        widthCells: widthCells * PHOTO_SAMPLES_PER_SIDE,
        heightCells: heightCells * PHOTO_SAMPLES_PER_SIDE,
    };
    const maxPixelCount = Math.max(SMALL_IMAGE_PIXEL_COUNT, reducedSize.widthCells * reducedSize.heightCells);
    // A photo has no thin outlines or exact colors to lose, and is several times faster to flatten when reduced.
    if (image.width * image.height > maxPixelCount && isNoisy && !hasFlatAreas(rowGrid)) {
        const reducedGrid = await sampleAverageColors(image, reducedSize, scheduler.createStage(0.1, 0.6));
        return flattenPixels(reducedGrid, isNoisy, scheduler.createStage(0.6, 1));
    }
    return stageCache.getResult(image, ['flatGrid'], async () => {
        const pixelGrid = await readPixelGrid(image, scheduler.createStage(0.1, 0.25));
        return flattenPixels(pixelGrid, isNoisy, scheduler.createStage(0.25, 1));
    });
}
