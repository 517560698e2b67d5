import { getSquaredDistance, mixColors } from '../raster/color.js';
import { createRandomGenerator } from '../raster/math.js';
import { createField, getColor, getPixelIndex } from '../raster/raster.js';
import { findRegions, getNeighborIndices } from './regions.js';

const ITERATION_COUNT = 4;
const SEED_JITTER = 0.8;
// A fragment under this fraction of the nominal superpixel area joins a neighbor.
const MIN_AREA_FRACTION = 0.15;

function createSeeds(image, spacing) {
    const getRandomFraction = createRandomGenerator();
    const getOffset = () => 0.5 + (getRandomFraction() - 0.5) * SEED_JITTER;
    const columnCount = Math.ceil(image.width / spacing);
    const rowCount = Math.ceil(image.height / spacing);
    return Array.from({ length: columnCount * rowCount }, (_, index) => {
        const x = (((index % columnCount) + getOffset()) * image.width) / columnCount;
        const y = ((Math.floor(index / columnCount) + getOffset()) * image.height) / rowCount;
        return { x, y, color: getColor(image, getPixelIndex(image, x, y)) };
    });
}

function assignPixels(image, centers, { spacing, compactness }) {
    const { width, height } = image;
    const labels = createField(image, () => 0);
    const costs = new Float32Array(width * height).fill(Infinity);
    const spatialWeight = (compactness / spacing) ** 2;
    const radius = 1.5 * spacing;
    centers.forEach((center, label) => {
        for (let y = Math.max(0, Math.ceil(center.y - radius)); y < Math.min(height, center.y + radius); y++) {
            for (let x = Math.max(0, Math.ceil(center.x - radius)); x < Math.min(width, center.x + radius); x++) {
                const pixelIndex = y * width + x;
                const spatialCost = spatialWeight * ((x - center.x) ** 2 + (y - center.y) ** 2);
                const cost = spatialCost + getSquaredDistance(getColor(image, pixelIndex), center.color);
                if (cost < costs[pixelIndex]) {
                    costs[pixelIndex] = cost;
                    labels.data[pixelIndex] = label;
                }
            }
        }
    });
    return labels;
}

function moveCenters(image, labels, previousCenters) {
    const centers = previousCenters.map(({ x, y, color }) => ({ x, y, color, area: 0 }));
    labels.data.forEach((label, pixelIndex) => {
        const center = centers[label];
        center.area++;
        center.x += ((pixelIndex % image.width) - center.x) / center.area;
        center.y += (Math.floor(pixelIndex / image.width) - center.y) / center.area;
        center.color = mixColors(center.color, getColor(image, pixelIndex), 1 / center.area);
    });
    return centers;
}

function absorbFragments(labels, minArea) {
    const fragments = findRegions(labels).filter(({ pixelIndices }) => pixelIndices.length < minArea);
    const data = labels.data.slice();
    const isPending = new Uint8Array(data.length);
    fragments.forEach(({ pixelIndices }) =>
        pixelIndices.forEach((index) => {
            isPending[index] = 1;
        }),
    );
    const queue = fragments.flatMap(({ borderIndices }) => borderIndices).filter((index) => !isPending[index]);
    for (const pixelIndex of queue) {
        for (const neighborIndex of getNeighborIndices(labels, pixelIndex).filter((index) => isPending[index])) {
            isPending[neighborIndex] = 0;
            data[neighborIndex] = data[pixelIndex];
            queue.push(neighborIndex);
        }
    }
    return { ...labels, data };
}

/**
 * Returns `{ palette, labels }` for cells about `spacing` pixels wide whose borders follow edges, after Achanta and
 * others, "SLIC Superpixels" (2012). A higher `compactness` gives straighter borders.
 */
export function findSuperpixels(image, options) {
    let centers = createSeeds(image, options.spacing);
    let labels;
    for (let iterationIndex = 0; iterationIndex < ITERATION_COUNT; iterationIndex++) {
        labels = assignPixels(image, centers, options);
        centers = moveCenters(image, labels, centers);
    }
    return {
        palette: centers.map(({ color }) => color),
        labels: absorbFragments(labels, MIN_AREA_FRACTION * options.spacing ** 2),
    };
}
