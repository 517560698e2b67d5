/**
 * Returns `findConnectedRuns({ x, y })`, which gives the runs of the cells that have the value of that cell and are
 * connected to it through shared edges. A cell that an earlier call returned is not returned again.
 */
export function createFloodSearch({ widthCells, heightCells, cells }) {
    // For a visited cell, the column after its run. A scan jumps there, so each cell of a run is read only once.
    const runEnds = new Uint16Array(cells.length);

    function visitRun(x, y) {
        const rowStart = y * widthCells;
        const row = cells.subarray(rowStart, rowStart + widthCells);
        const cellValue = row[x];
        let left = x;
        let end = x + 1;
        // Reading past either end of `row` gives undefined, which stops the loop.
        while (row[left - 1] === cellValue) {
            left--;
        }
        while (row[end] === cellValue) {
            end++;
        }
        runEnds.fill(end, rowStart + left, rowStart + end);
        return { y, left, right: end - 1 };
    }

    function visitRow(runs, { y, left, right }, cellValue) {
        const rowStart = y * widthCells;
        let x = left;
        while (y >= 0 && y < heightCells && x <= right) {
            if (runEnds[rowStart + x] === 0 && cells[rowStart + x] === cellValue) {
                runs.push(visitRun(x, y));
            }
            x = runEnds[rowStart + x] || x + 1;
        }
    }

    return function findConnectedRuns(seedCell) {
        const cellValue = cells[seedCell.y * widthCells + seedCell.x];
        const runs = [];
        visitRow(runs, { y: seedCell.y, left: seedCell.x, right: seedCell.x }, cellValue);
        // `runs` is also the queue of the search: the loop reaches the runs that it appends.
        for (const { y, left, right } of runs) {
            visitRow(runs, { y: y - 1, left, right }, cellValue);
            visitRow(runs, { y: y + 1, left, right }, cellValue);
        }
        return runs;
    };
}
