import { unpackRgb } from './packedRgb.js';

/** Returns `[red, green, blue]` for `#RRGGBB`. */
export function convertHexToRgb(hex) {
    return unpackRgb(parseInt(hex.slice(1), 16));
}
