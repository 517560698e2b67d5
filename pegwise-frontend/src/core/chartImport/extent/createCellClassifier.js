import { swapInputAxes } from '../homography.js';
import { createBoundsTest, createLumaSampler } from '../pixelSamplers.js';
import { getQuantile, listIndices } from '../statistics.js';
import { isFlatPatch, isRoundFigure, isSameFigure, isStripedPatch, samplePatch } from './cellPatch.js';
import { createSideMeter } from './createSideMeter.js';

export const CELL_KINDS = {
    // Straight edges on three or four sides: grid lines or a checkerboard.
    enclosed: 'enclosed',
    // Straight edges on two adjacent sides: the corner of a colored area.
    corner: 'corner',
    // A round figure, or one that a neighbor in its row and one in its column share: a bead, a peg or a code.
    repeated: 'repeated',
    // An edge or a repetition in one direction only.
    partial: 'partial',
    // Too dark to show dark grid lines.
    dark: 'dark',
    blank: 'blank',
    // Text or texture that does not follow the lattice.
    unaligned: 'unaligned',
    outsideImage: 'outsideImage',
};

const MAX_DARK_LUMA = 70;

// Compression leaves faint copies beside strong lines, so a side counts only with this share of the usual contrast.
const MIN_SIDE_CONTRAST_RATIO = 0.2;
const CONTRAST_SAMPLES_PER_AXIS = 20;

// A cell may extend this far past the border of the image, in cells.
const MAX_OVERHANG = 0.3;

/** Caches `compute(column, row)` for the cells of the lattice and their neighbors. */
function memoizeByCell({ columnCount }, compute) {
    const cache = new Map();
    return (column, row) => {
        const key = row * (columnCount + 2) + column;
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(column, row);
            cache.set(key, value);
        }
        return value;
    };
}

/** Returns `(column, row) => { verticalCount, horizontalCount }`: the numbers of sides that have a straight edge. */
function createSideCounter(image, lattice) {
    const measureLeftSide = memoizeByCell(lattice, createSideMeter(image, lattice));
    const measureTransposedSide = createSideMeter(image, { ...lattice, homography: swapInputAxes(lattice.homography) });
    const measureTopSide = memoizeByCell(lattice, (column, row) => measureTransposedSide(row, column));

    const contrasts = listIndices(0, lattice.rowCount, CONTRAST_SAMPLES_PER_AXIS)
        .flatMap((row) =>
            listIndices(0, lattice.columnCount, CONTRAST_SAMPLES_PER_AXIS).map((column) =>
                measureLeftSide(column, row),
            ),
        )
        .filter((contrast) => contrast > 0);
    const minContrast = MIN_SIDE_CONTRAST_RATIO * getQuantile(contrasts, 0.35);
    const countEdges = (contrastA, contrastB) => (contrastA > minContrast ? 1 : 0) + (contrastB > minContrast ? 1 : 0);
    return (column, row) => ({
        verticalCount: countEdges(measureLeftSide(column, row), measureLeftSide(column + 1, row)),
        horizontalCount: countEdges(measureTopSide(column, row), measureTopSide(column, row + 1)),
    });
}

/** Returns the kind of a cell from its interior alone. */
function classifyInterior(getPatch, column, row) {
    const patch = getPatch(column, row);
    if (isFlatPatch(patch)) {
        return patch.mean < MAX_DARK_LUMA ? CELL_KINDS.dark : CELL_KINDS.blank;
    }
    if (isStripedPatch(patch)) {
        return CELL_KINDS.partial;
    }
    if (isRoundFigure(patch)) {
        return CELL_KINDS.repeated;
    }
    const isRepeatedInRow = [-1, 1].some((step) => isSameFigure(patch, getPatch(column + step, row)));
    const isRepeatedInColumn = [-1, 1].some((step) => isSameFigure(patch, getPatch(column, row + step)));
    if (isRepeatedInRow !== isRepeatedInColumn) {
        return CELL_KINDS.partial;
    }
    return isRepeatedInRow ? CELL_KINDS.repeated : CELL_KINDS.unaligned;
}

/** Returns `(column, row) => kind`, with the kinds of `CELL_KINDS`. Each cell is examined once, on demand. */
export function createCellClassifier(image, lattice) {
    const view = { sampleLuma: createLumaSampler(image, lattice.homography), pitch: lattice.pitch };
    const isInsideImage = createBoundsTest(image, lattice.homography);
    const countSides = createSideCounter(image, lattice);
    const getPatch = memoizeByCell(lattice, (column, row) => samplePatch(view, column, row));

    return memoizeByCell(lattice, (column, row) => {
        if (
            !isInsideImage(column + MAX_OVERHANG, row + MAX_OVERHANG) ||
            !isInsideImage(column + 1 - MAX_OVERHANG, row + 1 - MAX_OVERHANG)
        ) {
            return CELL_KINDS.outsideImage;
        }
        const { verticalCount, horizontalCount } = countSides(column, row);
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
        return interiorKind === CELL_KINDS.dark ? interiorKind : CELL_KINDS.partial;
    });
}
