import { NO_COLOR } from '../sampling/colorGrid.js';

/** Returns the summed-area tables of the values and of their count. Both start with a row and a column of zeros. */
async function computeSummedAreaTables({ widthCells, heightCells, colors }, getValue, scheduler) {
    const stride = widthCells + 1;
    const sums = new Float64Array(stride * (heightCells + 1));
    const counts = new Uint32Array(sums.length);
    await scheduler.runSteps(heightCells, (y) => {
        let rowSum = 0;
        let rowCount = 0;
        for (let x = 0; x < widthCells; x++) {
            const cellIndex = y * widthCells + x;
            const color = colors[cellIndex];
            const value = color === NO_COLOR ? null : getValue(color, cellIndex);
            if (value !== null) {
                rowSum += value;
                rowCount++;
            }
            const aboveIndex = y * stride + x + 1;
            sums[aboveIndex + stride] = sums[aboveIndex] + rowSum;
            counts[aboveIndex + stride] = counts[aboveIndex] + rowCount;
        }
    });
    return { sums, counts, stride };
}

/**
 * Returns, for each cell, the mean of `getValue(color, cellIndex)` over the cells within `radius`. Empty cells and
 * `null` values are left out. The mean of no values is 0.
 */
export async function computeLocalMeans(colorGrid, getValue, radius, scheduler) {
    const { widthCells, heightCells } = colorGrid;
    const { sums, counts, stride } = await computeSummedAreaTables(colorGrid, getValue, scheduler.createStage(0, 0.6));
    const means = new Float32Array(widthCells * heightCells);
    await scheduler.createStage(0.6, 1).runSteps(heightCells, (y) => {
        const top = Math.max(y - radius, 0) * stride;
        const bottom = Math.min(y + radius + 1, heightCells) * stride;
        for (let x = 0; x < widthCells; x++) {
            const left = x > radius ? x - radius : 0;
            const right = x + radius < widthCells ? x + radius + 1 : widthCells;
            const sum = sums[bottom + right] - sums[bottom + left] - sums[top + right] + sums[top + left];
            const count = counts[bottom + right] - counts[bottom + left] - counts[top + right] + counts[top + left];
            means[y * widthCells + x] = count === 0 ? 0 : sum / count;
        }
    });
    return means;
}
