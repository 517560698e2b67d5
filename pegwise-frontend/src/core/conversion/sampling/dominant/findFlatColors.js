import { addColor, createColorSum, getMeanColor } from '../../../color/colorSum.js';
import { NO_COLOR } from '../colorGrid.js';
import { getYuvDistance } from './getYuvDistance.js';

const MAX_FLAT_COLOR_COUNT = 512;
const EXACT_BIN_MASK = 0xffffff;

/** Returns a color sum for each bin that occurs. */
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
    return [...bins.values()];
}

/** Returns the nearest cluster of which a color that occurs `count` times is noise, or `null`. */
function findNoiseSource(clusters, color, count, noiseModel) {
    let nearestCluster = null;
    let minDistance = Infinity;
    clusters.forEach((cluster) => {
        const distance = getYuvDistance(cluster.peakColor, color);
        if (distance < minDistance && distance < noiseModel.getRadius(count, cluster.peakCount)) {
            minDistance = distance;
            nearestCluster = cluster;
        }
    });
    return nearestCluster;
}

async function mergeNoisyBins(bins, noiseModel, scheduler) {
    const clusters = [];
    await scheduler.runSteps(bins.length, (binIndex) => {
        const bin = bins[binIndex];
        const color = getMeanColor(bin);
        const cluster = findNoiseSource(clusters, color, bin.weight, noiseModel);
        if (cluster) {
            addColor(cluster.colorSum, color, bin.weight);
        } else {
            clusters.push({ peakColor: color, peakCount: bin.weight, colorSum: bin });
        }
    });
    return clusters.map(({ colorSum }) => colorSum);
}

/**
 * Returns the colors that occur at least `minCount` times. With a `noiseModel`, each stands for a cluster: colors that
 * are equal under its `binMask` form a bin, and a bin joins a larger one within its `getRadius(count, peakCount)`.
 */
export async function findFlatColors(colorGrid, { noiseModel, minCount = 1 }, scheduler) {
    const bins = await countColors(colorGrid, noiseModel?.binMask ?? EXACT_BIN_MASK, scheduler.createStage(0, 0.8));
    const frequentBins = bins
        .filter(({ weight }) => weight >= minCount)
        .sort((first, second) => second.weight - first.weight);
    const colorSums = noiseModel
        ? await mergeNoisyBins(frequentBins, noiseModel, scheduler.createStage(0.8, 1))
        : frequentBins;
    return colorSums.slice(0, MAX_FLAT_COLOR_COUNT).map(getMeanColor);
}
