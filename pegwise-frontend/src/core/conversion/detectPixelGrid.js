import { GRID_SIZE_RANGE } from '../project/limits.js';
import { createScheduler } from '../scheduling/createScheduler.js';
import { assertValidImage } from './assertValidInput.js';
import { countPixelChanges } from './detection/countPixelChanges.js';
import { hasSpritePalette } from './detection/hasSpritePalette.js';
import { findPixelBlocks, getBlockGridSize } from './pixelArt/findPixelBlocks.js';
import { samplePixelRows } from './sampling/pixelReaders.js';

const MAX_NATIVE_SPRITE_SIZE = 256;
const SHADING_COMPARISON = { offset: 1, maxEqualDistance: 0, maxGradualDistance: 40 };
// A small photo can have few colors too, as a GIF does, but its adjacent pixels differ only slightly.
const MAX_GRADUAL_FRACTION = 0.3;
// A flag or a logo without antialiasing has no detail as small as a pixel.
const MAX_MEAN_RUN_LENGTH = 40;

async function isNativeSprite(image, scheduler) {
    const isSmall = Math.max(image.width, image.height) <= MAX_NATIVE_SPRITE_SIZE;
    if (!isSmall || !(await hasSpritePalette(image, scheduler.createStage(0, 0.5)))) {
        return false;
    }
    const rowGrid = await samplePixelRows(image, scheduler.createStage(0.5, 1));
    const { equalCount, gradualCount, abruptCount } = countPixelChanges(rowGrid, SHADING_COMPARISON);
    const changeCount = gradualCount + abruptCount;
    return gradualCount < MAX_GRADUAL_FRACTION * changeCount && equalCount < MAX_MEAN_RUN_LENGTH * changeCount;
}

/**
 * Returns the size `{ widthCells, heightCells }` at which pixel art was drawn, also after it was enlarged and saved as
 * JPEG. Returns `null` for any other image, and for pixel art that exceeds the largest grid.
 */
export async function detectPixelGrid(image, options) {
    assertValidImage(image);
    const scheduler = createScheduler(options);
    const blocks = await findPixelBlocks(image, scheduler.createStage(0, 0.9));
    if (blocks) {
        const gridSize = getBlockGridSize(blocks);
        return Math.max(gridSize.widthCells, gridSize.heightCells) <= GRID_SIZE_RANGE.max ? gridSize : null;
    }
    const isSprite = await isNativeSprite(image, scheduler.createStage(0.9, 1));
    return isSprite ? { widthCells: image.width, heightCells: image.height } : null;
}
