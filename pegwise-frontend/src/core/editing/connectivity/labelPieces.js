import { EMPTY_CELL } from '../../project/cellValue.js';
import { createFloodSearch } from '../createFloodSearch.js';

export const NO_PIECE = -1;

function createOccupancy(cells) {
    const cellCount = cells.length;
    const occupancy = new Uint8Array(cellCount);
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        occupancy[cellIndex] = cells[cellIndex] === EMPTY_CELL ? 0 : 1;
    }
    return occupancy;
}

/**
 * Groups beads into pieces that are connected through shared edges: beads that touch only at a corner do not fuse.
 * Returns `pieces` (`{ firstCell, beadCount }` in reading order) and `pieceIndices` (per cell; `NO_PIECE` if empty).
 */
export async function labelPieces({ widthCells, heightCells, cells }, scheduler) {
    const findConnectedRuns = createFloodSearch({ widthCells, heightCells, cells: createOccupancy(cells) });
    const pieceIndices = new Int32Array(cells.length).fill(NO_PIECE);
    const pieces = [];

    function addPiece(firstCell) {
        let beadCount = 0;
        for (const { y, left, right } of findConnectedRuns(firstCell)) {
            pieceIndices.fill(pieces.length, y * widthCells + left, y * widthCells + right + 1);
            beadCount += right - left + 1;
        }
        pieces.push({ firstCell, beadCount });
    }

    await scheduler.runSteps(heightCells, (y) => {
        for (let x = 0; x < widthCells; x++) {
            const cellIndex = y * widthCells + x;
            if (cells[cellIndex] !== EMPTY_CELL && pieceIndices[cellIndex] === NO_PIECE) {
                addPiece({ x, y });
            }
        }
    });
    return { pieces, pieceIndices };
}
