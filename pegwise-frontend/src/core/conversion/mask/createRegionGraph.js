import { getRegionDifference } from './getRegionDifference.js';

/** Returns `{ fromIndex, toIndex, length, contrastSum }` for each pair of regions that share a boundary. */
async function findBoundaries({ width, height, lab }, { regionIndices, regions }, scheduler) {
    const boundaries = new Map();

    function getPixelDifference(firstIndex, secondIndex) {
        const deltaL = lab[firstIndex * 3] - lab[secondIndex * 3];
        const deltaA = lab[firstIndex * 3 + 1] - lab[secondIndex * 3 + 1];
        const deltaB = lab[firstIndex * 3 + 2] - lab[secondIndex * 3 + 2];
        return Math.sqrt(deltaL * deltaL + deltaA * deltaA + deltaB * deltaB);
    }

    function addPixelPair(firstIndex, secondIndex) {
        const fromIndex = Math.min(regionIndices[firstIndex], regionIndices[secondIndex]);
        const toIndex = Math.max(regionIndices[firstIndex], regionIndices[secondIndex]);
        const key = fromIndex * regions.length + toIndex;
        if (!boundaries.has(key)) {
            boundaries.set(key, { fromIndex, toIndex, length: 0, contrastSum: 0 });
        }
        const boundary = boundaries.get(key);
        boundary.length++;
        boundary.contrastSum += getPixelDifference(firstIndex, secondIndex);
    }

    await scheduler.runSteps(height, (y) => {
        for (let x = 0, pixelIndex = y * width; x < width; x++, pixelIndex++) {
            if (x > 0 && regionIndices[pixelIndex] !== regionIndices[pixelIndex - 1]) {
                addPixelPair(pixelIndex - 1, pixelIndex);
            }
            if (y > 0 && regionIndices[pixelIndex] !== regionIndices[pixelIndex - width]) {
                addPixelPair(pixelIndex - width, pixelIndex);
            }
        }
    });
    return [...boundaries.values()];
}

/**
 * Returns the adjacency graph of the superpixels. Each boundary is a pair of opposite arcs, whose indices differ in
 * the lowest bit. `arcsByRegion` lists the arcs that leave each region; the other three arrays are indexed by arc.
 */
export async function createRegionGraph(labImage, superpixels, scheduler) {
    const { regions } = superpixels;
    const boundaries = await findBoundaries(labImage, superpixels, scheduler);
    const graph = { arcsByRegion: regions.map(() => []), targets: [], lengths: [], contrasts: [] };
    for (const { fromIndex, toIndex, length, contrastSum } of boundaries) {
        // The difference across the boundary detects a sharp edge, and the difference of the means a blurred one.
        const contrast = (contrastSum / length + getRegionDifference(regions[fromIndex], regions[toIndex])) / 2;
        graph.arcsByRegion[fromIndex].push(graph.targets.length);
        graph.arcsByRegion[toIndex].push(graph.targets.length + 1);
        graph.targets.push(toIndex, fromIndex);
        graph.lengths.push(length, length);
        graph.contrasts.push(contrast, contrast);
    }
    return graph;
}
