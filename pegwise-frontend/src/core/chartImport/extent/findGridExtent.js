import { GRID_SIZE_RANGE } from '../../project/limits.js';
import { invertHomography, projectRectangle } from '../homography.js';
import { getMatchingFraction, listIndices } from '../statistics.js';
import { createCellClassifier } from './createCellClassifier.js';
import { findBestRectangle } from './findBestRectangle.js';
import { trimRulers } from './trimRulers.js';

// Each table scores the cell kinds for one type of chart. The extent is the rectangle with the highest total.

// Every cell shows lines, a checkerboard, a round bead or a peg. A row or column joins when 40% of its cells do.
const MARKED_SCORES = {
    enclosed: 1,
    repeated: 1,
    corner: 0.2,
    dark: -0.01,
    partial: -0.6,
    blank: -0.6,
    unaligned: -0.6,
    outsideImage: -1,
};

// Empty cells are blank, so the grid is the box around the beads, and blank cells cost next to nothing.
const UNMARKED_SCORES = { ...MARKED_SCORES, corner: 1, partial: -0.01, blank: -0.01 };

// The marks of a grid stop abruptly at its border, where the beads of a figure thin out. This is the smallest drop in
// the fraction of marked cells from the outermost cells of a grid to those around it.
const MIN_BORDER_DROP = 0.45;

// A marked grid holds at least this share of the evidence. A smaller rectangle is a detail of an unmarked figure.
const MIN_MARKED_SCORE_RATIO = 0.4;

const MIN_GRID_SIZE = 3;

// The image is a whole number of cells if each of its sides is this near to a cell boundary, in cells.
const MAX_IMAGE_BORDER_ERROR = 0.1;

function listBorderKinds(getCellKind, { left, top, right, bottom }) {
    return [
        ...listIndices(left, right).flatMap((column) => [getCellKind(column, top), getCellKind(column, bottom - 1)]),
        ...listIndices(top, bottom).flatMap((row) => [getCellKind(left, row), getCellKind(right - 1, row)]),
    ];
}

function hasAbruptBorder(getCellKind, extent) {
    const { left, top, right, bottom } = extent;
    const surrounding = { left: left - 1, top: top - 1, right: right + 1, bottom: bottom + 1 };
    const getMarkedFraction = (rectangle) =>
        getMatchingFraction(listBorderKinds(getCellKind, rectangle), (kind) => MARKED_SCORES[kind] > 0);
    return getMarkedFraction(extent) - getMarkedFraction(surrounding) >= MIN_BORDER_DROP;
}

/** Returns the extent of the whole image if its sides are cell boundaries, and otherwise `null`. */
function findWholeImageExtent({ width, height }, { homography }) {
    const corners = projectRectangle(invertHomography(homography), { left: 0, top: 0, right: width, bottom: height });
    const isOnBoundary = (position) => Math.abs(position - Math.round(position)) < MAX_IMAGE_BORDER_ERROR;
    if (!corners.every(({ x, y }) => isOnBoundary(x) && isOnBoundary(y))) {
        return null;
    }
    const [topLeft, , bottomRight] = corners.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
    return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

function hasValidSize({ left, top, right, bottom }) {
    return [right - left, bottom - top].every((size) => size >= MIN_GRID_SIZE && size <= GRID_SIZE_RANGE.max);
}

/**
 * Returns the `{ left, top, right, bottom }` of the cells of `lattice` that form the chart, without its rulers, title
 * and legend, or `null` when no such cells exist.
 */
export async function findGridExtent(image, lattice, scheduler) {
    const getCellKind = createCellClassifier(image, lattice);
    const findRectangle = (scores, stage) =>
        findBestRectangle(lattice, (column, row) => scores[getCellKind(column, row)], stage);

    const marked = await findRectangle(MARKED_SCORES, scheduler.createStage(0, 0.75));
    const unmarked = await findRectangle(UNMARKED_SCORES, scheduler.createStage(0.75, 0.9));
    const isMarked = marked.score >= MIN_MARKED_SCORE_RATIO * unmarked.score && hasAbruptBorder(getCellKind, marked);
    const untrimmedExtent = isMarked ? marked : (findWholeImageExtent(image, lattice) ?? unmarked);
    const extent = await trimRulers(image, lattice, untrimmedExtent, scheduler.createStage(0.9, 1));
    return hasValidSize(extent) ? extent : null;
}
