import { getMatchingFraction, listIndices } from '../statistics.js';

const SAMPLE_ROW_COUNT = 40;

// The fractions of the rows that show a line which is absent, and one which is present.
const MAX_ABSENT_FRACTION = 0.15;
const MIN_PRESENT_FRACTION = 0.75;

/**
 * Returns `extent` without the boxes of a ruler that are wider than a cell, as row numbers often need. The row lines
 * cross such a box, but no column line divides it.
 */
export function trimWideColumns({ hasLeftEdge, hasTopEdge, isInsideImage }, extent) {
    const rows = listIndices(extent.top, extent.bottom, SAMPLE_ROW_COUNT);
    const getFraction = (hasEdge, column) => getMatchingFraction(rows, (row) => hasEdge(column, row));

    function trimSide(border, inwardStep) {
        const isInsideBox = (line) =>
            isInsideImage(line - inwardStep / 2, rows[0]) &&
            getFraction(hasLeftEdge, line) < MAX_ABSENT_FRACTION &&
            getFraction(hasLeftEdge, line + inwardStep) > MIN_PRESENT_FRACTION &&
            getFraction(hasTopEdge, line - 0.5) > MIN_PRESENT_FRACTION;
        const missingLine = [border, border + inwardStep].find(isInsideBox);
        return missingLine === undefined ? border : missingLine + inwardStep;
    }

    return { ...extent, left: trimSide(extent.left, 1), right: trimSide(extent.right, -1) };
}
