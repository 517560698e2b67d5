import { mapInSteps } from '../mapInSteps.js';
import { listIndices } from '../statistics.js';

// Tiles are small enough that converging lines are nearly parallel inside one.
const TILES_PER_AXIS = 6;

// Slopes of up to 17 degrees either way are tried.
const MAX_SLOPE = 0.3;
const SLOPE_STEP = 0.0075;
const SLOPE_COUNT = Math.round((2 * MAX_SLOPE) / SLOPE_STEP) + 1;

// A power of two, so that a bit mask wraps the bin index. Wrapping gives every slope the same histogram width.
const BIN_COUNT = 256;

// A tile with more edges than this skips scanlines, which bounds the cost on dense charts.
const MAX_TILE_EDGE_COUNT = 400;

function getSlope(slopeIndex) {
    return slopeIndex * SLOPE_STEP - MAX_SLOPE;
}

function splitIntoTiles({ width, height, scanlines }) {
    const tiles = listIndices(0, TILES_PER_AXIS ** 2).map((index) => ({
        x: (((index % TILES_PER_AXIS) + 0.5) / TILES_PER_AXIS - 0.5) * width,
        y: ((Math.floor(index / TILES_PER_AXIS) + 0.5) / TILES_PER_AXIS - 0.5) * height,
        points: [],
    }));
    scanlines.forEach(({ y, edges }, scanlineIndex) => {
        const rowOffset = Math.floor((y / height + 0.5) * TILES_PER_AXIS) * TILES_PER_AXIS;
        edges.forEach(({ x, polarity, weight }) => {
            const tile = tiles[rowOffset + (((x / width + 0.5) * TILES_PER_AXIS) | 0)];
            tile.points.push({ x: x + width, y: y - tile.y, polarity, weight, scanlineIndex });
        });
    });
    return tiles.filter(({ points }) => points.length > 0);
}

/** Scores each slope by the weight of the pairs of points that lie on one line of that slope. */
function scoreSlopes(allPoints, binWidth) {
    const scanlineStride = Math.ceil(allPoints.length / MAX_TILE_EDGE_COUNT);
    const points = allPoints.filter(({ scanlineIndex }) => scanlineIndex % scanlineStride === 0);
    const totalWeight = points.reduce((sum, { weight }) => sum + weight, Number.EPSILON);
    const histogram = new Float32Array(BIN_COUNT * 2);
    return listIndices(0, SLOPE_COUNT).map((slopeIndex) => {
        const slope = getSlope(slopeIndex);
        let pairWeight = 0;
        histogram.fill(0);
        for (let index = 0; index < points.length; index++) {
            const { x, y, polarity, weight } = points[index];
            const bin = (((x - slope * y) / binWidth) & (BIN_COUNT - 1)) * 2 + polarity;
            const binWeight = histogram[bin];
            pairWeight += weight * binWeight;
            histogram[bin] = binWeight + weight;
        }
        return (scanlineStride * pairWeight) / totalWeight;
    });
}

function sumTileScores(tiles, slope, convergence) {
    let totalScore = 0;
    for (let index = 0; index < tiles.length; index++) {
        const { x, y, slopeScores } = tiles[index];
        const tileSlope = (slope + convergence * x) / (1 + convergence * y);
        totalScore += slopeScores[((tileSlope + MAX_SLOPE) / SLOPE_STEP + 0.5) | 0] ?? 0;
    }
    return totalScore;
}

/** Returns the approximate line family `{ slope, convergence }` that agrees best with the local edge directions. */
export async function voteForLineFamily(scan, scheduler) {
    const binWidth = Math.ceil(Math.max(scan.width, scan.height) / TILES_PER_AXIS / BIN_COUNT);
    const scoreTile = ({ x, y, points }) => ({ x, y, slopeScores: scoreSlopes(points, binWidth) });
    const scoredTiles = await mapInSteps(splitIntoTiles(scan), scoreTile, scheduler.createStage(0, 0.8));

    let best = { slope: 0, convergence: 0, totalScore: 0 };
    await scheduler.createStage(0.8, 1).runSteps(SLOPE_COUNT, (slopeIndex) => {
        const slope = getSlope(slopeIndex);
        for (let spreadIndex = 0; spreadIndex < SLOPE_COUNT; spreadIndex++) {
            const convergence = getSlope(spreadIndex) / Math.max(scan.width, scan.height / 2);
            const totalScore = sumTileScores(scoredTiles, slope, convergence);
            if (totalScore > best.totalScore) {
                best = { slope, convergence, totalScore };
            }
        }
    });
    return { slope: best.slope, convergence: best.convergence };
}
