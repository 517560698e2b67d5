import { addColor, createColorSum, getMeanColor } from '../../../color/colorSum.js';
import { NO_COLOR } from '../colorGrid.js';
import { getYuvDistance } from './getYuvDistance.js';

const MAX_FLAT_COLOR_COUNT = 512;
// Noisy colors are counted in bins of 5 bits per channel.
const NOISY_BIN_MASK = 0xf8f8f8;
const EXACT_BIN_MASK = 0xffffff;
// A color is noise around a more frequent one within a radius that grows with the ratio of their counts.
const MIN_NOISE_RADIUS = 8;
const MAX_NOISE_RADIUS = 28;
const NOISE_RADIUS_EXPONENT = 0.45;

/** Returns a color sum for each bin that occurs, the most frequent first. */
async function countColors({ widthCells, heightCells, colors }, binMask, scheduler) {
    const bins = new Map();
    function addRun(color, runLength) {
        let bin = bins.get(color & binMask);
        if (!bin) {
            bin = createColorSum();
            bins.set(color & binMask, bin);
        }
        addColor(bin, color, runLength);
    }

    await scheduler.runSteps(heightCells, (y) => {
        const endIndex = (y + 1) * widthCells;
        let runEnd = y * widthCells;
        while (runEnd < endIndex) {
            const runStart = runEnd;
            const color = colors[runStart];
            while (runEnd < endIndex && colors[runEnd] === color) {
                runEnd++;
            }
            if (color !== NO_COLOR) {
                addRun(color, runEnd - runStart);
            }
        }
    });
    return [...bins.values()].sort((first, second) => second.weight - first.weight);
}

/** Returns the nearest cluster of which a color that occurs `count` times is noise, or `null`. */
function findNoiseSource(clusters, color, count) {
    let nearestCluster = null;
    let minDistance = MAX_NOISE_RADIUS;
    clusters.forEach((cluster) => {
        const distance = getYuvDistance(cluster.peakColor, color);
        if (
            distance < minDistance &&
            distance < MIN_NOISE_RADIUS * (cluster.peakCount / count) ** NOISE_RADIUS_EXPONENT
        ) {
            minDistance = distance;
            nearestCluster = cluster;
        }
    });
    return nearestCluster;
}

async function mergeNoisyBins(bins, scheduler) {
    const clusters = [];
    await scheduler.runSteps(bins.length, (binIndex) => {
        const bin = bins[binIndex];
        const color = getMeanColor(bin);
        const cluster = findNoiseSource(clusters, color, bin.weight);
        if (cluster) {
            addColor(cluster.colorSum, color, bin.weight);
        } else {
            clusters.push({ peakColor: color, peakCount: bin.weight, colorSum: bin });
        }
    });
    return clusters.map(({ colorSum }) => colorSum);
}

/** Returns the colors that occur at least `minCount` times. With `isNoisy`, each stands for a cluster of near colors. */
export async function findFlatColors(colorGrid, { isNoisy, minCount }, scheduler) {
    const bins = await countColors(colorGrid, isNoisy ? NOISY_BIN_MASK : EXACT_BIN_MASK, scheduler.createStage(0, 0.8));
    const frequentBins = bins.filter(({ weight }) => weight >= minCount);
    const colorSums = isNoisy ? await mergeNoisyBins(frequentBins, scheduler.createStage(0.8, 1)) : frequentBins;
    return colorSums.slice(0, MAX_FLAT_COLOR_COUNT).map(getMeanColor);
}
