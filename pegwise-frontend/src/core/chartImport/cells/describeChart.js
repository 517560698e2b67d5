import { getRgbDistance } from '../../conversion/sampling/colorGrid.js';
import { getMedian, listIndices } from '../statistics.js';
import { MAX_EMPTY_MARK } from './beadRules.js';
import { createPegMeter } from './createPegMeter.js';
import { createTextureMeter } from './createTextureMeter.js';
import { findBackground } from './findBackground.js';
import { findDominantColor } from './findDominantColor.js';

// This far from the border of its cell, a round bead covers the middle of a side but not a corner, so the color at the
// corner is further from its own by this RGB distance. In smaller cells, both points fall on a grid line.
const BORDER_OFFSET = 0.12;
const MIN_CORNER_DISTANCE = 60;
const MIN_ROUND_BEAD_PITCH = 9;
const GAP_SAMPLE_COUNT = 50;

/** Returns the mark of the beads of a chart that has no colored cell. */
function findWhiteBeadMark(marks) {
    return getMedian(marks.filter((mark) => mark > MAX_EMPTY_MARK));
}

/** Returns the color that shows between round beads, or `null` when the cells at `coloredIndices` are square. */
function findGapColor({ widthCells, pitch, sampleColor }, colors, coloredIndices) {
    const corners = coloredIndices.map((cellIndex) => {
        const column = cellIndex % widthCells;
        const y = Math.floor(cellIndex / widthCells) + BORDER_OFFSET;
        const color = sampleColor(column + BORDER_OFFSET, y);
        const sideDistance = getRgbDistance(sampleColor(column + 0.5, y), colors[cellIndex]);
        return { color, distance: getRgbDistance(color, colors[cellIndex]) - sideDistance };
    });
    if (pitch < MIN_ROUND_BEAD_PITCH || getMedian(corners.map(({ distance }) => distance)) <= MIN_CORNER_DISTANCE) {
        return null;
    }
    return findDominantColor(listIndices(0, corners.length, GAP_SAMPLE_COUNT).map((index) => corners[index].color));
}

/**
 * Describes how a chart draws its beads, from the cells at `sampleIndices`. Colored cells are certainly beads, so they
 * show what to look for in the pale cells, which are either empty or white beads.
 */
export function describeChart(view, { colorGrid, spreads, isLossless }, sampleIndices) {
    const { colors } = colorGrid;
    const listColoredIndices = ({ isPossibleColor }) =>
        sampleIndices.filter((index) => !isPossibleColor(colors[index]));
    const pageBackground = findBackground(view, colorGrid, { isLossless });
    // Round beads may lie on a pegboard whose color differs from the page's.
    const gapColor = findGapColor(view, colors, listColoredIndices(pageBackground));
    const background = gapColor === null ? pageBackground : findBackground(view, colorGrid, { isLossless, gapColor });
    const coloredIndices = listColoredIndices(background);
    const measureTexture = createTextureMeter(view);
    // A mark is the texture that a code or hole adds. Noise and a checkerboard also spread the color samples.
    const measureMark = (cellIndex) => Math.max(0, measureTexture(cellIndex) - spreads[cellIndex] / 2);
    return {
        background,
        paleIndices: sampleIndices.filter((index) => background.isPossibleColor(colors[index])),
        coloredIndices,
        beadMark:
            coloredIndices.length > 0
                ? getMedian(coloredIndices.map(measureMark))
                : findWhiteBeadMark(sampleIndices.map(measureMark)),
        hasRoundBeads: gapColor !== null,
        measurePeg: createPegMeter(view, colors),
        measureTexture,
        measureMark,
        getColorEvidence: (cellIndex) =>
            background.getDistance(cellIndex) / (background.tolerance + spreads[cellIndex]),
    };
}
