import { intersectRectangles } from '../core/math/rectangle.js';
import { getPatternBounds } from '../core/project/getPatternBounds.js';

/*
 * A `region` is the rectangle of stored cells to draw. It may extend past the pattern, where its pegs are empty.
 * An `area` is a rectangle of displayed cells: its origin is the top left corner of the region after mirroring.
 */

/** Returns the options that decide how `pattern` is drawn, with every default filled in. */
export function resolveAppearance(
    pattern,
    {
        // 'beads', 'chart', 'ironed' or 'flat'.
        view = 'beads',
        region = getPatternBounds(pattern),
        isMirrored = false,
        hasPegs = true,
        hasMarks = false,
        hasGrid = false,
        hasBoardLines = false,
        // Beads of any other value are faded.
        isolatedCellValue = null,
        // One byte per cell. Beads with a nonzero byte get a warning border, and the others are faded.
        flaggedCells = null,
    },
) {
    return { view, region, isMirrored, hasPegs, hasMarks, hasGrid, hasBoardLines, isolatedCellValue, flaggedCells };
}

/** Converts a rectangle of stored cells to the area where it is displayed. */
export function getDisplayedArea({ x, y, width, height }, { region, isMirrored }) {
    'worklet';
    return { x: isMirrored ? region.x + region.width - x - width : x - region.x, y: y - region.y, width, height };
}

/** Converts a displayed cell to its stored position. */
export function getStoredCell({ x, y }, { region, isMirrored }) {
    return { x: region.x + (isMirrored ? region.width - 1 - x : x), y: region.y + y };
}

/**
 * Returns the part of `area` that shows cells of `pattern`, with the index of its top left cell and the index
 * difference between adjacent displayed columns.
 */
export function locateAreaCells(pattern, area, appearance) {
    const storedCells = intersectRectangles(appearance.region, getPatternBounds(pattern));
    const cellArea = intersectRectangles(area, getDisplayedArea(storedCells, appearance));
    const firstCell = getStoredCell(cellArea, appearance);
    return {
        ...cellArea,
        firstCellIndex: firstCell.y * pattern.widthCells + firstCell.x,
        columnStride: appearance.isMirrored ? -1 : 1,
    };
}
