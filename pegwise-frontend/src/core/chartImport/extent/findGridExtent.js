import { GRID_SIZE_RANGE } from '../../project/limits.js';
import { addBlankMargins } from './addBlankMargins.js';
import { createCellClassifier } from './createCellClassifier.js';
import { createEdgeTests } from './createEdgeTests.js';
import { findBestRectangle } from './findBestRectangle.js';
import { isMarkedGrid } from './isMarkedGrid.js';
import { trimRulers } from './trimRulers.js';
import { trimWideColumns } from './trimWideColumns.js';

// Each table scores the cell kinds for one type of chart. The extent is the rectangle with the highest total.

// Every cell shows lines, a checkerboard, a round bead or a peg. A row or column joins when about 40% of its cells do.
const MARKED_SCORES = {
    enclosed: 1,
    repeated: 1,
    corner: 0.2,
    dark: -0.01,
    partial: -0.6,
    striped: -0.6,
    blank: -0.6,
    unaligned: -0.6,
    outsideImage: -1,
};

// Empty cells are blank, so the grid is the box around the beads, and blank cells cost next to nothing.
const UNMARKED_SCORES = { ...MARKED_SCORES, corner: 1, partial: -0.01, blank: -0.01 };

// A marked grid holds at least this share of the evidence. A smaller rectangle is a detail of an unmarked figure.
const MIN_MARKED_SCORE_RATIO = 0.4;

const MIN_GRID_SIZE = 3;

function hasValidSize({ left, top, right, bottom }) {
    return [right - left, bottom - top].every((size) => size >= MIN_GRID_SIZE && size <= GRID_SIZE_RANGE.max);
}

/**
 * Returns the `{ left, top, right, bottom }` of the cells of `lattice` that form the chart, without its rulers, title
 * and legend, or `null` when no such cells exist.
 */
export async function findGridExtent(image, lattice, scheduler) {
    const edgeTests = await createEdgeTests(image, lattice, scheduler.createStage(0, 0.1));
    const getCellKind = createCellClassifier(image, lattice, edgeTests);
    const findRectangle = (scores, stage) =>
        findBestRectangle(lattice, (column, row) => scores[getCellKind(column, row)], stage);

    const marked = await findRectangle(MARKED_SCORES, scheduler.createStage(0.1, 0.75));
    const unmarked = await findRectangle(UNMARKED_SCORES, scheduler.createStage(0.75, 0.9));
    const isMarked = marked.score >= MIN_MARKED_SCORE_RATIO * unmarked.score && isMarkedGrid(getCellKind, marked);
    const rectangle = isMarked
        ? trimWideColumns(edgeTests, marked)
        : addBlankMargins(image, { lattice, getCellKind }, unmarked);
    const extent = await trimRulers(image, { lattice, getCellKind }, rectangle, scheduler.createStage(0.9, 1));
    return hasValidSize(extent) ? extent : null;
}
