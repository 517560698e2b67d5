import { getPatternBounds } from '../project/getPatternBounds.js';
import { getBoard } from './boardLayout.js';
import { extractBoardPattern } from './boardPattern.js';
import { isSelectedBead } from './boardRows.js';
import { advancePosition, getOpeningPosition, isolateColor } from './buildPosition.js';

/** Returns the indices of the cells in the rectangle `{ x, y, width, height }` whose `progress` equals `mark`. */
function findCellIndices({ widthCells, progress }, { x, y, width, height }, mark) {
    const cellIndices = new Uint32Array(width * height);
    let indexCount = 0;
    for (let rowIndex = y; rowIndex < y + height; rowIndex++) {
        const endIndex = rowIndex * widthCells + x + width;
        for (let cellIndex = endIndex - width; cellIndex < endIndex; cellIndex++) {
            if (progress[cellIndex] === mark) {
                cellIndices[indexCount++] = cellIndex;
            }
        }
    }
    return cellIndices.subarray(0, indexCount);
}

/**
 * Opens a marking operation at `position`, limited to `isolatedCellValue` unless that is `null`. The stroke unmarks
 * when its first cell is a marked bead of the selection, and marks otherwise.
 */
export function beginMarkingStroke(session, { position, isolatedCellValue }) {
    let isUnmarking = null;
    let hasChanged = false;
    session.beginOperation('marking');

    return {
        /** Applies the stroke to `cellIndices`, and returns whether any mark changed. */
        extendStroke(cellIndices) {
            if (cellIndices.length === 0 || !session.hasOpenOperation()) {
                return false;
            }
            const { cells, progress } = session.getProject();
            const isSelected = (cellIndex) => isSelectedBead(cells[cellIndex], isolatedCellValue);
            const isMarked = (cellIndex) => progress[cellIndex] === 1;
            isUnmarking ??= isSelected(cellIndices[0]) && isMarked(cellIndices[0]);
            const changedIndices = cellIndices.filter((index) => isSelected(index) && isMarked(index) === isUnmarking);
            session.setMarks(changedIndices, !isUnmarking);
            hasChanged ||= changedIndices.length > 0;
            return changedIndices.length > 0;
        },

        /** Ends the stroke, and returns whether it changed anything. Undo restores the position with the marks. */
        commitStroke() {
            if (hasChanged && session.hasOpenOperation()) {
                const project = session.getProject();
                const boardPattern = extractBoardPattern(project, getBoard(project, position.boardIndex));
                const nextPosition = isUnmarking ? position : advancePosition(position, boardPattern);
                // The session records a field only when its identity changes.
                session.setFields({ buildPosition: { ...nextPosition } });
            }
            return session.commitOperation();
        },
    };
}

/** Marks the selected beads in `rectangle`, a board or one of its rows, as one operation. */
export function markRectangle(session, rectangle, selection) {
    const stroke = beginMarkingStroke(session, selection);
    stroke.extendStroke(findCellIndices(session.getProject(), rectangle, 0));
    stroke.commitStroke();
}

function beginReset(session, rectangle) {
    session.beginOperation('marking');
    session.setMarks(findCellIndices(session.getProject(), rectangle, 1), false);
}

/** Unmarks every bead of `board` and moves the position to its start, as one operation. */
export function resetBoardProgress(session, board) {
    beginReset(session, board);
    const project = session.getProject();
    const position = getOpeningPosition(project, board.boardIndex);
    session.setFields({ buildPosition: isolateColor(position, extractBoardPattern(project, board), null) });
    session.commitOperation();
}

/** Unmarks every bead and clears the position, as one operation. */
export function resetProjectProgress(session) {
    beginReset(session, getPatternBounds(session.getProject()));
    session.setFields({ buildPosition: null });
    session.commitOperation();
}
