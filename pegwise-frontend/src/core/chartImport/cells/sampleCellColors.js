import { addColor, createColorSum, getMeanColor } from '../../color/colorSum.js';
import { getLuma } from '../../color/packedRgb.js';
import { computeColorGrid, NO_COLOR } from '../../conversion/sampling/colorGrid.js';
import { getMatchingFraction, listIndices } from '../statistics.js';

// A sample is stored with its luma in the top byte, so that a numeric sort orders the samples by luma.
const LUMA_SHIFT = 24;
const RGB_MASK = 0xffffff;

// In a lossless chart, this fraction of the cells beside a change of color are perfectly flat.
const MIN_FLAT_FRACTION = 0.95;
const SAMPLE_CELL_COUNT = 2000;

function hasFlatCells({ colors }, spreads) {
    const indices = listIndices(1, colors.length, SAMPLE_CELL_COUNT).filter(
        (index) => colors[index] !== colors[index - 1],
    );
    return getMatchingFraction(indices, (index) => spreads[index] === 0) >= MIN_FLAT_FRACTION;
}

/**
 * Returns the color of each cell as `colorGrid`: the mean of the middle half of its samples by luma, which leaves out
 * stray pixels of a code or line. `spreads` holds the luma range of that half, and is 0 for a flat cell.
 * With `isLossless`, colors one level apart are different beads.
 */
export async function sampleCellColors(view, samplePoints, scheduler) {
    const { widthCells, heightCells, sampleColor } = view;
    const sampleCount = samplePoints.length;
    const trimmedCount = sampleCount >> 2;
    const colors = new Int32Array(sampleCount);
    const sortedSamples = new Uint32Array(sampleCount);
    const spreads = new Uint8Array(widthCells * heightCells);

    function averageSamples(cellIndex) {
        for (let index = 0; index < sampleCount; index++) {
            const color = colors[index] & RGB_MASK;
            sortedSamples[index] = (getLuma(color) << LUMA_SHIFT) | color;
        }
        sortedSamples.sort();
        const lastIndex = sampleCount - 1 - trimmedCount;
        spreads[cellIndex] = (sortedSamples[lastIndex] >>> LUMA_SHIFT) - (sortedSamples[trimmedCount] >>> LUMA_SHIFT);
        const colorSum = createColorSum();
        for (let index = trimmedCount; index <= lastIndex; index++) {
            addColor(colorSum, sortedSamples[index] & RGB_MASK, 1);
        }
        return getMeanColor(colorSum);
    }

    function sampleCell(column, row) {
        let transparentCount = 0;
        let isFlat = true;
        for (let index = 0; index < sampleCount; index++) {
            const point = samplePoints[index];
            const color = sampleColor(column + point.x, row + point.y);
            colors[index] = color;
            transparentCount += color === NO_COLOR ? 1 : 0;
            isFlat &&= color === colors[0];
        }
        if (transparentCount * 2 > sampleCount) {
            return NO_COLOR;
        }
        return isFlat ? colors[0] : averageSamples(row * widthCells + column);
    }

    const colorGrid = await computeColorGrid(view, sampleCell, scheduler);
    return { colorGrid, spreads, isLossless: hasFlatCells(colorGrid, spreads) };
}
