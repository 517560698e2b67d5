import { getLuma, unpackRgb } from '../../color/packedRgb.js';

// Paper, a checkerboard and a watermark are all light and nearly gray.
const MIN_PAPER_LUMA = 185;
const MAX_PAPER_CHANNEL_RANGE = 26;

// Where empty cells differ from the page, they are nearly white or pure gray. Other pale colors are beads.
const MIN_EMPTY_FILL_LUMA = 232;
const MAX_EMPTY_FILL_CHANNEL_RANGE = 6;

function getChannelRange(color) {
    const rgb = unpackRgb(color);
    return Math.max(rgb[0], rgb[1], rgb[2]) - Math.min(rgb[0], rgb[1], rgb[2]);
}

export function isPaperColor(color) {
    return getLuma(color) >= MIN_PAPER_LUMA && getChannelRange(color) <= MAX_PAPER_CHANNEL_RANGE;
}

export function isEmptyFillColor(color) {
    return getLuma(color) >= MIN_EMPTY_FILL_LUMA || getChannelRange(color) <= MAX_EMPTY_FILL_CHANNEL_RANGE;
}
