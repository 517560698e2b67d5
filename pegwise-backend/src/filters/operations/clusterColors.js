import { getSquaredDistance } from '../raster/color.js';
import { findMinimumIndex } from '../raster/math.js';
import { cv, runWithMats } from '../raster/openCv.js';
import { createField, createImage, getColor } from '../raster/raster.js';
import { samplePixelIndices } from './samplePixelIndices.js';

const SAMPLE_COUNT = 4000;
const ITERATION_COUNT = 20;
const ATTEMPT_COUNT = 3;
// Above 1, a distinct hue gets a cluster before another shade of a frequent hue does.
const CHROMA_WEIGHT = 1.3;
// Fur or skin in the color of the grass behind it looks worse than any other error of that size.
const ADDED_GREEN_WEIGHT = 1.6;

function scaleChroma([lightness, a, b], scale) {
    return [lightness, a * scale, b * scale];
}

function getAssignmentCost(color, center) {
    const addedGreen = Math.max(0, Math.min(color[1], 0) - center[1]);
    return getSquaredDistance(center, color) + (ADDED_GREEN_WEIGHT * addedGreen) ** 2;
}

function findClusterCenters(samples, clusterCount) {
    return runWithMats((createMat) => {
        const centers = createMat();
        const criteria = new cv.TermCriteria(cv.TermCriteria_MAX_ITER, ITERATION_COUNT, 0);
        cv.setRNGSeed(1);
        cv.kmeans(
            createMat(samples),
            clusterCount,
            createMat(),
            criteria,
            ATTEMPT_COUNT,
            cv.KMEANS_PP_CENTERS,
            centers,
        );
        return Array.from({ length: clusterCount }, (_, index) => getColor({ data: centers.data32F }, index));
    });
}

/**
 * Reduces `image` to `colorCount` colors by k-means on pixels sampled by `importance`.
 * Returns `{ palette, labels }`, where `labels` is a field of palette indices.
 */
export function clusterColors(image, importance, colorCount) {
    const getWeightedColor = (pixelIndex) => scaleChroma(getColor(image, pixelIndex), CHROMA_WEIGHT);
    const sampleIndices = samplePixelIndices(importance, SAMPLE_COUNT);
    const samples = createImage({ width: 1, height: SAMPLE_COUNT }, (index) => getWeightedColor(sampleIndices[index]));
    const centers = findClusterCenters(samples, colorCount);
    return {
        palette: centers.map((center) => scaleChroma(center, 1 / CHROMA_WEIGHT)),
        labels: createField(image, (pixelIndex) => {
            const color = getWeightedColor(pixelIndex);
            return findMinimumIndex(centers, (center) => getAssignmentCost(color, center));
        }),
    };
}
