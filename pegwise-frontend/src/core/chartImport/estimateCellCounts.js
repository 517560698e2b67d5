import { clampNumber } from '../math/clampNumber.js';
import { GRID_SIZE_RANGE } from '../project/limits.js';
import { createScheduler } from '../scheduling/createScheduler.js';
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
    const roundCount = (count) => clampNumber(Math.round(count), GRID_SIZE_RANGE.min, GRID_SIZE_RANGE.max);
    return { columnCount: roundCount(width), rowCount: roundCount(height) };
}
