import { getBoard } from './boardLayout.js';
import { extractBoardPattern } from './boardPattern.js';
import { getBoardProgress, isFinished } from './boardProgress.js';
import { findNextColumnIndex } from './boardRows.js';
import { getBoardLegend, getCurrentBoardIndex, getOpeningPosition } from './buildPosition.js';

/**
 * Returns the current board with its counts and its selection. `position` is the stored one, corrected where an edit
 * has since removed its board, color or row. `guidedCell` is the `{ x, y }` in `boardPattern` of the next bead to place,
 * or `null` without a row guide. The cost depends on the board size and not on the pattern size.
 */
export function getBoardState(project, buildProgress) {
    const board = getBoard(project, getCurrentBoardIndex(project, buildProgress));
    const boardPattern = extractBoardPattern(project, board);
    const boardProgress = getBoardProgress(buildProgress, board.boardIndex);
    const legend = getBoardLegend(boardPattern);
    const position = getOpeningPosition(project, board.boardIndex);
    const isolatedEntry = legend.find(({ color }) => color.code === position.colorCode) ?? null;
    const isolatedCellValue = isolatedEntry?.cellValue ?? null;
    const rowIndex = position.rowIndex === null ? null : Math.min(position.rowIndex, board.height - 1);
    const hasRowGuide = rowIndex !== null && !isFinished(boardProgress);
    return {
        board,
        boardPattern,
        boardProgress,
        legend,
        isolatedEntry,
        isolatedCellValue,
        position: { boardIndex: board.boardIndex, colorCode: isolatedEntry?.color.code ?? null, rowIndex },
        guidedCell: hasRowGuide
            ? { x: findNextColumnIndex(boardPattern, rowIndex, isolatedCellValue), y: rowIndex }
            : null,
    };
}
