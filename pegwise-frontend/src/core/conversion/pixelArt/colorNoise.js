import { NO_COLOR } from '../sampling/colorGrid.js';
import { getYuvDistance } from '../sampling/dominant/getYuvDistance.js';
import { snapToFlatColors } from '../sampling/dominant/snapToFlatColors.js';

// A deviation is the standard deviation of the noise in one component of `getYuvDistance`.

const DEVIATION_PER_DISTANCE = 0.7;
// In deviations. The mean color of more cells is more certain, so its radius is smaller.
const getNoiseRadius = (cellCount) => 3.5 + 6 / Math.sqrt(cellCount);
const MAX_FINE_BIN_DEVIATION = 1;
const FINE_BIN_MASK = 0xfefefe;
const COARSE_BIN_MASK = 0xfcfcfc;

/** Merges the colors that differ only by noise of `deviation`. */
export async function removeNoise(colorGrid, deviation, scheduler) {
    const noiseModel = {
        binMask: deviation > MAX_FINE_BIN_DEVIATION ? COARSE_BIN_MASK : FINE_BIN_MASK,
        getRadius: (cellCount) => deviation * getNoiseRadius(cellCount),
    };
    // The first pass compares single bins, and the second the clusters that they formed.
    const clusteredGrid = await snapToFlatColors(colorGrid, { noiseModel }, scheduler.createStage(0, 0.7));
    return snapToFlatColors(clusteredGrid, { noiseModel }, scheduler.createStage(0.7, 1));
}

/** Returns the deviation of `noisyGrid` from `spriteGrid` beside its edges. Flat areas have almost no noise. */
export async function estimateDeviation(noisyGrid, spriteGrid, scheduler) {
    const { widthCells, heightCells, colors } = spriteGrid;
    let squareSum = 0;
    let edgeCount = 0;
    await scheduler.runSteps(heightCells, (y) => {
        for (let cellIndex = y * widthCells; cellIndex < (y + 1) * widthCells; cellIndex++) {
            const color = colors[cellIndex];
            if (color !== NO_COLOR && color !== colors[cellIndex - 1]) {
                squareSum += getYuvDistance(color, noisyGrid.colors[cellIndex]) ** 2;
                edgeCount++;
            }
        }
    });
    return DEVIATION_PER_DISTANCE * Math.sqrt(squareSum / Math.max(edgeCount, 1));
}
