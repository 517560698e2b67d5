import { convertRgbToLab } from './convertRgbToLab.js';

const MAX_CHANNEL = 255;

function roundChannel(value) {
    if (value <= 0) {
        return 0;
    }
    return value >= MAX_CHANNEL ? MAX_CHANNEL : (value + 0.5) | 0;
}

/** Returns `0xRRGGBB`, with each channel rounded and clamped to 8 bits. */
export function packRgb(red, green, blue) {
    return (roundChannel(red) << 16) | (roundChannel(green) << 8) | roundChannel(blue);
}

export function unpackRgb(packedRgb) {
    return [packedRgb >> 16, (packedRgb >> 8) & 0xff, packedRgb & 0xff];
}

export function convertPackedRgbToLab(packedRgb) {
    return convertRgbToLab(packedRgb >> 16, (packedRgb >> 8) & 0xff, packedRgb & 0xff);
}

export const COARSE_BIN_COUNT = 4096;

/** Returns the index of a color's bin when each channel is reduced to 4 bits. */
export function getCoarseBinIndex(packedRgb) {
    return ((packedRgb >> 12) & 0xf00) | ((packedRgb >> 8) & 0xf0) | ((packedRgb >> 4) & 0xf);
}

/** Returns the Rec. 601 luma of three channels, or of their differences. */
export function getChannelLuma(red, green, blue) {
    return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export function getLuma(packedRgb) {
    return getChannelLuma(packedRgb >> 16, (packedRgb >> 8) & 0xff, packedRgb & 0xff);
}
