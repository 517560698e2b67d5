import { getNeighborIndices } from '../getNeighborIndices.js';
import { mapColorGrid, NO_COLOR } from '../sampling/colorGrid.js';

const MAX_REMOVED_CELL_COUNT = 4;
// On a small grid, a few cells can be the whole subject.
const MAX_REMOVED_FRACTION = 0.004;

/** Returns whether at most `maxCellCount` colored cells are connected to the one at `startIndex`, itself included. */
function isInSmallComponent(colorGrid, startIndex, maxCellCount) {
    const cellIndices = [startIndex];
    for (let queueIndex = 0; queueIndex < cellIndices.length && cellIndices.length <= maxCellCount; queueIndex++) {
        getNeighborIndices(colorGrid, cellIndices[queueIndex]).forEach((neighborIndex) => {
            if (colorGrid.colors[neighborIndex] !== NO_COLOR && !cellIndices.includes(neighborIndex)) {
                cellIndices.push(neighborIndex);
            }
        });
    }
    return cellIndices.length <= maxCellCount;
}

/** Empties the detached cells that remain where a masked subject is thinner than a cell, as whiskers are. */
export function removeSmallComponents(colorGrid, scheduler) {
    const maxCellCount = Math.min(MAX_REMOVED_CELL_COUNT, MAX_REMOVED_FRACTION * colorGrid.colors.length);
    const getColor = (color, cellIndex) => (isInSmallComponent(colorGrid, cellIndex, maxCellCount) ? NO_COLOR : color);
    return mapColorGrid(colorGrid, getColor, scheduler);
}
