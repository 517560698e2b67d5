import { createScheduler } from '../scheduling/createScheduler.js';
import { roundCellCount } from './gridEditing.js';
import { invertHomography, projectPoint, projectRectangle } from './homography.js';
import { fitLattice } from './lattice/fitLattice.js';
import { getDistance, getQuadrilateralSize, getRectangleCorners } from './quadrilateral.js';

// In cells. A finger places a corner about this precisely, and a corner further away is meant to be there.
const MAX_SNAP_DISTANCE = 0.45;

/**
 * Counts the cells inside the `cornerPoints` that the user placed, and returns their grid, or `null` when nothing
 * repeats there. Once all four corners are near the corners of those cells, they snap to them.
 */
export async function fitGridToCorners(image, cornerPoints, { signal, onProgress } = {}) {
    const lattice = await fitLattice(image, cornerPoints, createScheduler({ signal, onProgress }));
    if (lattice === null) {
        return null;
    }
    const toCells = invertHomography(lattice.homography);
    const cellPoints = cornerPoints.map(({ x, y }) => projectPoint(toCells, x, y));
    const size = getQuadrilateralSize(cellPoints);
    const columnCount = roundCellCount(size.width);
    const rowCount = roundCellCount(size.height);

    const left = Math.round(cellPoints[0].x);
    const top = Math.round(cellPoints[0].y);
    const extent = { left, top, right: left + columnCount, bottom: top + rowCount };
    const canSnap = getRectangleCorners(extent).every(
        (point, index) => getDistance(point, cellPoints[index]) <= MAX_SNAP_DISTANCE,
    );
    return {
        columnCount,
        rowCount,
        cornerPoints: canSnap ? projectRectangle(lattice.homography, extent) : cornerPoints,
    };
}
