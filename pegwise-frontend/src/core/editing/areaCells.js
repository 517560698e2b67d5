import { intersectRectangles } from '../math/rectangle.js';
import { getPatternBounds } from '../project/getPatternBounds.js';
import { getRunIndices } from './cellRuns.js';
import { getRectangleRuns } from './shapeRuns.js';

/** Calls `visitRow(patternIndex, areaIndex, length)` for each row of the part of `area` that lies in `pattern`. */
function forEachSharedRow(pattern, area, visitRow) {
    const { x, y, width, height } = intersectRectangles(area, getPatternBounds(pattern));
    for (let row = y; row < y + height; row++) {
        visitRow(row * pattern.widthCells + x, (row - area.y) * area.width + x - area.x, width);
    }
}

/** Returns a copy of the cells of `area`, which must overlap the pattern. Cells outside the pattern are empty. */
export function readAreaCells(pattern, area) {
    const areaCells = new Uint16Array(area.width * area.height);
    forEachSharedRow(pattern, area, (patternIndex, areaIndex, length) => {
        areaCells.set(pattern.cells.subarray(patternIndex, patternIndex + length), areaIndex);
    });
    return areaCells;
}

/** The inverse of `readAreaCells`. It mutates `draft`, which must not be a session's project. */
export function writeAreaCells(draft, area, areaCells) {
    forEachSharedRow(draft, area, (patternIndex, areaIndex, length) => {
        draft.cells.set(areaCells.subarray(areaIndex, areaIndex + length), patternIndex);
    });
}

/** Copies `area` from `draft`, a pattern of the project's size, into the session's open operation. */
export function applyDraftArea(session, draft, area) {
    const clippedArea = intersectRectangles(area, getPatternBounds(draft));
    session.setCells(getRunIndices(draft, getRectangleRuns(clippedArea)), readAreaCells(draft, clippedArea));
}
