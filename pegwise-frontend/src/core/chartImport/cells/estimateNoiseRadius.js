import { NO_COLOR } from '../../conversion/sampling/colorGrid.js';
import { getYuvDistance } from '../../conversion/sampling/dominant/getYuvDistance.js';
import { getMedian, getQuantile, listIndices } from '../statistics.js';

const SAMPLE_CELL_COUNT = 2000;

// Less than the distance between any two colors.
const LOSSLESS_RADIUS = 0.1;

// Corrected lighting leaves a slow drift, which adjacent cells do not show.
const MIN_LOSSY_RADIUS = 1;
const MIN_PHOTO_RADIUS = 2;
const RADIUS_PER_NOISE = 1.5;

// Adjacent cells within this distance are assumed to have the same printed color.
const MAX_NOISE_DISTANCE = 10;
const SPREAD_QUANTILE = 0.75;

/** Returns the YUV distance within which two cells of `beadGrid` have the same printed color. */
export function estimateNoiseRadius({ colors }, { spreads, isLossless, isPhoto }) {
    if (isLossless) {
        return LOSSLESS_RADIUS;
    }
    const beadIndices = listIndices(1, colors.length, SAMPLE_CELL_COUNT).filter((index) => colors[index] !== NO_COLOR);
    const neighborDistances = beadIndices
        .filter((index) => colors[index - 1] !== NO_COLOR)
        .map((index) => getYuvDistance(colors[index], colors[index - 1]))
        .filter((distance) => distance < MAX_NOISE_DISTANCE);
    // In a dithered pattern few neighbors are equal, so the variation inside the cells bounds the estimate.
    const spread = getQuantile(
        beadIndices.map((index) => spreads[index]),
        SPREAD_QUANTILE,
    );
    const noise = Math.min(getMedian(neighborDistances), spread);
    return (isPhoto ? MIN_PHOTO_RADIUS : MIN_LOSSY_RADIUS) + RADIUS_PER_NOISE * noise;
}
