import { getBoard } from './boardLayout.js';
import { extractBoardPattern } from './boardPattern.js';
import { getBoardProgress } from './boardProgress.js';
import { getBoardLegend, getCurrentBoardIndex } from './buildPosition.js';

/**
 * Returns the current board with its counts and its selection. `position` is the stored one, corrected where an edit
 * has since removed its board, color or row. The cost depends on the board size and not on the pattern size.
 */
export function getBoardState(project, buildProgress) {
    const board = getBoard(project, getCurrentBoardIndex(project, buildProgress));
    const boardPattern = extractBoardPattern(project, board);
    const legend = getBoardLegend(boardPattern);
    const { colorCode = null, rowIndex = null } = project.buildPosition ?? {};
    const isolatedEntry = legend.find(({ color }) => color.code === colorCode) ?? null;
    return {
        board,
        boardPattern,
        boardProgress: getBoardProgress(buildProgress, board.boardIndex),
        legend,
        isolatedEntry,
        isolatedCellValue: isolatedEntry?.cellValue ?? null,
        position: {
            boardIndex: board.boardIndex,
            colorCode: isolatedEntry ? colorCode : null,
            rowIndex: rowIndex === null ? null : Math.min(rowIndex, board.height - 1),
        },
    };
}
