import { convertHexToLab } from './convertHexToLab.js';

// Black and white have equal WCAG contrast at a relative luminance of sqrt(1.05 * 0.05) - 0.05, which is this L.
const EQUAL_CONTRAST_LIGHTNESS = 49.39;

/** Returns whether black text contrasts more with `hex` than white text does. */
export function isLightColor(hex) {
    return convertHexToLab(hex)[0] > EQUAL_CONTRAST_LIGHTNESS;
}
