import { getLuma } from '../../color/packedRgb.js';
import { NO_COLOR } from '../../conversion/sampling/colorGrid.js';
import { getYuvDistance } from '../../conversion/sampling/dominant/getYuvDistance.js';
import { getSum } from '../../math/getSum.js';
import { getMedian, listIndices } from '../statistics.js';

// Light varies slowly, so it is estimated at the centers of up to 8 × 8 blocks, from a sample of the cells of each.
const MAX_BLOCKS_PER_AXIS = 8;
const MIN_BLOCK_SIZE = 4;
const SAMPLES_PER_BLOCK_SIDE = 10;

// Cells are compared two apart, where a checkerboard repeats. Within this YUV distance they have the same printed
// color. Darker cells are too noisy to compare.
const PAIR_DISTANCE = 2;
const MAX_SAME_COLOR_DISTANCE = 12;
const MIN_LUMA = 60;

// A pair whose slope is further than this from the median has two similar beads.
const MAX_SLOPE_DEVIATION = 0.01;

// Each slope starts from this many prior pairs of slope 0, so the light is even where nothing shows it.
const PRIOR_PAIR_COUNT = 1;
const RELAXATION_ITERATION_COUNT = 150;

/** Returns the change of log luma per cell in the direction of `indexStep`, and the number of pairs that show it. */
function measureSlope({ widthCells, colors }, { left, top, right, bottom }, indexStep) {
    const columns = listIndices(Math.floor(left), Math.floor(right), SAMPLES_PER_BLOCK_SIDE);
    const slopes = listIndices(Math.floor(top), Math.floor(bottom), SAMPLES_PER_BLOCK_SIDE)
        .flatMap((row) => columns.map((column) => row * widthCells + column))
        .map((cellIndex) => [colors[cellIndex], colors[cellIndex + PAIR_DISTANCE * indexStep]])
        .filter((pair) => pair.every((color) => color !== NO_COLOR && getLuma(color) > MIN_LUMA))
        .filter(([color, nextColor]) => getYuvDistance(color, nextColor) < MAX_SAME_COLOR_DISTANCE)
        .map(([color, nextColor]) => Math.log(getLuma(nextColor) / getLuma(color)) / PAIR_DISTANCE);
    const medianSlope = getMedian(slopes);
    const typicalSlopes = slopes.filter((slope) => Math.abs(slope - medianSlope) < MAX_SLOPE_DEVIATION);
    const weight = typicalSlopes.length + PRIOR_PAIR_COUNT;
    return { slope: getSum(typicalSlopes) / weight, weight };
}

/** Returns rows of blocks `{ level, links }`. Each link gives the measured difference in level from a neighbor. */
function createLinkedBlocks(colorGrid, columnCount, rowCount) {
    const width = colorGrid.widthCells / columnCount;
    const height = colorGrid.heightCells / rowCount;
    const blockRows = listIndices(0, rowCount).map(() =>
        listIndices(0, columnCount).map(() => ({ level: 0, links: [] })),
    );
    const getBounds = (x, y) => ({
        left: x * width,
        top: y * height,
        right: (x + 1) * width,
        bottom: (y + 1) * height,
    });
    function linkBlocks(previous, block, { slope, weight }, distance) {
        block.links.push({ neighbor: previous, difference: slope * distance, weight });
        previous.links.push({ neighbor: block, difference: -slope * distance, weight });
    }
    blockRows.forEach((blocks, y) =>
        blocks.forEach((block, x) => {
            if (x > 0) {
                linkBlocks(blocks[x - 1], block, measureSlope(colorGrid, getBounds(x - 0.5, y), 1), width);
            }
            if (y > 0) {
                linkBlocks(
                    blockRows[y - 1][x],
                    block,
                    measureSlope(colorGrid, getBounds(x, y - 0.5), colorGrid.widthCells),
                    height,
                );
            }
        }),
    );
    return blockRows;
}

/** Sets the levels that fit the measured differences best, by Gauss-Seidel relaxation. */
function relaxLevels(blocks) {
    for (let iteration = 0; iteration < RELAXATION_ITERATION_COUNT; iteration++) {
        blocks.forEach((block) => {
            let levelSum = 0;
            let weightSum = 0;
            block.links.forEach(({ neighbor, difference, weight }) => {
                levelSum += weight * (neighbor.level + difference);
                weightSum += weight;
            });
            block.level = levelSum / weightSum;
        });
    }
}

/** Interpolates between values at block centers, and extrapolates beyond the outer ones. `fraction` is from 0 to 1. */
function interpolateLevels(levels, fraction) {
    const position = fraction * levels.length - 0.5;
    const index = Math.min(position | 0, levels.length - 2);
    return levels[index] + (position - index) * (levels[index + 1] - levels[index]);
}

/**
 * Estimates the light on a photographed chart from the gradual change between adjacent cells of one color.
 * Returns `getBrightness(cellIndex)` and `minBrightness`, both relative to the brightest block.
 */
export function estimateLighting(colorGrid) {
    const { widthCells, heightCells } = colorGrid;
    const getBlockCount = (size) => Math.min(Math.floor(size / MIN_BLOCK_SIZE), MAX_BLOCKS_PER_AXIS);
    const [columnCount, rowCount] = [widthCells, heightCells].map(getBlockCount);
    if (columnCount < 2 || rowCount < 2) {
        return { getBrightness: () => 1, minBrightness: 1 };
    }
    const blockRows = createLinkedBlocks(colorGrid, columnCount, rowCount);
    relaxLevels(blockRows.flat());

    const blockColumns = listIndices(0, columnCount).map((x) => blockRows.map((blocks) => blocks[x].level));
    const rowLevels = listIndices(0, heightCells).map((row) =>
        blockColumns.map((levels) => interpolateLevels(levels, (row + 0.5) / heightCells)),
    );
    const maxLevel = Math.max(...blockColumns.flat());
    return {
        getBrightness(cellIndex) {
            const levels = rowLevels[Math.floor(cellIndex / widthCells)];
            return Math.exp(interpolateLevels(levels, ((cellIndex % widthCells) + 0.5) / widthCells) - maxLevel);
        },
        minBrightness: Math.exp(Math.min(...blockColumns.flat()) - maxLevel),
    };
}
