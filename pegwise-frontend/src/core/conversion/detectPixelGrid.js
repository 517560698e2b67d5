import { GRID_SIZE_RANGE } from '../project/limits.js';
import { createScheduler } from '../scheduling/createScheduler.js';
import { assertValidImage } from './assertValidInput.js';
import { countPixelChanges } from './detection/countPixelChanges.js';
import { findBlockSize } from './detection/findBlockSize.js';
import { hasSpritePalette } from './detection/hasSpritePalette.js';
import { readPixelGrid } from './sampling/readPixelGrid.js';

const MAX_NATIVE_SPRITE_SIZE = 256;
const SHADING_COMPARISON = { offset: 1, maxEqualDistance: 0, maxGradualDistance: 40 };
const MAX_GRADUAL_FRACTION = 0.3;

/** A small photo can have few colors too, as a GIF does, but its adjacent pixels differ only slightly. */
function isNativeSprite(pixelGrid) {
    if (Math.max(pixelGrid.widthCells, pixelGrid.heightCells) > MAX_NATIVE_SPRITE_SIZE) {
        return false;
    }
    const { gradualCount, abruptCount } = countPixelChanges(pixelGrid, SHADING_COMPARISON);
    return gradualCount < MAX_GRADUAL_FRACTION * (gradualCount + abruptCount);
}

/**
 * Returns the size `{ widthCells, heightCells }` at which pixel art was drawn, also after it was enlarged and saved as
 * JPEG. Returns `null` for any other image, and for pixel art that exceeds the largest grid.
 */
export async function detectPixelGrid(image, options) {
    assertValidImage(image);
    const scheduler = createScheduler(options);
    const pixelGrid = await readPixelGrid(image, scheduler.createStage(0, 0.3));
    const isLossless = await hasSpritePalette(image, scheduler.createStage(0.3, 0.35));
    const blockSize = await findBlockSize(pixelGrid, isLossless, scheduler.createStage(0.35, 1));
    if (blockSize === null) {
        const isSprite = isLossless && isNativeSprite(pixelGrid);
        return isSprite ? { widthCells: image.width, heightCells: image.height } : null;
    }
    const widthCells = Math.round(image.width / blockSize);
    const heightCells = Math.round(image.height / blockSize);
    return Math.max(widthCells, heightCells) <= GRID_SIZE_RANGE.max ? { widthCells, heightCells } : null;
}
