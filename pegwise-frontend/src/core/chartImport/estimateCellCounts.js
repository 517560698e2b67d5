import { createScheduler } from '../scheduling/createScheduler.js';
import { roundCellCount } from './gridEditing.js';
import { invertHomography, projectPoint } from './homography.js';
import { fitLattice } from './lattice/fitLattice.js';
import { getQuadrilateralSize } from './quadrilateral.js';

/** Returns the `{ columnCount, rowCount }` of the cells inside `cornerPoints`, or `null` when nothing repeats there. */
export async function estimateCellCounts(image, cornerPoints, { signal, onProgress } = {}) {
    const lattice = await fitLattice(image, cornerPoints, createScheduler({ signal, onProgress }));
    if (lattice === null) {
        return null;
    }
    const toCells = invertHomography(lattice.homography);
    const { width, height } = getQuadrilateralSize(cornerPoints.map(({ x, y }) => projectPoint(toCells, x, y)));
    return { columnCount: roundCellCount(width), rowCount: roundCellCount(height) };
}
