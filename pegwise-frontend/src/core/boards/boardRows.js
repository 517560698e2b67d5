import { EMPTY_CELL } from '../project/cellValue.js';

// `isolatedCellValue` selects the beads of one color, and `null` selects every bead.

export function isSelectedBead(cellValue, isolatedCellValue) {
    return isolatedCellValue === null ? cellValue !== EMPTY_CELL : cellValue === isolatedCellValue;
}

/**
 * Returns one row from left to right as runs of `{ startX, length, cellValue, isMarked }`. A run of pegs to skip has
 * the value `EMPTY_CELL`. The pegs after the last selected bead are left out.
 */
export function getRowRuns({ widthCells, cells, progress }, rowIndex, isolatedCellValue) {
    const runs = [];
    let run = null;
    for (let x = 0, pegIndex = rowIndex * widthCells; x < widthCells; x++, pegIndex++) {
        const cellValue = isSelectedBead(cells[pegIndex], isolatedCellValue) ? cells[pegIndex] : EMPTY_CELL;
        if (run?.cellValue !== cellValue) {
            run = { startX: x, length: 0, cellValue, isMarked: cellValue !== EMPTY_CELL };
            runs.push(run);
        }
        run.length++;
        run.isMarked &&= progress[pegIndex] === 1;
    }
    return run.cellValue === EMPTY_CELL ? runs.slice(0, -1) : runs;
}

/** Returns the column of the first unmarked selected bead of a row, or else of its first selected bead, or else 0. */
export function findNextColumnIndex({ widthCells, cells, progress }, rowIndex, isolatedCellValue) {
    const rowOffset = rowIndex * widthCells;
    const beadColumns = [...Array(widthCells).keys()].filter((x) =>
        isSelectedBead(cells[rowOffset + x], isolatedCellValue),
    );
    return beadColumns.find((x) => progress[rowOffset + x] === 0) ?? beadColumns[0] ?? 0;
}

/** Returns the indices of the rows that hold a selected bead, and of those where one is still unmarked. */
export function findSelectedRows({ widthCells, heightCells, cells, progress }, isolatedCellValue) {
    const rowIndices = [];
    const unfinishedRowIndices = [];
    for (let rowIndex = 0; rowIndex < heightCells; rowIndex++) {
        const endIndex = (rowIndex + 1) * widthCells;
        let hasBead = false;
        let hasUnmarkedBead = false;
        for (let pegIndex = rowIndex * widthCells; pegIndex < endIndex && !hasUnmarkedBead; pegIndex++) {
            if (isSelectedBead(cells[pegIndex], isolatedCellValue)) {
                hasBead = true;
                hasUnmarkedBead = progress[pegIndex] === 0;
            }
        }
        if (hasBead) {
            rowIndices.push(rowIndex);
        }
        if (hasUnmarkedBead) {
            unfinishedRowIndices.push(rowIndex);
        }
    }
    return { rowIndices, unfinishedRowIndices };
}
