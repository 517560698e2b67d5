import { getGridSize } from '../../core/conversion/getGridSize.js';
import { clampNumber } from '../../core/math/clampNumber.js';

/** The side of each square preset: one, four and nine midi boards. */
export const PRESET_SIZES = { small: 29, medium: 58, large: 87 };

/** Returns the largest grid for `image` that fits in `presetSize` x `presetSize`, and so on the preset's boards. */
export function getPresetGridSize(presetSize, fitMode, image) {
    if (fitMode !== 'proportion') {
        return { widthCells: presetSize, heightCells: presetSize };
    }
    // From this width, the proportional height rounds to more than `presetSize`.
    const overflowWidth = Math.ceil(((presetSize + 0.5) * image.width) / image.height);
    return getGridSize({ widthCells: clampNumber(overflowWidth - 1, 1, presetSize), fitMode }, image);
}
