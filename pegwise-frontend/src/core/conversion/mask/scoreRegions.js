import { getGeodesicDistances } from './getGeodesicDistances.js';

// Scores are per pixel and positive for the subject, in the unit of the color score: a log-likelihood ratio.
const REACHABLE_SCORE = -0.7;
const UNREACHABLE_SCORE = 2;
const CORNER_SCORE = -0.3;
const ENCLOSED_SCORE = 1;
const STROKE_INFLUENCE_SCORE = 5;
const STROKE_COVERAGE_SCORE = 100;
const BORDER_PIXEL_SCORE = -20;

// The geodesic distance from the known background over which a region becomes unreachable.
const REACHABLE_DISTANCE = 12;
const MIN_SEED_BORDER_WEIGHT = 0.5;

const RAY_DIRECTIONS = [-1, 0, 1]
    .flatMap((stepY) => [-1, 0, 1].map((stepX) => ({ stepX, stepY })))
    .filter(({ stepX, stepY }) => stepX !== 0 || stepY !== 0);

/** Returns whether the subject is in every direction from `region`, as it is inside an outline that has a gap. */
function isEnclosed({ labImage: { width, height }, regionIndices }, labels, region) {
    return RAY_DIRECTIONS.every(({ stepX, stepY }) => {
        let x = Math.round(region.x);
        let y = Math.round(region.y);
        for (; x >= 0 && x < width && y >= 0 && y < height; x += stepX, y += stepY) {
            if (labels[regionIndices[y * width + x]]) {
                return true;
            }
        }
        return false;
    });
}

/**
 * Returns each region's total evidence for being subject, given the current `labels` (Price et al., "Geodesic Graph Cut
 * for Interactive Image Segmentation", 2010). Edges between a region and the background count as well as its color,
 * which keeps a white area inside an outline on a white background.
 */
export function scoreRegions(analysis, { labels, colorScores, strokeEvidence, shouldKeepEnclosedRegions }) {
    const { regions, graph, crossingCosts, borderWeights, centerWeights, alphaScores, chromaKeyIndices } = analysis;
    const { coverages, influences, removedIndices } = strokeEvidence;
    const borderIndices = [...regions.keys()].filter(
        (regionIndex) => borderWeights[regionIndex] > MIN_SEED_BORDER_WEIGHT && !labels[regionIndex],
    );
    const seedIndices = [...borderIndices, ...removedIndices, ...chromaKeyIndices];
    const backgroundDistances = getGeodesicDistances(graph, crossingCosts, seedIndices);

    function getImageScore(regionIndex) {
        if (shouldKeepEnclosedRegions && !labels[regionIndex] && isEnclosed(analysis, labels, regions[regionIndex])) {
            return ENCLOSED_SCORE;
        }
        const reachability = Math.exp(-backgroundDistances[regionIndex] / REACHABLE_DISTANCE);
        const distanceScore = REACHABLE_SCORE * reachability + UNREACHABLE_SCORE * (1 - reachability);
        return colorScores[regionIndex] + distanceScore + CORNER_SCORE + centerWeights[regionIndex];
    }

    return regions.map(({ pixelCount }, regionIndex) => {
        // The cube makes a stroke decisive where it covers a region, and negligible where it only touches one.
        const strokeScore =
            STROKE_INFLUENCE_SCORE * influences[regionIndex] + STROKE_COVERAGE_SCORE * coverages[regionIndex] ** 3;
        const pixelScore = getImageScore(regionIndex) + alphaScores[regionIndex] + strokeScore;
        return pixelCount * pixelScore + BORDER_PIXEL_SCORE * borderWeights[regionIndex];
    });
}
