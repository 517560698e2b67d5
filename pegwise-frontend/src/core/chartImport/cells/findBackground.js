import { getYuvDistance } from '../../conversion/sampling/dominant/getYuvDistance.js';
import { findHighestScoring, getMatchingFraction, getMedian } from '../statistics.js';
import { listBorderIndices, samplePageColors } from './chartBorder.js';
import { findDominantColor } from './findDominantColor.js';
import { isEmptyFillColor, isPaperColor } from './paperColors.js';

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

/**
 * Finds the colors that empty cells can have. `gapColor` is the color between round beads. Returns:
 * - `isPossibleColor(color)`, a wide test that white beads also pass;
 * - `isDarkPage`: whether the background is visible and too dark or saturated to be paper;
 * - `borderIndices`, a sample of the border cells that pass it, or none when too few do to be a margin;
 * - `getDistance(cellIndex)` from the background color, which is `Infinity` without one, and the `tolerance` for it.
 */
export function findBackground(view, { widthCells, colors }, { isLossless, gapColor = null }) {
    const allBorderIndices = listBorderIndices(view);
    const isSimilar = (colorA, colorB) => colorB !== null && getYuvDistance(colorA, colorB) < MAX_NOISE_DISTANCE;
    const getFraction = (indices, color) => getMatchingFraction(indices, (index) => isSimilar(colors[index], color));
    const pageColor = findHighestScoring(
        [...PAGE_DISTANCES.map((distance) => findDominantColor(samplePageColors(view, distance))), gapColor],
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
        return isMargin && (isEmptyFillColor(color) || isSimilar(color, pageColor)) ? color : pageColor;
    });
    function getDistance(cellIndex) {
        const backgroundColor = parityColors[getParity(cellIndex)];
        return backgroundColor === null ? Infinity : getYuvDistance(colors[cellIndex], backgroundColor);
    }

    const borderIndices = allBorderIndices.filter((cellIndex) => isPossibleColor(colors[cellIndex]));
    const noise = getMedian(borderIndices.map(getDistance).filter((distance) => distance < MAX_NOISE_DISTANCE));
    return {
        isPossibleColor,
        isDarkPage: isPageVisible && !isPaperColor(pageColor),
        borderIndices: borderIndices.length >= MIN_PAPER_BORDER_FRACTION * allBorderIndices.length ? borderIndices : [],
        getDistance,
        tolerance: isLossless
            ? LOSSLESS_TOLERANCE
            : Math.min(MIN_TOLERANCE + TOLERANCE_PER_NOISE * noise, MAX_NOISE_DISTANCE),
    };
}
