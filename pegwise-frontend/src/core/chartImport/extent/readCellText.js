import { clampNumber } from '../../math/clampNumber.js';
import { getSum } from '../../math/getSum.js';
import { getMatchingFraction, getMedian, listIndices } from '../statistics.js';

// The text is summarized as the ink in each of 4 × 4 blocks, inside a margin that excludes the grid lines.
const BLOCKS_PER_SIDE = 4;
const MIN_BLOCK_SIZE = 3;
const MAX_BLOCK_SIZE = 5;
const CELL_MARGIN = 0.16;

// Luma differences from the background of the cell: the largest that is noise, and the smallest that text reaches.
const MAX_NOISE_CONTRAST = 20;
const MIN_TEXT_CONTRAST = 45;

// Unlike a photographed bead, text leaves this fraction of the top and bottom of its cell clear.
const MIN_CLEAR_MARGIN_FRACTION = 0.75;

/** Returns the standard deviation of the position of the ink. */
function measureInkSpread(inks) {
    const totalInk = getSum(inks);
    const center = getSum(inks.map((ink, x) => ink * x)) / totalInk;
    return Math.sqrt(getSum(inks.map((ink, x) => ink * (x - center) ** 2)) / totalInk);
}

/**
 * Describes what is printed in a cell, without recognizing characters. Returns the `background` luma, `hasText`, the
 * relative `width` and `height` of the text, and the ink of each block in its left and right half.
 */
export function readCellText({ sampleLuma, pitch }, { column, row }) {
    const innerSize = 1 - 2 * CELL_MARGIN;
    const blockSize = clampNumber(Math.ceil((innerSize * pitch) / BLOCKS_PER_SIDE), MIN_BLOCK_SIZE, MAX_BLOCK_SIZE);
    const sampleCount = blockSize * BLOCKS_PER_SIDE;
    const offsets = listIndices(0, sampleCount).map((index) => CELL_MARGIN + ((index + 0.5) / sampleCount) * innerSize);
    const lumaRows = offsets.map((offsetY) => offsets.map((offsetX) => sampleLuma(column + offsetX, row + offsetY)));
    const marginLumas = [...lumaRows[0], ...lumaRows[sampleCount - 1]];
    const background = getMedian(marginLumas);
    const clearFraction = getMatchingFraction(marginLumas, (luma) => Math.abs(luma - background) <= MAX_NOISE_CONTRAST);

    const blockInks = new Float32Array(BLOCKS_PER_SIDE ** 2);
    const columnInks = new Float32Array(sampleCount);
    const rowInks = new Float32Array(sampleCount);
    let hasStrongInk = false;
    lumaRows.forEach((lumas, y) =>
        lumas.forEach((luma, x) => {
            const contrast = Math.abs(luma - background);
            if (contrast > MAX_NOISE_CONTRAST) {
                blockInks[Math.floor(x / blockSize) * BLOCKS_PER_SIDE + Math.floor(y / blockSize)] += contrast;
                columnInks[x] += contrast - MAX_NOISE_CONTRAST;
                rowInks[y] += contrast - MAX_NOISE_CONTRAST;
                hasStrongInk ||= contrast > MIN_TEXT_CONTRAST;
            }
        }),
    );
    return {
        background,
        hasText: hasStrongInk && clearFraction >= MIN_CLEAR_MARGIN_FRACTION,
        width: measureInkSpread(columnInks) / sampleCount,
        height: measureInkSpread(rowInks) / sampleCount,
        leftInks: blockInks.slice(0, blockInks.length / 2),
        rightInks: blockInks.slice(blockInks.length / 2),
    };
}
