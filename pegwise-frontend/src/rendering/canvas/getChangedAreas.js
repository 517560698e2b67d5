import { getCellPosition } from '../../core/editing/cellRuns.js';
import { getBoundingArea } from '../../core/editing/shapeRuns.js';
import { getPatternBounds } from '../../core/project/getPatternBounds.js';

// Above each count, finding a smaller area costs more than the redrawing that it saves.
const MAX_SEPARATE_CELL_COUNT = 1024;
const MAX_BOUNDED_CELL_COUNT = 50_000;

function getBoundsOfCells({ widthCells }, cellIndices) {
    let minX = Infinity;
    let maxX = 0;
    let minIndex = Infinity;
    let maxIndex = 0;
    for (let offset = cellIndices.length - 1; offset >= 0; offset--) {
        const cellIndex = cellIndices[offset];
        const x = cellIndex % widthCells;
        minX = x < minX ? x : minX;
        maxX = x > maxX ? x : maxX;
        minIndex = cellIndex < minIndex ? cellIndex : minIndex;
        maxIndex = cellIndex > maxIndex ? cellIndex : maxIndex;
    }
    return getBoundingArea(
        { x: minX, y: Math.floor(minIndex / widthCells) },
        { x: maxX, y: Math.floor(maxIndex / widthCells) },
    );
}

/** Returns rectangles of stored cells that together contain every cell of `cellIndices`. */
export function getChangedAreas(pattern, cellIndices) {
    if (cellIndices.length <= MAX_SEPARATE_CELL_COUNT) {
        return Array.from(cellIndices, (cellIndex) => {
            const cell = getCellPosition(pattern, cellIndex);
            return getBoundingArea(cell, cell);
        });
    }
    const isBounded = cellIndices.length <= MAX_BOUNDED_CELL_COUNT;
    return [isBounded ? getBoundsOfCells(pattern, cellIndices) : getPatternBounds(pattern)];
}
