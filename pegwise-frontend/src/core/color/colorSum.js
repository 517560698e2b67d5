import { packRgb } from './packedRgb.js';

/** Returns an accumulator for the weighted mean of packed colors. */
export function createColorSum() {
    return { weight: 0, red: 0, green: 0, blue: 0 };
}

export function addColor(colorSum, packedRgb, weight) {
    colorSum.weight += weight;
    colorSum.red += weight * (packedRgb >> 16);
    colorSum.green += weight * ((packedRgb >> 8) & 0xff);
    colorSum.blue += weight * (packedRgb & 0xff);
}

export function getMeanColor({ weight, red, green, blue }) {
    return packRgb(red / weight, green / weight, blue / weight);
}
