import { getRgbDistance } from '../../conversion/sampling/colorGrid.js';
import { getMedian } from '../statistics.js';
import { MAX_EMPTY_MARK } from './beadRules.js';
import { createTextureMeter } from './createTextureMeter.js';
import { findBackground } from './findBackground.js';

// This far from the border of its cell, a round bead covers the middle of a side but not a corner, so the color at the
// corner is further from its own by this RGB distance. In smaller cells, both points fall on a grid line.
const BORDER_OFFSET = 0.12;
const MIN_CORNER_DISTANCE = 60;
const MIN_ROUND_BEAD_PITCH = 9;

/** Returns the mark of the beads of a chart that has no colored cell. */
function findWhiteBeadMark(marks) {
    return getMedian(marks.filter((mark) => mark > MAX_EMPTY_MARK));
}

function hasRoundBeads({ widthCells, pitch, sampleColor }, colors, coloredIndices) {
    const cornerDistances = coloredIndices.map((cellIndex) => {
        const column = cellIndex % widthCells;
        const y = Math.floor(cellIndex / widthCells) + BORDER_OFFSET;
        const getDistanceAt = (x) => getRgbDistance(sampleColor(x, y), colors[cellIndex]);
        return getDistanceAt(column + BORDER_OFFSET) - getDistanceAt(column + 0.5);
    });
    return pitch >= MIN_ROUND_BEAD_PITCH && getMedian(cornerDistances) > MIN_CORNER_DISTANCE;
}

/**
 * Describes how a chart draws its beads, from the cells at `sampleIndices`. Colored cells are certainly beads, so they
 * show what to look for in the pale cells, which are either empty or white beads.
 */
export function describeChart(view, { colorGrid, spreads, isLossless }, sampleIndices) {
    const background = findBackground(view, colorGrid, isLossless);
    const isPale = (cellIndex) => background.isPossibleColor(colorGrid.colors[cellIndex]);
    const coloredIndices = sampleIndices.filter((cellIndex) => !isPale(cellIndex));
    const measureTexture = createTextureMeter(view);
    // A mark is the texture that a code or hole adds. Noise and a checkerboard also spread the color samples.
    const measureMark = (cellIndex) => Math.max(0, measureTexture(cellIndex) - spreads[cellIndex] / 2);
    return {
        background,
        paleIndices: sampleIndices.filter(isPale),
        coloredIndices,
        beadMark:
            coloredIndices.length > 0
                ? getMedian(coloredIndices.map(measureMark))
                : findWhiteBeadMark(sampleIndices.map(measureMark)),
        hasRoundBeads: hasRoundBeads(view, colorGrid.colors, coloredIndices),
        measureTexture,
        measureMark,
        getColorEvidence: (cellIndex) =>
            background.getDistance(cellIndex) / (background.tolerance + spreads[cellIndex]),
    };
}
