/* A run is `{ y, left, right }`: consecutive cells of one row, both ends included. It may extend past the pattern. */

export function getCellPosition({ widthCells }, cellIndex) {
    return { x: cellIndex % widthCells, y: Math.floor(cellIndex / widthCells) };
}

export function createCellRun({ x, y }) {
    return { y, left: x, right: x };
}

/** Returns the index of each cell of `runs` that lies in the pattern. Overlapping runs repeat their indices. */
export function getRunIndices({ widthCells, heightCells }, runs) {
    const capacity = runs.reduce((total, { left, right }) => total + Math.min(right - left + 1, widthCells), 0);
    const cellIndices = new Uint32Array(capacity);
    let indexCount = 0;
    for (const { y, left, right } of runs) {
        if (y >= 0 && y < heightCells) {
            const lastIndex = y * widthCells + Math.min(right, widthCells - 1);
            for (let cellIndex = y * widthCells + Math.max(left, 0); cellIndex <= lastIndex; cellIndex++) {
                cellIndices[indexCount++] = cellIndex;
            }
        }
    }
    return cellIndices.subarray(0, indexCount);
}

/** Returns `runs` and their reflections in the pattern's center lines that `symmetry` enables. */
export function reflectRuns({ widthCells, heightCells }, runs, { isLeftRight, isTopBottom }) {
    const reflectColumns = ({ y, left, right }) => ({ y, left: widthCells - 1 - right, right: widthCells - 1 - left });
    const reflectRow = (run) => ({ ...run, y: heightCells - 1 - run.y });
    const rowRuns = isLeftRight ? [...runs, ...runs.map(reflectColumns)] : runs;
    return isTopBottom ? [...rowRuns, ...rowRuns.map(reflectRow)] : rowRuns;
}
