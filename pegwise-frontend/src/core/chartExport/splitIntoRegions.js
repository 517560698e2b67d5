import { getPatternBounds } from '../project/getPatternBounds.js';
import { getBoardNumberRanges, getBoardRegion, hasBeadInRegion } from './pegGrid.js';

// Boards of at most this many pegs on each side always share a region.
const MAX_SMALL_BOARD_SIZE = 10;

// The whole boards that fit this length cover at least 20 cells, so a 600 × 600 pattern has at most 900 shared regions.
const MAX_SHARED_LENGTH = 38;

/** Returns `{ start, length }` for each run of `step` cells in `span`. The last one may be shorter. */
function splitSpan({ start, length }, step) {
    return Array.from({ length: Math.ceil(length / step) }, (_, spanIndex) => ({
        start: start + spanIndex * step,
        length: Math.min(step, length - spanIndex * step),
    }));
}

/** Splits `span` into groups of whole boards, and each group that is longer than `maxLength` into equal tiles. */
function splitAxis(span, { boardSize, maxLength, isShared }) {
    const sharedBoardCount = Math.max(1, Math.floor(Math.min(maxLength, MAX_SHARED_LENGTH) / boardSize));
    return splitSpan(span, boardSize * (isShared ? sharedBoardCount : 1)).flatMap((group) => {
        const tileCount = Math.ceil(group.length / maxLength);
        return splitSpan(group, Math.ceil(group.length / tileCount));
    });
}

function getFirstBoardNumber(project, region) {
    return getBoardNumberRanges(project, { ...region, height: 1 })[0].firstNumber;
}

/**
 * Splits `pegGrid`, or only the board at `boardIndex`, into the non-empty regions that each get a page or an image,
 * in board order. A region is one board, a tile of a board that exceeds `maxWidth` or `maxHeight` cells, or a block
 * of boards when they are small or too many. Returns `null` when even blocks would exceed `maxRegionCount`.
 */
export function splitIntoRegions(project, pegGrid, { boardIndex, maxWidth, maxHeight, maxRegionCount }) {
    const { boardW, boardH } = project;
    const { x, y, width, height } =
        boardIndex === null ? getPatternBounds(pegGrid) : getBoardRegion(project, boardIndex);

    function splitBounds(isShared) {
        const columns = splitAxis({ start: x, length: width }, { boardSize: boardW, maxLength: maxWidth, isShared });
        const rows = splitAxis({ start: y, length: height }, { boardSize: boardH, maxLength: maxHeight, isShared });
        if (columns.length * rows.length > maxRegionCount) {
            return null;
        }
        return rows
            .flatMap((row) =>
                columns.map((column) => ({ x: column.start, y: row.start, width: column.length, height: row.length })),
            )
            .filter((region) => hasBeadInRegion(pegGrid, region))
            .sort(
                (a, b) => getFirstBoardNumber(project, a) - getFirstBoardNumber(project, b) || a.y - b.y || a.x - b.x,
            );
    }

    const hasSmallBoards = Math.max(boardW, boardH) <= MAX_SMALL_BOARD_SIZE;
    return splitBounds(hasSmallBoards) ?? splitBounds(true);
}
