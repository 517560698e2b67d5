import { swapInputAxes } from '../homography.js';
import { mapInSteps } from '../mapInSteps.js';
import { createBoundsTest } from '../pixelSamplers.js';
import { getMatchingFraction, getQuantile, listIndices } from '../statistics.js';
import { createDashTest } from './createDashTest.js';
import { createSideMeter } from './createSideMeter.js';
import { memoizeByCell } from './memoizeByCell.js';

// Compression leaves faint copies beside strong lines, so a side counts only with this share of the typical contrast.
const MIN_CONTRAST_RATIO = 0.2;
const TYPICAL_CONTRAST_QUANTILE = 0.35;
const SAMPLES_PER_AXIS = 20;

// The dash test is slower, so it runs only when it alone finds this fraction of the sampled sides.
const MIN_DASHED_FRACTION = 0.05;

/**
 * Returns `hasLeftEdge(column, row)` and `hasTopEdge(column, row)`: whether a straight edge runs along that side.
 * Their results are undefined where `isInsideImage(column, row)` is false.
 */
export async function createEdgeTests(image, lattice, scheduler) {
    const [leftSide, topSide] = [lattice.homography, swapInputAxes(lattice.homography)].map((homography) => ({
        measureContrast: createSideMeter(image, { ...lattice, homography }),
        hasDashes: createDashTest(image, { ...lattice, homography }),
    }));
    const columns = listIndices(0, lattice.columnCount, SAMPLES_PER_AXIS);
    const cells = listIndices(0, lattice.rowCount, SAMPLES_PER_AXIS).flatMap((row) =>
        columns.map((column) => ({ column, row })),
    );
    function sampleSide({ column, row }) {
        const contrast = leftSide.measureContrast(column, row);
        return { contrast, isDashed: contrast === 0 && leftSide.hasDashes(column, row) };
    }
    const samples = await mapInSteps(cells, sampleSide, scheduler);
    const contrasts = samples.map(({ contrast }) => contrast).filter((contrast) => contrast > 0);
    const threshold = MIN_CONTRAST_RATIO * getQuantile(contrasts, TYPICAL_CONTRAST_QUANTILE);
    const hasDashedLines = getMatchingFraction(samples, ({ isDashed }) => isDashed) >= MIN_DASHED_FRACTION;

    const hasEdge = (side, line, position) =>
        side.measureContrast(line, position, threshold) > threshold ||
        (hasDashedLines && side.hasDashes(line, position));
    return {
        isInsideImage: createBoundsTest(image, lattice.homography),
        hasLeftEdge: memoizeByCell(lattice, (column, row) => hasEdge(leftSide, column, row)),
        hasTopEdge: memoizeByCell(lattice, (column, row) => hasEdge(topSide, row, column)),
    };
}
