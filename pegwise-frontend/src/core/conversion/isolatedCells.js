import { EMPTY_CELL } from '../project/cellValue.js';

/** Returns whether a cell has a bead whose color none of its four neighbors has. */
export function isIsolatedCell({ widthCells, cells }, cellIndex) {
    const cellValue = cells[cellIndex];
    return (
        cellValue !== EMPTY_CELL &&
        cells[cellIndex - widthCells] !== cellValue &&
        cells[cellIndex + widthCells] !== cellValue &&
        (cells[cellIndex - 1] !== cellValue || cellIndex % widthCells === 0) &&
        (cells[cellIndex + 1] !== cellValue || cellIndex % widthCells === widthCells - 1)
    );
}

/** Returns the indices of the isolated cells, as one array for each row. */
export async function findIsolatedCells(pattern, scheduler) {
    const { widthCells, heightCells } = pattern;
    const indicesByRow = [];
    await scheduler.runSteps(heightCells, (y) => {
        const cellIndices = [];
        const endIndex = (y + 1) * widthCells;
        for (let cellIndex = y * widthCells; cellIndex < endIndex; cellIndex++) {
            if (isIsolatedCell(pattern, cellIndex)) {
                cellIndices.push(cellIndex);
            }
        }
        indicesByRow.push(cellIndices);
    });
    return indicesByRow;
}
