import { getChannelLuma } from '../../../color/packedRgb.js';

const CHROMA_WEIGHT = 0.2;

/** Returns a distance between packed colors that discounts chroma, which JPEG stores less precisely than luma. */
export function getYuvDistance(firstColor, secondColor) {
    const red = (firstColor >> 16) - (secondColor >> 16);
    const green = ((firstColor >> 8) & 0xff) - ((secondColor >> 8) & 0xff);
    const blue = (firstColor & 0xff) - (secondColor & 0xff);
    const luma = getChannelLuma(red, green, blue);
    return Math.sqrt(luma * luma + CHROMA_WEIGHT * ((red - luma) * (red - luma) + (blue - luma) * (blue - luma)));
}
