import { createLumaSampler } from '../pixelSamplers.js';
import { getMatchingFraction, getMedian, listIndices } from '../statistics.js';
import { CELL_KINDS } from './createCellClassifier.js';
import { hasNumbers } from './hasNumbers.js';

// The fractions of enclosed cells in a row without grid lines, and in one with them.
const MAX_UNLINED_FRACTION = 0.1;
const MIN_LINED_FRACTION = 0.6;

// Grid lines would show on this luma, which is sampled near the corner of a cell, clear of any text.
const MIN_PAGE_LUMA = 200;
const CORNER_OFFSET = 0.2;

function listSides(extent) {
    const listRowCells = (row) => listIndices(extent.left, extent.right).map((column) => ({ column, row }));
    const listColumnCells = (column) => listIndices(extent.top, extent.bottom).map((row) => ({ column, row }));
    return [
        { name: 'left', listCells: listColumnCells, index: extent.left, inwardStep: 1 },
        { name: 'top', listCells: listRowCells, index: extent.top, inwardStep: 1 },
        { name: 'right', listCells: listColumnCells, index: extent.right - 1, inwardStep: -1 },
        { name: 'bottom', listCells: listRowCells, index: extent.bottom - 1, inwardStep: -1 },
    ];
}

function isBeyondGridLines({ sampleLuma, getCellKind }, cells, innerCells) {
    const isEnclosed = ({ column, row }) => getCellKind(column, row) === CELL_KINDS.enclosed;
    const sampleCorner = ({ column, row }) => sampleLuma(column + CORNER_OFFSET, row + CORNER_OFFSET);
    return (
        getMatchingFraction(cells, isEnclosed) < MAX_UNLINED_FRACTION &&
        getMatchingFraction(innerCells, isEnclosed) > MIN_LINED_FRACTION &&
        getMedian(cells.map(sampleCorner)) > MIN_PAGE_LUMA
    );
}

/** Returns `extent` without those of its four outermost lines of cells that are rulers. */
export async function trimRulers(image, { lattice, getCellKind }, extent, scheduler) {
    const view = { sampleLuma: createLumaSampler(image, lattice.homography), pitch: lattice.pitch, getCellKind };
    const sides = listSides(extent);
    const trimmedExtent = { ...extent };
    await scheduler.runSteps(sides.length, (sideIndex) => {
        const { name, listCells, index, inwardStep } = sides[sideIndex];
        const cells = listCells(index);
        if (isBeyondGridLines(view, cells, listCells(index + inwardStep)) || hasNumbers(view, cells)) {
            trimmedExtent[name] += inwardStep;
        }
    });
    return trimmedExtent;
}
