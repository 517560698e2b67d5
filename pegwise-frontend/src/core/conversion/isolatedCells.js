import { EMPTY_CELL } from '../project/cellValue.js';

/** Returns whether a cell has a bead whose color none of its four neighbors has. */
export function isIsolatedCell({ widthCells, cells }, cellIndex) {
    const cellValue = cells[cellIndex];
    const x = cellIndex % widthCells;
    return (
        cellValue !== EMPTY_CELL &&
        (x === 0 || cells[cellIndex - 1] !== cellValue) &&
        (x === widthCells - 1 || cells[cellIndex + 1] !== cellValue) &&
        cells[cellIndex - widthCells] !== cellValue &&
        cells[cellIndex + widthCells] !== cellValue
    );
}

export async function countIsolatedCells(pattern, scheduler) {
    const { widthCells, heightCells } = pattern;
    let isolatedCount = 0;
    await scheduler.runSteps(heightCells, (y) => {
        for (let x = 0; x < widthCells; x++) {
            if (isIsolatedCell(pattern, y * widthCells + x)) {
                isolatedCount++;
            }
        }
    });
    return isolatedCount;
}
