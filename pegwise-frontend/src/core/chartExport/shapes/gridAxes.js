/** A guide line follows every cell whose number is a multiple of this. */
export const GUIDE_INTERVAL = 5;

function createAxis({ start, length, boardSize, isWholePattern }) {
    // Edges and numbers that repeat more often than the guide lines would make a grid of several boards unreadable.
    const hasDistinctBoards = boardSize >= GUIDE_INTERVAL || length <= boardSize;
    const numberingPeriod = hasDistinctBoards ? boardSize : Infinity;
    const offsets = Array.from({ length }, (_, offset) => offset);
    return {
        numbers: offsets.map((offset) => 1 + (isWholePattern ? offset : (start + offset) % numberingPeriod)),
        boardEdges: offsets.filter((offset) => hasDistinctBoards && offset > 0 && (start + offset) % boardSize === 0),
    };
}

/**
 * Returns `{ columns, rows }` for a region of the peg grid. Each has the ruler `numbers` of its cells, and `boardEdges`,
 * the offsets at which another board starts. Numbers count from 1 within each board, unless `isWholePattern`.
 */
export function createGridAxes({ boardW, boardH }, { x, y, width, height }, { isWholePattern = false } = {}) {
    return {
        columns: createAxis({ start: x, length: width, boardSize: boardW, isWholePattern }),
        rows: createAxis({ start: y, length: height, boardSize: boardH, isWholePattern }),
    };
}
