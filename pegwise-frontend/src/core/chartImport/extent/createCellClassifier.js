import { createLumaSampler } from '../pixelSamplers.js';
import { isFlatPatch, isRoundFigure, isSameFigure, isStripedPatch, samplePatch } from './cellPatch.js';
import { memoizeByCell } from './memoizeByCell.js';

export const CELL_KINDS = {
    // Straight edges on three or four sides: grid lines or a checkerboard.
    enclosed: 'enclosed',
    // Straight edges on two adjacent sides: the corner of a colored area.
    corner: 'corner',
    // A round figure, or one that a neighbor in its row and one in its column share: a bead, a peg or a code.
    repeated: 'repeated',
    // A figure with an edge or a repetition in one direction only.
    partial: 'partial',
    // A line through the interior and no edge on any side: a frame, or the table of a legend.
    striped: 'striped',
    // Too dark to show dark grid lines.
    dark: 'dark',
    blank: 'blank',
    // Text or texture that does not follow the lattice.
    unaligned: 'unaligned',
    outsideImage: 'outsideImage',
};

const MAX_DARK_LUMA = 70;

// A cell may extend this far past the border of the image, in cells.
const MAX_OVERHANG = 0.3;

/** Returns the kind of a cell from its interior alone. */
function classifyInterior(getPatch, column, row) {
    const patch = getPatch(column, row);
    if (isFlatPatch(patch)) {
        return patch.mean < MAX_DARK_LUMA ? CELL_KINDS.dark : CELL_KINDS.blank;
    }
    if (isStripedPatch(patch)) {
        return CELL_KINDS.striped;
    }
    if (isRoundFigure(patch)) {
        return CELL_KINDS.repeated;
    }
    const isRepeatedInRow = [-1, 1].some((step) => isSameFigure(patch, getPatch(column + step, row)));
    const isRepeatedInColumn = [-1, 1].some((step) => isSameFigure(patch, getPatch(column, row + step)));
    if (isRepeatedInRow && isRepeatedInColumn) {
        return CELL_KINDS.repeated;
    }
    return isRepeatedInRow || isRepeatedInColumn ? CELL_KINDS.partial : CELL_KINDS.unaligned;
}

/** Returns `(column, row) => kind`, with the kinds of `CELL_KINDS`. Each cell is examined once, on demand. */
export function createCellClassifier(image, lattice, { hasLeftEdge, hasTopEdge, isInsideImage }) {
    const view = { sampleLuma: createLumaSampler(image, lattice.homography), pitch: lattice.pitch };
    const getPatch = memoizeByCell(lattice, (column, row) => samplePatch(view, column, row));

    return memoizeByCell(lattice, (column, row) => {
        if (
            !isInsideImage(column + MAX_OVERHANG, row + MAX_OVERHANG) ||
            !isInsideImage(column + 1 - MAX_OVERHANG, row + 1 - MAX_OVERHANG)
        ) {
            return CELL_KINDS.outsideImage;
        }
        const verticalCount = Number(hasLeftEdge(column, row)) + Number(hasLeftEdge(column + 1, row));
        const horizontalCount = Number(hasTopEdge(column, row)) + Number(hasTopEdge(column, row + 1));
        const edgeCount = verticalCount + horizontalCount;
        if (edgeCount > 2) {
            return CELL_KINDS.enclosed;
        }
        const interiorKind = classifyInterior(getPatch, column, row);
        if (edgeCount === 0 || interiorKind === CELL_KINDS.repeated) {
            return interiorKind;
        }
        if (verticalCount > 0 && horizontalCount > 0) {
            return CELL_KINDS.corner;
        }
        return [CELL_KINDS.unaligned, CELL_KINDS.striped].includes(interiorKind) ? CELL_KINDS.partial : interiorKind;
    });
}
