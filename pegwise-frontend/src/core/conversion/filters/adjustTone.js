import { getLuma, packRgb } from '../../color/packedRgb.js';
import { mapColorGrid } from '../sampling/colorGrid.js';

const MAX_CHANNEL = 255;
const MAX_CURVE_EXPONENT = 2.2;

/** Brightness is a gamma curve and contrast an S-curve. Neither clips, so black and white keep their beads. */
function createToneCurve(brightness, contrast) {
    const gamma = MAX_CURVE_EXPONENT ** -brightness;
    const slope = MAX_CURVE_EXPONENT ** contrast;
    return Array.from({ length: MAX_CHANNEL + 1 }, (_, channel) => {
        const value = (channel / MAX_CHANNEL) ** gamma;
        return (MAX_CHANNEL * value ** slope) / (value ** slope + (1 - value) ** slope);
    });
}

/** Returns the color grid with its tone adjusted. Each adjustment is from -1 to 1, and 0 changes nothing. */
export function adjustTone(colorGrid, { brightness = 0, contrast = 0, saturation = 0 }, scheduler) {
    const curve = createToneCurve(brightness, contrast);

    function getAdjustedColor(color) {
        const red = curve[color >> 16];
        const green = curve[(color >> 8) & 0xff];
        const blue = curve[color & 0xff];
        const luma = getLuma(packRgb(red, green, blue));
        return packRgb(
            red + saturation * (red - luma),
            green + saturation * (green - luma),
            blue + saturation * (blue - luma),
        );
    }
    return mapColorGrid(colorGrid, getAdjustedColor, scheduler);
}
