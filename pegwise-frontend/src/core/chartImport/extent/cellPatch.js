import { clampNumber } from '../../math/clampNumber.js';
import { getMean, listIndices } from '../statistics.js';

// A patch is the luma of a cell at 5 × 5 points, inside a margin that excludes the grid lines.
const PATCH_SIZE = 5;
const PATCH_LENGTH = PATCH_SIZE * PATCH_SIZE;
const POINT_COLUMNS = listIndices(0, PATCH_LENGTH).map((index) => (index % PATCH_SIZE) - (PATCH_SIZE - 1) / 2);
const POINT_ROWS = listIndices(0, PATCH_LENGTH).map((index) => POINT_COLUMNS[Math.floor(index / PATCH_SIZE)]);
const MARGIN_CELLS = 0.1;
const MIN_MARGIN_PIXELS = 1.5;

// In large cells, each point averages up to 3 × 3 samples, which suppresses the grain of a photo.
const PIXELS_PER_OVERSAMPLE = 10;
const MAX_OVERSAMPLING = 3;

// A patch whose luma has a smaller standard deviation shows nothing but noise.
const MIN_FIGURE_DEVIATION = 5;

// Two patches with this correlation show the same figure.
const MIN_FIGURE_CORRELATION = 0.5;

// In a striped patch, the means of the rows or of the columns explain this share of the variance.
const MIN_STRIPE_VARIANCE_RATIO = 0.9;

/** Subtracts the plane that fits `values` best, so that light from one side does not hide a faint bead. */
function removeShading(values) {
    const slopeX = getMeanProduct(values, POINT_COLUMNS) / getMeanProduct(POINT_COLUMNS, POINT_COLUMNS);
    const slopeY = getMeanProduct(values, POINT_ROWS) / getMeanProduct(POINT_ROWS, POINT_ROWS);
    for (let index = 0; index < PATCH_LENGTH; index++) {
        values[index] -= slopeX * POINT_COLUMNS[index] + slopeY * POINT_ROWS[index];
    }
}

/** Returns the patch `{ values, mean, deviation }` of a cell. `sampleLuma` takes cell coordinates. */
export function samplePatch({ sampleLuma, pitch }, column, row) {
    const oversampling = clampNumber(Math.floor(pitch / PIXELS_PER_OVERSAMPLE), 1, MAX_OVERSAMPLING);
    const sampleCount = PATCH_SIZE * oversampling;
    const margin = Math.max(MARGIN_CELLS, MIN_MARGIN_PIXELS / pitch);
    const spacing = (1 - 2 * margin) / sampleCount;
    const values = new Float32Array(PATCH_LENGTH);
    for (let yIndex = 0; yIndex < sampleCount; yIndex++) {
        const y = row + margin + (yIndex + 0.5) * spacing;
        const rowOffset = ((yIndex / oversampling) | 0) * PATCH_SIZE;
        for (let xIndex = 0; xIndex < sampleCount; xIndex++) {
            const luma = sampleLuma(column + margin + (xIndex + 0.5) * spacing, y);
            values[rowOffset + ((xIndex / oversampling) | 0)] += luma / (oversampling * oversampling);
        }
    }
    removeShading(values);
    const mean = getMean(values);
    return { values, mean, deviation: Math.sqrt(Math.max(0, getMeanProduct(values, values) - mean * mean)) };
}

function getMeanProduct(valuesA, valuesB) {
    let sum = 0;
    for (let index = 0; index < valuesA.length; index++) {
        sum += valuesA[index] * valuesB[index];
    }
    return sum / valuesA.length;
}

export function isFlatPatch(patch) {
    return patch.deviation < MIN_FIGURE_DEVIATION;
}

/** Returns whether the patch varies along one axis only, as it does on a frame, a shadow or the edge of a page. */
export function isStripedPatch({ values, mean, deviation }) {
    const rowOffsets = new Float32Array(PATCH_SIZE);
    const columnOffsets = new Float32Array(PATCH_SIZE);
    for (let index = 0; index < PATCH_LENGTH; index++) {
        const offset = (values[index] - mean) / PATCH_SIZE;
        rowOffsets[(index / PATCH_SIZE) | 0] += offset;
        columnOffsets[index % PATCH_SIZE] += offset;
    }
    const stripeVariance = Math.max(
        getMeanProduct(rowOffsets, rowOffsets),
        getMeanProduct(columnOffsets, columnOffsets),
    );
    return stripeVariance > MIN_STRIPE_VARIANCE_RATIO * deviation * deviation;
}

/** A negative correlation also counts, since a light bead is the negative of a dark one. */
export function isSameFigure(a, b) {
    const covariance = getMeanProduct(a.values, b.values) - a.mean * b.mean;
    return !isFlatPatch(b) && Math.abs(covariance) > MIN_FIGURE_CORRELATION * a.deviation * b.deviation;
}

/** A round bead or a peg looks the same after a quarter turn. */
export function isRoundFigure({ values, mean, deviation }) {
    const rotatedValues = values.map(
        (_, index) => values[(index % PATCH_SIZE) * PATCH_SIZE + PATCH_SIZE - 1 - ((index / PATCH_SIZE) | 0)],
    );
    return getMeanProduct(values, rotatedValues) - mean * mean > MIN_FIGURE_CORRELATION * deviation * deviation;
}
