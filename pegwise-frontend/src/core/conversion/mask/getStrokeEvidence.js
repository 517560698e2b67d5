import { getGeodesicDistances } from './getGeodesicDistances.js';
import { SUBJECT } from './maskValue.js';
import { paintStrokes } from './paintStrokes.js';

const UNPAINTED = 1;
const MIN_SEED_COVERAGE = 0.4;
// A stroke's influence decays over this geodesic distance, to which each step between regions adds STEP_COST.
const INFLUENCE_DISTANCE = 12;
const STEP_COST = 2;

function getCoverages({ labImage: { width, height }, regionIndices, regions }, maskStrokes) {
    const data = new Uint8Array(width * height).fill(UNPAINTED);
    paintStrokes({ width, height, data }, maskStrokes);
    const pixelBalances = regions.map(() => 0);
    for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
        if (data[pixelIndex] !== UNPAINTED) {
            pixelBalances[regionIndices[pixelIndex]] += data[pixelIndex] === SUBJECT ? 1 : -1;
        }
    }
    return regions.map(({ pixelCount }, regionIndex) => pixelBalances[regionIndex] / pixelCount);
}

/**
 * Returns the evidence of `maskStrokes` for each region, from -1 (Remove) to 1 (Keep). `coverages` is the painted fraction
 * of a region. `influences` spreads from the strokes and stops at edges. `removedIndices` lists the removed regions.
 */
export function getStrokeEvidence(analysis, maskStrokes) {
    const coverages = getCoverages(analysis, maskStrokes);
    const allIndices = [...coverages.keys()];
    const keptIndices = allIndices.filter((regionIndex) => coverages[regionIndex] > MIN_SEED_COVERAGE);
    const removedIndices = allIndices.filter((regionIndex) => coverages[regionIndex] < -MIN_SEED_COVERAGE);

    const arcCosts = analysis.crossingCosts.map((cost) => cost + STEP_COST);
    const keptDistances = getGeodesicDistances(analysis.graph, arcCosts, keptIndices);
    const removedDistances = getGeodesicDistances(analysis.graph, arcCosts, removedIndices);
    const influences = allIndices.map(
        (regionIndex) =>
            Math.exp(-keptDistances[regionIndex] / INFLUENCE_DISTANCE) -
            Math.exp(-removedDistances[regionIndex] / INFLUENCE_DISTANCE),
    );
    return { coverages, influences, removedIndices };
}
