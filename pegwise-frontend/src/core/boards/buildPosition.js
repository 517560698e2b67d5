import { countBeads } from '../inventory/countBeads.js';
import { getBoard } from './boardLayout.js';
import { extractBoardPattern } from './boardPattern.js';
import { findUnfinishedBoardIndex, isFinished } from './boardProgress.js';
import { findSelectedRows } from './boardRows.js';

/*
 * A build position is `{ boardIndex, colorCode, rowIndex }`. `colorCode` is `null` while no color is isolated, and
 * `rowIndex` is `null` while the row guide is off.
 */

// Replaces a `buildPosition` of `null`, so that a build starts with the row guide on.
const INITIAL_POSITION = { boardIndex: null, colorCode: null, rowIndex: 0 };

/** Returns the colors of a board with their counts, most used first. Marking does not change the order. */
export function getBoardLegend(boardPattern) {
    return countBeads(boardPattern).sort((a, b) => b.beadCount - a.beadCount || a.cellValue - b.cellValue);
}

/** Returns the stored board when it still has beads, or else the first unfinished board, or else the first with beads. */
export function getCurrentBoardIndex({ buildPosition }, buildProgress) {
    const { beadCounts } = buildProgress;
    if (beadCounts[buildPosition?.boardIndex] > 0) {
        return buildPosition.boardIndex;
    }
    return findUnfinishedBoardIndex(buildProgress, 0) ?? Math.max(0, beadCounts.findIndex(Boolean));
}

/** Returns the first unfinished row from `startIndex`, wrapping around, or else a finished row that has beads. */
export function findNextRowIndex(boardPattern, isolatedCellValue, startIndex) {
    const { rowIndices, unfinishedRowIndices } = findSelectedRows(boardPattern, isolatedCellValue);
    const candidates = unfinishedRowIndices.length > 0 ? unfinishedRowIndices : rowIndices;
    return candidates.find((rowIndex) => rowIndex >= startIndex) ?? candidates[0] ?? 0;
}

/** Returns `position` with the color of `legendEntry` isolated (`null`: none), and the row guide on its first row. */
export function isolateColor(position, boardPattern, legendEntry) {
    return {
        boardIndex: position.boardIndex,
        colorCode: legendEntry?.color.code ?? null,
        rowIndex: position.rowIndex === null ? null : findNextRowIndex(boardPattern, legendEntry?.cellValue ?? null, 0),
    };
}

/** Returns `position` moved past a finished color, or else past a finished row. */
export function advancePosition(position, boardPattern) {
    const legend = getBoardLegend(boardPattern);
    const entryIndex = legend.findIndex(({ color }) => color.code === position.colorCode);
    const isolatedEntry = legend[entryIndex];
    if (isolatedEntry && isFinished(isolatedEntry)) {
        const nextEntry = [...legend.slice(entryIndex), ...legend].find((entry) => !isFinished(entry));
        return isolateColor(position, boardPattern, nextEntry ?? null);
    }
    if (position.rowIndex === null) {
        return position;
    }
    const rowIndex = findNextRowIndex(boardPattern, isolatedEntry?.cellValue ?? null, position.rowIndex);
    return { ...position, rowIndex };
}

/** Returns the position at which a board opens. The row guide carries over, and so does a color that is left there. */
export function getOpeningPosition(project, boardIndex) {
    const position = project.buildPosition ?? INITIAL_POSITION;
    if (position.boardIndex === boardIndex) {
        return position;
    }
    const boardPattern = extractBoardPattern(project, getBoard(project, boardIndex));
    const legendEntry = getBoardLegend(boardPattern).find(
        (entry) => entry.color.code === position.colorCode && !isFinished(entry),
    );
    return isolateColor({ ...position, boardIndex }, boardPattern, legendEntry ?? null);
}

export function selectBoard(session, boardIndex) {
    session.updateProject({ buildPosition: getOpeningPosition(session.getProject(), boardIndex) });
}

/** Stores `fields`, which include `boardW` and `boardH`. A new size renumbers the boards, so it clears the position. */
export function updateBoardSettings(session, fields) {
    const { boardW, boardH, buildPosition } = session.getProject();
    const isResized = fields.boardW !== boardW || fields.boardH !== boardH;
    session.updateProject({ ...fields, buildPosition: isResized ? null : buildPosition });
}
