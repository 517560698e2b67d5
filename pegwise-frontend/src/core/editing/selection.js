import { hasOverlap, uniteRectangles } from '../math/rectangle.js';
import { applyDraftArea, readAreaCells, writeAreaCells } from './areaCells.js';
import { flipCells } from './flipCells.js';

/*
 * A selection is `{ area, cells, coveredCells }`: a rectangle, the selected beads in it, and the cells that they lie
 * on. A selection that is dropped on other beads and moved again therefore restores them. It is valid only until the
 * project changes in another way.
 */

export function createSelection(pattern, area) {
    return { area, cells: readAreaCells(pattern, area), coveredCells: new Uint16Array(area.width * area.height) };
}

function overlayCells(topCells, bottomCells) {
    const cellCount = topCells.length;
    const cells = new Uint16Array(cellCount);
    for (let index = 0; index < cellCount; index++) {
        cells[index] = topCells[index] || bottomCells[index];
    }
    return cells;
}

/**
 * In the session's open operation, removes the beads of `selection` (unless `isCopy`) and puts `cells` at `area`.
 * Empty cells are transparent. Returns the new selection.
 */
export function placeSelection(session, selection, { area = selection.area, cells = selection.cells, isCopy = false }) {
    const project = session.getProject();
    const draft = { ...project, cells: project.cells.slice() };
    if (!isCopy) {
        writeAreaCells(draft, selection.area, selection.coveredCells);
    }
    const coveredCells = readAreaCells(draft, area);
    writeAreaCells(draft, area, overlayCells(cells, coveredCells));

    const changedAreas = hasOverlap(selection.area, area)
        ? [uniteRectangles(selection.area, area)]
        : [selection.area, area];
    changedAreas.forEach((changedArea) => applyDraftArea(session, draft, changedArea));
    return { area, cells, coveredCells };
}

function replaceSelectedCells(session, selection, cells) {
    session.beginOperation('edit');
    const nextSelection = placeSelection(session, selection, { cells });
    session.commitOperation();
    return nextSelection;
}

/** Flips the selected beads as one operation (see `flipCells`), and returns the new selection. */
export function flipSelection(session, selection, direction) {
    const flippedCells = flipCells({ cells: selection.cells, widthCells: selection.area.width }, direction);
    return replaceSelectedCells(session, selection, flippedCells);
}

/** Removes the selected beads as one operation. */
export function deleteSelection(session, selection) {
    replaceSelectedCells(session, selection, new Uint16Array(selection.cells.length));
}
