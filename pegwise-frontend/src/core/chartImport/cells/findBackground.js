import { getLuma, unpackRgb } from '../../color/packedRgb.js';
import { getYuvDistance } from '../../conversion/sampling/dominant/getYuvDistance.js';
import { findHighestScoring, getMatchingFraction, getMedian } from '../statistics.js';
import { listBorderIndices, samplePageColors } from './chartBorder.js';
import { findDominantColor } from './findDominantColor.js';

// Paper, a checkerboard and a watermark are all light and nearly gray.
const MIN_PAPER_LUMA = 185;
const MAX_PAPER_CHANNEL_RANGE = 26;

// Where empty cells differ from the page, they are nearly white or pure gray. Other pale colors are beads.
const MIN_BACKDROP_LUMA = 232;
const MAX_BACKDROP_CHANNEL_RANGE = 6;

// Colors within this distance may be the same one under noise.
const MAX_NOISE_DISTANCE = 12;

// The page shows beside the grid, or beyond its rulers. In cells.
const PAGE_DISTANCES = [1, 2];

// A dark or tinted page is the background when it surrounds the grid and fills this fraction of its border.
const MIN_PAGE_BORDER_FRACTION = 0.5;

// A light color is the background when it fills this fraction of the border, or when it also surrounds the grid.
const MIN_PAPER_BORDER_FRACTION = 0.2;

// A cell has the background color within this distance plus a multiple of the noise of the border cells.
const MIN_TOLERANCE = 3;
const TOLERANCE_PER_NOISE = 4;
const LOSSLESS_TOLERANCE = 0.1;

function getChannelRange(color) {
    const rgb = unpackRgb(color);
    return Math.max(rgb[0], rgb[1], rgb[2]) - Math.min(rgb[0], rgb[1], rgb[2]);
}

function isPaperColor(color) {
    return getLuma(color) >= MIN_PAPER_LUMA && getChannelRange(color) <= MAX_PAPER_CHANNEL_RANGE;
}

function isBackdropColor(color) {
    return getLuma(color) >= MIN_BACKDROP_LUMA || getChannelRange(color) <= MAX_BACKDROP_CHANNEL_RANGE;
}

/**
 * Finds the colors that empty cells can have. Returns:
 * - `isPossibleColor(color)`, a wide test that white beads also pass;
 * - `borderIndices`, a sample of the border cells that pass it, or none when too few do to be a margin;
 * - `getDistance(cellIndex)` from the background color, which is `Infinity` without one, and the `tolerance` for it.
 */
export function findBackground(view, { widthCells, colors }, isLossless) {
    const allBorderIndices = listBorderIndices(view);
    const isSimilar = (colorA, colorB) => colorB !== null && getYuvDistance(colorA, colorB) < MAX_NOISE_DISTANCE;
    const getFraction = (indices, color) => getMatchingFraction(indices, (index) => isSimilar(colors[index], color));
    const pageColor = findHighestScoring(
        PAGE_DISTANCES.map((distance) => findDominantColor(samplePageColors(view, distance))),
        (color) => getFraction(allBorderIndices, color),
    );
    const isPageVisible = getFraction(allBorderIndices, pageColor) >= MIN_PAGE_BORDER_FRACTION;
    const isPossibleColor = (color) => isPaperColor(color) || (isPageVisible && isSimilar(color, pageColor));

    // A checkerboard of whole cells has one color for each parity of column plus row.
    const getParity = (cellIndex) => ((cellIndex % widthCells) + Math.floor(cellIndex / widthCells)) % 2;
    const parityColors = [0, 1].map((parity) => {
        const indices = allBorderIndices.filter((cellIndex) => getParity(cellIndex) === parity);
        const color = findDominantColor(indices.map((cellIndex) => colors[cellIndex]).filter(isPossibleColor));
        const isMargin = getFraction(indices, color) >= MIN_PAPER_BORDER_FRACTION;
        return isMargin && (isBackdropColor(color) || isSimilar(color, pageColor)) ? color : pageColor;
    });
    function getDistance(cellIndex) {
        const backgroundColor = parityColors[getParity(cellIndex)];
        return backgroundColor === null ? Infinity : getYuvDistance(colors[cellIndex], backgroundColor);
    }

    const borderIndices = allBorderIndices.filter((cellIndex) => isPossibleColor(colors[cellIndex]));
    const noise = getMedian(borderIndices.map(getDistance).filter((distance) => distance < MAX_NOISE_DISTANCE));
    return {
        isPossibleColor,
        borderIndices: borderIndices.length >= MIN_PAPER_BORDER_FRACTION * allBorderIndices.length ? borderIndices : [],
        getDistance,
        tolerance: isLossless
            ? LOSSLESS_TOLERANCE
            : Math.min(MIN_TOLERANCE + TOLERANCE_PER_NOISE * noise, MAX_NOISE_DISTANCE),
    };
}
