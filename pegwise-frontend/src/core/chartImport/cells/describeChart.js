import { getRgbDistance } from '../../conversion/sampling/colorGrid.js';
import { getMedian } from '../statistics.js';
import { createTextureMeter } from './createTextureMeter.js';
import { findBackground } from './findBackground.js';

// A round bead leaves this point of its cell uncovered, so the color there differs by at least this RGB distance.
// In smaller cells the point would fall on a grid line.
const CORNER_OFFSET = 0.14;
const MIN_CORNER_DISTANCE = 90;
const MIN_ROUND_BEAD_PITCH = 10;

function hasRoundBeads({ widthCells, pitch, sampleColor }, colors, coloredIndices) {
    const cornerDistances = coloredIndices.map((cellIndex) => {
        const column = cellIndex % widthCells;
        const row = Math.floor(cellIndex / widthCells);
        return getRgbDistance(sampleColor(column + CORNER_OFFSET, row + CORNER_OFFSET), colors[cellIndex]);
    });
    return pitch >= MIN_ROUND_BEAD_PITCH && getMedian(cornerDistances) > MIN_CORNER_DISTANCE;
}

/**
 * Describes how a chart draws its beads, from the cells at `sampleIndices`. Colored cells are certainly beads, so they
 * show what to look for in the pale cells, which are either empty or white beads.
 */
export function describeChart(view, { colorGrid, spreads, sampleIndices }) {
    const background = findBackground(view, colorGrid);
    const isPale = (cellIndex) => background.isPossibleColor(colorGrid.colors[cellIndex]);
    const coloredIndices = sampleIndices.filter((cellIndex) => !isPale(cellIndex));
    const measureTexture = createTextureMeter(view);
    // A mark is the texture that a code or hole adds. Noise and a checkerboard also spread the color samples.
    const measureMark = (cellIndex) => Math.max(0, measureTexture(cellIndex) - spreads[cellIndex] / 2);
    return {
        background,
        paleIndices: sampleIndices.filter(isPale),
        coloredIndices,
        beadMark: getMedian(coloredIndices.map(measureMark)),
        hasRoundBeads: hasRoundBeads(view, colorGrid.colors, coloredIndices),
        measureTexture,
        measureMark,
        getColorEvidence: (cellIndex) =>
            background.getDistance(cellIndex) / (background.tolerance + spreads[cellIndex]),
    };
}
