import { clampNumber } from '../../math/clampNumber.js';
import { listIndices } from '../statistics.js';
import { findDominantColor, getColorMismatch } from './findDominantColor.js';

const TRAINING_CELL_COUNT = 300;

// Candidate points cover the cell about a pixel apart. Each quadrant of the cell keeps the best sixth of its own.
const MIN_POINTS_PER_HALF_SIDE = 3;
const MAX_POINTS_PER_HALF_SIDE = 6;
const SELECTED_FRACTION = 1 / 6;

// Most of the points on these circles, around the center and in cells, lie outside a code or hole and inside the bead.
const RING_RADII = [0.26, 0.36];
const RING_POINT_COUNT = 18;
const RING_POINTS = listIndices(0, RING_POINT_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / RING_POINT_COUNT;
    const radius = RING_RADII[index % RING_RADII.length];
    return { x: 0.5 + radius * Math.sin(angle), y: 0.5 + radius * Math.cos(angle) };
});

// Among equally good points, those nearer to the center win, since they tolerate a misplaced grid.
const MISMATCH_PER_CELL_FROM_CENTER = 2;

function listQuadrantPoints(pitch) {
    const count = clampNumber(Math.round(pitch / 2), MIN_POINTS_PER_HALF_SIDE, MAX_POINTS_PER_HALF_SIDE);
    const offsets = listIndices(0, count).map((index) => (index + 0.5) / (2 * count));
    const listPoints = (left, top) =>
        offsets.flatMap((y) => offsets.map((x) => ({ x: left + x, y: top + y, mismatch: 0 })));
    return [listPoints(0, 0), listPoints(0.5, 0), listPoints(0, 0.5), listPoints(0.5, 0.5)];
}

/**
 * Learns where in a cell this chart shows the bead color, clear of its codes, grid lines and holes.
 * Returns the points as `[{ x, y }]`, in fractions of a cell.
 */
export async function selectSamplePoints({ widthCells, heightCells, pitch, sampleColor }, scheduler) {
    const quadrants = listQuadrantPoints(pitch);
    const points = quadrants.flat();
    const cellIndices = listIndices(0, widthCells * heightCells, TRAINING_CELL_COUNT);
    await scheduler.runSteps(cellIndices.length, (stepIndex) => {
        const column = cellIndices[stepIndex] % widthCells;
        const row = Math.floor(cellIndices[stepIndex] / widthCells);
        const beadColor = findDominantColor(RING_POINTS.map(({ x, y }) => sampleColor(column + x, row + y)));
        points.forEach((point) => {
            point.mismatch += getColorMismatch(sampleColor(column + point.x, row + point.y), beadColor);
        });
    });

    const getCost = ({ x, y, mismatch }) =>
        mismatch / cellIndices.length + MISMATCH_PER_CELL_FROM_CENTER * Math.hypot(x - 0.5, y - 0.5);
    return quadrants.flatMap((quadrant) =>
        quadrant.sort((a, b) => getCost(a) - getCost(b)).slice(0, Math.round(quadrant.length * SELECTED_FRACTION)),
    );
}
