import { clampNumber } from '../../math/clampNumber.js';
import { listIndices } from '../statistics.js';
import { findDominantColor, getColorMismatch } from './findDominantColor.js';
import { isPaperColor } from './paperColors.js';

const TRAINING_CELL_COUNT = 300;

// A pale cell may be empty, and its checkerboard must not move the points off the beads.
const PALE_CELL_WEIGHT = 0.1;

// Candidate points cover the cell about a pixel apart. Each quadrant of the cell keeps the best sixth of its own.
const MIN_POINTS_PER_HALF_SIDE = 3;
const SELECTED_FRACTION = 1 / 6;

// More points average out more compression noise. Within this range, the budget for the whole chart limits them.
const POINT_LIMIT_RANGE = { min: 6, max: 12 };
const SAMPLE_BUDGET = 300_000;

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

function listQuadrantPoints(pitch, cellCount) {
    const budgetedCount = Math.sqrt(SAMPLE_BUDGET / cellCount / SELECTED_FRACTION) / 2;
    const maxCount = clampNumber(budgetedCount, POINT_LIMIT_RANGE.min, POINT_LIMIT_RANGE.max);
    const count = Math.round(clampNumber(pitch / 2, MIN_POINTS_PER_HALF_SIDE, maxCount));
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
    const quadrants = listQuadrantPoints(pitch, widthCells * heightCells);
    const points = quadrants.flat();
    const cellIndices = listIndices(0, widthCells * heightCells, TRAINING_CELL_COUNT);
    await scheduler.runSteps(cellIndices.length, (stepIndex) => {
        const column = cellIndices[stepIndex] % widthCells;
        const row = Math.floor(cellIndices[stepIndex] / widthCells);
        const beadColor = findDominantColor(RING_POINTS.map(({ x, y }) => sampleColor(column + x, row + y)));
        const weight = isPaperColor(beadColor) ? PALE_CELL_WEIGHT : 1;
        points.forEach((point) => {
            point.mismatch += weight * getColorMismatch(sampleColor(column + point.x, row + point.y), beadColor);
        });
    });

    const getCost = ({ x, y, mismatch }) =>
        mismatch / cellIndices.length + MISMATCH_PER_CELL_FROM_CENTER * Math.hypot(x - 0.5, y - 0.5);
    return quadrants.flatMap((quadrant) =>
        quadrant.sort((a, b) => getCost(a) - getCost(b)).slice(0, Math.round(quadrant.length * SELECTED_FRACTION)),
    );
}
