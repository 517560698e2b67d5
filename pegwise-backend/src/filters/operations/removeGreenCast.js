import { mixColors } from '../raster/color.js';
import { getSmoothStep } from '../raster/math.js';
import { mapColors } from '../raster/raster.js';

// Each range runs from no correction to the full correction. Leaves and green eyes lie outside them.
const IMPORTANCE_RANGE = [0.3, 0.6];
const NEUTRAL_A_RANGE = [1, -2];
const FOLIAGE_A_RANGE = [-10, -7];
const YELLOW_B_RANGE = [26, 18];
const CORRECTED_B_RATIO = 0.6;

/**
 * Turns a faint green on the subject into a warm gray. Grass reflects such a green onto a muzzle or a chin, and
 * saturation and clustering would then give it the color of the grass.
 */
export function removeGreenCast(image, importance) {
    return mapColors(image, (color, pixelIndex) => {
        const [lightness, a, b] = color;
        const weight =
            getSmoothStep(...IMPORTANCE_RANGE, importance.data[pixelIndex]) *
            getSmoothStep(...NEUTRAL_A_RANGE, a) *
            getSmoothStep(...FOLIAGE_A_RANGE, a) *
            getSmoothStep(...YELLOW_B_RANGE, b);
        return b > 0 ? mixColors(color, [lightness, 1, b * CORRECTED_B_RATIO], weight) : color;
    });
}
