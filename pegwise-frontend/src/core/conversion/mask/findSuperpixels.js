import { createBucketQueue } from './createBucketQueue.js';

const SEED_SPACING = 8;
// The color difference that costs as much as a distance of SEED_SPACING from the region's center.
const COMPACTNESS = 8;
const SPATIAL_WEIGHT = (COMPACTNESS / SEED_SPACING) ** 2;
const MAX_DISTANCE = 255;
const UNASSIGNED = -1;

function getSeedIndices({ width, height }) {
    const columnCount = Math.ceil(width / SEED_SPACING);
    const rowCount = Math.ceil(height / SEED_SPACING);
    return Array.from({ length: columnCount * rowCount }, (_, regionIndex) => {
        const x = Math.floor((((regionIndex % columnCount) + 0.5) * width) / columnCount);
        const y = Math.floor(((Math.floor(regionIndex / columnCount) + 0.5) * height) / rowCount);
        return y * width + x;
    });
}

/**
 * Splits an image into small connected regions of similar color, by growing all regions at once from a grid of seeds
 * (Achanta and Süsstrunk, "Superpixels and Polygons using Simple Non-Iterative Clustering", 2017).
 * Returns `regionIndices`, one per pixel, and `regions`: `{ pixelCount, x, y, lightness, a, b }` with mean values.
 */
export async function findSuperpixels(labImage, scheduler) {
    const { width, height, lab } = labImage;
    const regionIndices = new Int16Array(width * height).fill(UNASSIGNED);
    const nearestRegionIndices = new Int16Array(width * height);
    const nearestDistances = new Float32Array(width * height).fill(Infinity);
    const queue = createBucketQueue(MAX_DISTANCE);
    const regions = getSeedIndices(labImage).map((pixelIndex, regionIndex) => {
        nearestRegionIndices[pixelIndex] = regionIndex;
        nearestDistances[pixelIndex] = 0;
        queue.pushValue(pixelIndex, 0);
        return { pixelCount: 0, x: 0, y: 0, lightness: 0, a: 0, b: 0 };
    });

    function enqueuePixel(x, y, regionIndex) {
        const pixelIndex = y * width + x;
        if (x < 0 || x === width || y < 0 || y === height || regionIndices[pixelIndex] !== UNASSIGNED) {
            return;
        }
        const region = regions[regionIndex];
        const deltaL = lab[pixelIndex * 3] - region.lightness;
        const deltaA = lab[pixelIndex * 3 + 1] - region.a;
        const deltaB = lab[pixelIndex * 3 + 2] - region.b;
        const deltaX = x - region.x;
        const deltaY = y - region.y;
        const distance = Math.sqrt(
            deltaL * deltaL + deltaA * deltaA + deltaB * deltaB + SPATIAL_WEIGHT * (deltaX * deltaX + deltaY * deltaY),
        );
        if (distance < nearestDistances[pixelIndex]) {
            nearestDistances[pixelIndex] = distance;
            nearestRegionIndices[pixelIndex] = regionIndex;
            queue.pushValue(pixelIndex, distance);
        }
    }

    function assignNextPixel() {
        let pixelIndex = queue.popValue();
        while (regionIndices[pixelIndex] !== UNASSIGNED) {
            pixelIndex = queue.popValue();
        }
        const x = pixelIndex % width;
        const y = (pixelIndex - x) / width;
        const regionIndex = nearestRegionIndices[pixelIndex];
        const region = regions[regionIndex];
        const share = 1 / ++region.pixelCount;
        regionIndices[pixelIndex] = regionIndex;
        region.x += (x - region.x) * share;
        region.y += (y - region.y) * share;
        region.lightness += (lab[pixelIndex * 3] - region.lightness) * share;
        region.a += (lab[pixelIndex * 3 + 1] - region.a) * share;
        region.b += (lab[pixelIndex * 3 + 2] - region.b) * share;
        enqueuePixel(x - 1, y, regionIndex);
        enqueuePixel(x + 1, y, regionIndex);
        enqueuePixel(x, y - 1, regionIndex);
        enqueuePixel(x, y + 1, regionIndex);
    }

    // Each call assigns exactly one pixel, and an unassigned pixel next to an assigned one is always in the queue.
    await scheduler.runSteps(height, () => {
        for (let count = 0; count < width; count++) {
            assignNextPixel();
        }
    });
    return { regionIndices, regions };
}
