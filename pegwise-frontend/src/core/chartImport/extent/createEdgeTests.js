import { swapInputAxes } from '../homography.js';
import { createBoundsTest } from '../pixelSamplers.js';
import { getQuantile, listIndices } from '../statistics.js';
import { createSideMeter } from './createSideMeter.js';
import { memoizeByCell } from './memoizeByCell.js';

// Compression leaves faint copies beside strong lines, so a side counts only with this share of the usual contrast.
const MIN_CONTRAST_RATIO = 0.2;
const USUAL_CONTRAST_QUANTILE = 0.35;
const SAMPLES_PER_AXIS = 20;

/**
 * Returns `hasLeftEdge(column, row)` and `hasTopEdge(column, row)`: whether a straight edge runs along that side.
 * They mean nothing where `isInsideImage(column, row)` is false.
 */
export function createEdgeTests(image, lattice) {
    const measureLeftSide = createSideMeter(image, lattice);
    const measureTransposedSide = createSideMeter(image, { ...lattice, homography: swapInputAxes(lattice.homography) });
    const columns = listIndices(0, lattice.columnCount, SAMPLES_PER_AXIS);
    const contrasts = listIndices(0, lattice.rowCount, SAMPLES_PER_AXIS)
        .flatMap((row) => columns.map((column) => measureLeftSide(column, row)))
        .filter((contrast) => contrast > 0);
    const threshold = MIN_CONTRAST_RATIO * getQuantile(contrasts, USUAL_CONTRAST_QUANTILE);
    return {
        isInsideImage: createBoundsTest(image, lattice.homography),
        hasLeftEdge: memoizeByCell(lattice, (column, row) => measureLeftSide(column, row, threshold) > threshold),
        hasTopEdge: memoizeByCell(lattice, (column, row) => measureTransposedSide(row, column, threshold) > threshold),
    };
}
