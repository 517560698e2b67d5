import { EMPTY_CELL } from '../core/project/cellValue.js';
import { locateAreaCells } from './appearance.js';
import { createStateReader, STATE_ALPHAS } from './cellTexels.js';

/** Calls `visitCell(cellValue, column, row)` for each bead of `area` that is not marked, faded or flagged. */
export function forEachLabeledCell(pattern, { area, appearance }, visitCell) {
    const { cells, widthCells } = pattern;
    const { x, y, width, height, firstCellIndex, columnStride } = locateAreaCells(pattern, area, appearance);
    const getStateAlpha = createStateReader(pattern, appearance);

    for (let rowOffset = 0; rowOffset < height; rowOffset++) {
        for (let columnOffset = 0; columnOffset < width; columnOffset++) {
            const cellIndex = firstCellIndex + rowOffset * widthCells + columnOffset * columnStride;
            const cellValue = cells[cellIndex];
            if (cellValue !== EMPTY_CELL && (!getStateAlpha || getStateAlpha(cellIndex) === STATE_ALPHAS.normal)) {
                visitCell(cellValue, x + columnOffset, y + rowOffset);
            }
        }
    }
}
