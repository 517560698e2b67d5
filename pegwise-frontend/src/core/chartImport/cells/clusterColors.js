import { addColor, createColorSum, getMeanColor } from '../../color/colorSum.js';
import { getLuma } from '../../color/packedRgb.js';
import { NO_COLOR } from '../../conversion/sampling/colorGrid.js';
import { EMPTY_CELL } from '../../project/cellValue.js';
import { findNearestColor } from '../findNearestColor.js';

// A cluster holds the outliers of one this many times larger within this many radii. Compression mixes the chroma of
// adjacent cells but not their luma, so the luma must be within one radius.
const MIN_OUTLIER_SIZE_RATIO = 5;
const MAX_OUTLIER_RADII = 2;

// From this radius, the lowest two bits of each channel are noise, and ignoring them leaves far fewer colors to compare.
const MIN_COARSE_RADIUS = 5;
const COARSE_MASK = 0xfcfcfc;
const EXACT_MASK = 0xffffff;

// Bounds the work on an image that is not a chart. No bead brand has this many colors.
const MAX_CLUSTER_COUNT = 400;

/** Returns `[{ color, count }]`, most frequent first. Colors that are equal under `mask` count as the first of them. */
async function countColors({ widthCells, heightCells, colors }, mask, scheduler) {
    const groups = new Map();
    await scheduler.runSteps(heightCells, (row) =>
        colors.subarray(row * widthCells, (row + 1) * widthCells).forEach((color) => {
            if (color !== NO_COLOR) {
                const group = groups.get(color & mask) ?? { color, count: 0 };
                group.count++;
                groups.set(color & mask, group);
            }
        }),
    );
    return [...groups.values()].sort((a, b) => b.count - a.count);
}

/** Adds each of `groups` in turn to the nearest cluster if `canJoin` allows it, and otherwise starts a new cluster. */
async function mergeGroups(groups, canJoin, scheduler) {
    const clusters = [];
    await scheduler.runSteps(groups.length, (groupIndex) => {
        const group = groups[groupIndex];
        const { index, distance } = findNearestColor(clusters, group.color);
        let cluster = clusters[index];
        if (index < 0 || (clusters.length < MAX_CLUSTER_COUNT && !canJoin(distance, group, cluster))) {
            cluster = { colorSum: createColorSum() };
            clusters.push(cluster);
        }
        addColor(cluster.colorSum, group.color, group.count);
        cluster.color = getMeanColor(cluster.colorSum);
        cluster.count = cluster.colorSum.weight;
    });
    return clusters.sort((a, b) => b.count - a.count);
}

/**
 * Groups the colors within the YUV distance `radius`, so that noise does not split one printed color into several
 * beads. Returns `{ cells, chartColors }`.
 */
export async function clusterColors(beadGrid, radius, scheduler) {
    const { widthCells, heightCells, colors } = beadGrid;
    const isNoise = (distance) => distance < radius;
    const isOutlier = (distance, group, cluster) =>
        isNoise(distance) ||
        (distance < MAX_OUTLIER_RADII * radius &&
            Math.abs(getLuma(group.color) - getLuma(cluster.color)) < radius &&
            cluster.count >= MIN_OUTLIER_SIZE_RATIO * group.count);

    const mask = radius >= MIN_COARSE_RADIUS ? COARSE_MASK : EXACT_MASK;
    const groups = await countColors(beadGrid, mask, scheduler.createStage(0, 0.2));
    const smallClusters = await mergeGroups(groups, isNoise, scheduler.createStage(0.2, 0.5));
    const clusters = await mergeGroups(smallClusters, isOutlier, scheduler.createStage(0.5, 0.6));

    const cellValues = new Map();
    await scheduler.createStage(0.6, 0.9).runSteps(groups.length, (groupIndex) => {
        const { color } = groups[groupIndex];
        cellValues.set(color & mask, findNearestColor(clusters, color).index + 1);
    });
    const cells = new Uint16Array(colors.length);
    await scheduler.createStage(0.9, 1).runSteps(heightCells, (row) => {
        for (let cellIndex = row * widthCells; cellIndex < (row + 1) * widthCells; cellIndex++) {
            cells[cellIndex] = colors[cellIndex] === NO_COLOR ? EMPTY_CELL : cellValues.get(colors[cellIndex] & mask);
        }
    });
    return { cells, chartColors: clusters.map(({ color }) => color) };
}
