import { getSum } from '../math/getSum.js';
import { EMPTY_CELL } from '../project/cellValue.js';

/*
 * A cell change is five parallel typed arrays: `{ indices, fromCells, toCells, fromMarks, toMarks }`.
 * It lists each changed cell once, and no unchanged cell.
 */

function allocateCellChange(capacity) {
    return {
        indices: new Uint32Array(capacity),
        fromCells: new Uint16Array(capacity),
        toCells: new Uint16Array(capacity),
        fromMarks: new Uint8Array(capacity),
        toMarks: new Uint8Array(capacity),
    };
}

function truncateCellChange(change, length) {
    if (length === change.indices.length) {
        return change;
    }
    return Object.fromEntries(Object.entries(change).map(([name, values]) => [name, values.slice(0, length)]));
}

/**
 * Writes `cellValues` (one value for all, or one per index) at `cellIndices`, clears the mark of each cell whose value
 * changes, and returns the change. With one value per index, `cellIndices` must not repeat an index.
 */
export function writeCells({ cells, progress }, cellIndices, cellValues) {
    const indexCount = cellIndices.length;
    const change = allocateCellChange(indexCount);
    const { indices, fromCells, toCells, fromMarks } = change;
    const isUniform = typeof cellValues === 'number';
    let changeCount = 0;
    for (let offset = 0; offset < indexCount; offset++) {
        const cellIndex = cellIndices[offset];
        const fromCell = cells[cellIndex];
        const toCell = isUniform ? cellValues : cellValues[offset];
        if (fromCell !== toCell) {
            indices[changeCount] = cellIndex;
            fromCells[changeCount] = fromCell;
            toCells[changeCount] = toCell;
            cells[cellIndex] = toCell;
            if (progress[cellIndex] === 1) {
                fromMarks[changeCount] = 1;
                progress[cellIndex] = 0;
            }
            changeCount++;
        }
    }
    return truncateCellChange(change, changeCount);
}

/** Marks or unmarks the beads at `cellIndices` and returns the change. Empty cells are skipped. */
export function writeMarks({ cells, progress }, cellIndices, isMarked) {
    const indexCount = cellIndices.length;
    const change = allocateCellChange(indexCount);
    const { indices, fromCells } = change;
    const toMark = isMarked ? 1 : 0;
    let changeCount = 0;
    for (let offset = 0; offset < indexCount; offset++) {
        const cellIndex = cellIndices[offset];
        if (progress[cellIndex] !== toMark && cells[cellIndex] !== EMPTY_CELL) {
            indices[changeCount] = cellIndex;
            fromCells[changeCount] = cells[cellIndex];
            progress[cellIndex] = toMark;
            changeCount++;
        }
    }
    change.toCells.set(fromCells);
    change.fromMarks.fill(1 - toMark);
    change.toMarks.fill(toMark);
    return truncateCellChange(change, changeCount);
}

export function applyCellChange({ cells, progress }, { indices, toCells, toMarks }) {
    const indexCount = indices.length;
    for (let offset = 0; offset < indexCount; offset++) {
        const cellIndex = indices[offset];
        cells[cellIndex] = toCells[offset];
        progress[cellIndex] = toMarks[offset];
    }
}

export function invertCellChange({ indices, fromCells, toCells, fromMarks, toMarks }) {
    return { indices, fromCells: toCells, toCells: fromCells, fromMarks: toMarks, toMarks: fromMarks };
}

export function getCellChangeByteCount(change) {
    return getSum(Object.values(change).map(({ byteLength }) => byteLength));
}
