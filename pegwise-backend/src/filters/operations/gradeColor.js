import { convertFromPolar, convertToPolar } from '../raster/color.js';
import { clampNumber, getGaussianWeight, getSmoothStep } from '../raster/math.js';

// Saturation has its full effect between these chromas, so grays stay neutral and vivid colors do not clip.
const MUTED_CHROMA = 13;
const VIVID_CHROMA = 85;
const OLIVE = { hue: 80, hueSigma: 10 };
const MAX_HUE_SHIFT = 20;
const SHADE_LEVEL = 0.55;

/**
 * Converts a photo's color to an illustration's. `exposure` is the gain on the shadows, black becomes `blackLevel`,
 * and `saturation` multiplies the chroma of muted colors. `warmth` turns shaded yellow, which reads as olive, to orange.
 */
export function gradeColor(color, { exposure, saturation, warmth = 1, blackLevel = 0 }) {
    const { lightness, chroma, hue } = convertToPolar(color);
    const inputLevel = clampNumber(lightness / 100, 0, 1);
    const level = (exposure * inputLevel) / (1 + (exposure - 1) * inputLevel);
    const mutedWeight = getSmoothStep(0, MUTED_CHROMA, chroma) * Math.max(0, 1 - chroma / VIVID_CHROMA);
    const oliveWeight = getSmoothStep(1, SHADE_LEVEL, level) * getGaussianWeight(hue - OLIVE.hue, OLIVE.hueSigma);
    return convertFromPolar({
        lightness: blackLevel + (100 - blackLevel) * level,
        chroma: chroma * (1 + (saturation - 1) * mutedWeight),
        hue: hue - MAX_HUE_SHIFT * warmth * oliveWeight,
    });
}
