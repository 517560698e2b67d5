import { packRgb } from './packedRgb.js';

/** Returns `#RRGGBB`, with each channel rounded and clamped to 8 bits. */
export function convertRgbToHex(red, green, blue) {
    return `#${packRgb(red, green, blue).toString(16).toUpperCase().padStart(6, '0')}`;
}
