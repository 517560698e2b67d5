import { createBucketQueue } from './createBucketQueue.js';

const MAX_DISTANCE = 200;

/** Returns each region's least sum of `arcCosts` along a path from any of `seedIndices`, up to `MAX_DISTANCE`. */
export function getGeodesicDistances({ arcsByRegion, targets }, arcCosts, seedIndices) {
    const distances = new Float64Array(arcsByRegion.length).fill(MAX_DISTANCE);
    const isSettled = new Uint8Array(arcsByRegion.length);
    const queue = createBucketQueue(MAX_DISTANCE);
    for (const seedIndex of seedIndices) {
        distances[seedIndex] = 0;
        queue.pushValue(seedIndex, 0);
    }
    for (let regionIndex = queue.popValue(); regionIndex !== undefined; regionIndex = queue.popValue()) {
        if (isSettled[regionIndex]) {
            continue;
        }
        isSettled[regionIndex] = 1;
        for (const arc of arcsByRegion[regionIndex]) {
            const distance = distances[regionIndex] + arcCosts[arc];
            if (distance < distances[targets[arc]]) {
                distances[targets[arc]] = distance;
                queue.pushValue(targets[arc], distance);
            }
        }
    }
    return distances;
}
