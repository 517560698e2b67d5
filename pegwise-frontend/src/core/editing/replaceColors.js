import { EMPTY_CELL, findCellValue } from '../project/cellValue.js';

/**
 * Returns the cells that `valueMap` (indexed by cell value) changes, as `{ cellIndices, cellValues }`.
 * With `shouldKeepMarkedCells`, marked cells are left out.
 */
function findReplacedCells({ cells, progress }, valueMap, shouldKeepMarkedCells) {
    const cellCount = cells.length;
    const cellIndices = new Uint32Array(cellCount);
    const cellValues = new Uint16Array(cellCount);
    let replacedCount = 0;
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        const fromCell = cells[cellIndex];
        const toCell = valueMap[fromCell];
        if (fromCell !== toCell && !(shouldKeepMarkedCells && progress[cellIndex] === 1)) {
            cellIndices[replacedCount] = cellIndex;
            cellValues[replacedCount] = toCell;
            replacedCount++;
        }
    }
    return { cellIndices: cellIndices.subarray(0, replacedCount), cellValues: cellValues.subarray(0, replacedCount) };
}

/**
 * Applies every `{ fromColor, toColor }` of `replacements` at once, as one operation. A `toColor` of `null` empties
 * the cells. Returns whether any cell changed.
 */
export function replaceColors(session, replacements, { shouldKeepMarkedCells = false } = {}) {
    const { palette } = session.getProject();
    const valueMap = Uint16Array.from({ length: palette.length + 1 }, (_, cellValue) => cellValue);

    session.beginOperation('edit');
    for (const { fromColor, toColor } of replacements) {
        const fromCell = findCellValue(palette, fromColor.code);
        if (fromCell !== EMPTY_CELL) {
            valueMap[fromCell] = session.resolveCellValue(toColor);
        }
    }
    const { cellIndices, cellValues } = findReplacedCells(session.getProject(), valueMap, shouldKeepMarkedCells);
    session.setCells(cellIndices, cellValues);
    return session.commitOperation();
}
