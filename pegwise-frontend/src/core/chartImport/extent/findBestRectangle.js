import { listIndices } from '../statistics.js';

// A coarse search on a sample of the cells locates the rectangle. Its sides are then set from longer samples of every
// row and column, which bounds the cost on a large lattice.
const COARSE_SAMPLE_COUNT = 48;
const TOTAL_LINE_SAMPLE_COUNT = 10_000;

/** Returns the `{ start, end, sum }` of the run of `scores` with the highest sum, by Kadane's algorithm. */
function findBestInterval(scores) {
    let best = { start: 0, end: 0, sum: 0 };
    let start = 0;
    let sum = 0;
    for (let index = 0; index < scores.length; index++) {
        sum += scores[index];
        if (sum <= 0) {
            start = index + 1;
            sum = 0;
        } else if (sum > best.sum) {
            best = { start, end: index + 1, sum };
        }
    }
    return best;
}

async function findCoarseRows({ columnCount, rowCount }, getScore, scheduler) {
    const columns = listIndices(0, columnCount, COARSE_SAMPLE_COUNT);
    const rows = listIndices(0, rowCount, COARSE_SAMPLE_COUNT);
    const rowScores = [];
    let best = { start: 0, end: 0, sum: 0 };
    await scheduler.runSteps(rows.length, (lastIndex) => {
        rowScores.push(columns.map((column) => getScore(column, rows[lastIndex])));
        const columnSums = new Float32Array(columns.length);
        for (let firstIndex = lastIndex; firstIndex >= 0; firstIndex--) {
            rowScores[firstIndex].forEach((score, index) => {
                columnSums[index] += score;
            });
            const { sum } = findBestInterval(columnSums);
            if (sum > best.sum) {
                best = { start: rows[firstIndex], end: rows[lastIndex] + 1, sum };
            }
        }
    });
    return best;
}

async function findBestLines({ lineCount, crossInterval, getScore }, scheduler) {
    const positions = listIndices(
        crossInterval.start,
        crossInterval.end,
        Math.ceil(TOTAL_LINE_SAMPLE_COUNT / lineCount),
    );
    const lineScores = [];
    await scheduler.runSteps(lineCount, (line) => {
        lineScores.push(positions.reduce((sum, position) => sum + getScore(line, position), 0));
    });
    return findBestInterval(lineScores);
}

/** Returns the `{ left, top, right, bottom, score }` of the cells with the highest total `getScore(column, row)`. */
export async function findBestRectangle(lattice, getScore, scheduler) {
    const coarseRows = await findCoarseRows(lattice, getScore, scheduler.createStage(0, 0.3));
    const columns = await findBestLines(
        { lineCount: lattice.columnCount, crossInterval: coarseRows, getScore },
        scheduler.createStage(0.3, 0.7),
    );
    const rows = await findBestLines(
        { lineCount: lattice.rowCount, crossInterval: columns, getScore: (row, column) => getScore(column, row) },
        scheduler.createStage(0.7, 1),
    );
    return { left: columns.start, top: rows.start, right: columns.end, bottom: rows.end, score: rows.sum };
}
