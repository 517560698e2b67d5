import { getMatchingFraction, listIndices } from '../statistics.js';
import { CELL_KINDS } from './createCellClassifier.js';

const SAMPLES_PER_SIDE = 40;

// The marks of a grid stop abruptly, where the beads of a figure thin out. This is the smallest drop in the fraction of
// marked cells from the outermost cells of a grid to those around it.
const MIN_BORDER_DROP = 0.45;

// A border with blank cells and few grid lines is that of a nearly rectangular figure of round beads.
const MIN_FIGURE_BLANK_FRACTION = 0.08;
const MAX_FIGURE_ENCLOSED_FRACTION = 0.2;

/** Returns a sample of the kinds of the cells that lie `distance` cells outside the outermost cells of `extent`. */
function listBorderKinds(getCellKind, extent, distance) {
    const [left, top] = [extent.left - distance, extent.top - distance];
    const [right, bottom] = [extent.right + distance, extent.bottom + distance];
    return [
        ...listIndices(left, right, SAMPLES_PER_SIDE).flatMap((x) => [getCellKind(x, top), getCellKind(x, bottom - 1)]),
        ...listIndices(top, bottom, SAMPLES_PER_SIDE).flatMap((y) => [getCellKind(left, y), getCellKind(right - 1, y)]),
    ];
}

/** Returns whether lines, pegs or beads fill `extent` to its border, so that it is a grid and not part of a figure. */
export function isMarkedGrid(getCellKind, extent) {
    const { enclosed, repeated, blank } = CELL_KINDS;
    const [inner, border, outer] = [-1, 0, 1].map((distance) => listBorderKinds(getCellKind, extent, distance));
    const getFraction = (cellKinds, ...kinds) => getMatchingFraction(cellKinds, (kind) => kinds.includes(kind));
    const isFigure =
        getFraction(border, blank) > MIN_FIGURE_BLANK_FRACTION &&
        getFraction(inner, enclosed) < MAX_FIGURE_ENCLOSED_FRACTION;
    const borderDrop = getFraction(border, enclosed, repeated) - getFraction(outer, enclosed, repeated);
    return !isFigure && borderDrop >= MIN_BORDER_DROP;
}
