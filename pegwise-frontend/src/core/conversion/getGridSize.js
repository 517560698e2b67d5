import { clampNumber } from '../math/clampNumber.js';
import { GRID_SIZE_RANGE } from '../project/limits.js';

/** Returns the size of a pattern. In `'proportion'` mode, its height follows from its width and the image. */
export function getGridSize({ widthCells, heightCells, fitMode }, image) {
    if (fitMode !== 'proportion') {
        return { widthCells, heightCells };
    }
    const proportionalHeight = Math.round((widthCells * image.height) / image.width);
    return { widthCells, heightCells: clampNumber(proportionalHeight, GRID_SIZE_RANGE.min, GRID_SIZE_RANGE.max) };
}
