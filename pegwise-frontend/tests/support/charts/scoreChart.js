import { createGridHomography, invertHomography, projectPoint } from '../../../src/core/chartImport/homography.js';

/** Returns the largest distance along either axis, in cells, between a corner of `grid` and that of `expectedGrid`. */
export function getCornerError(grid, expectedGrid) {
    const toCells = invertHomography(createGridHomography(expectedGrid));
    const [corners, expectedCorners] = [grid, expectedGrid].map(({ cornerPoints }) =>
        cornerPoints.map(({ x, y }) => projectPoint(toCells, x, y)),
    );
    const offsets = corners.flatMap(({ x, y }, index) => [x - expectedCorners[index].x, y - expectedCorners[index].y]);
    return Math.max(...offsets.map(Math.abs));
}

/** Returns the counts of `grid`, and whether its corners are within a quarter of a cell of `expectedGrid`'s. */
export function describeGrid(grid, expectedGrid) {
    const { columnCount, rowCount } = grid;
    return { columnCount, rowCount, isAligned: getCornerError(grid, expectedGrid) <= 0.25 };
}

/** Returns the hex color of each cell of `pattern`, or `null` for an empty one. */
export function listCellHexes({ cells, palette }) {
    return Array.from(cells, (cellValue) => palette[cellValue - 1]?.hex ?? null);
}

/** Returns the fraction of the cells of `pattern` that equal `expectedHexes`. */
export function getCellAccuracy(pattern, expectedHexes) {
    return listCellHexes(pattern).filter((hex, index) => hex === expectedHexes[index]).length / expectedHexes.length;
}
