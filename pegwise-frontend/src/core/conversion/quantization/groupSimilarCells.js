import { addColor, createColorSum, getMeanColor } from '../../color/colorSum.js';
import { COARSE_BIN_COUNT, convertPackedRgbToLab, getCoarseBinIndex } from '../../color/packedRgb.js';
import { NO_COLOR } from '../sampling/colorGrid.js';

// A larger grid is sampled along evenly spaced diagonals.
const MAX_SAMPLE_COUNT = 150 * 150;
const BIN_MASK = 0xe0e0e0;

/**
 * Returns `{ lab, weight }` for each group of cells that have the same value in `cells` and the same coarse RGB bin.
 * There are a few hundred groups at any grid size. A cell weighs `getWeight(colorGrid, x, y)`.
 */
export async function groupSimilarCells(colorGrid, { cells, getWeight }, scheduler) {
    const { widthCells, heightCells, colors } = colorGrid;
    // An even stride would miss one color of a checkerboard.
    const stride = Math.ceil(colors.length / MAX_SAMPLE_COUNT) | 1;
    const groups = new Map();
    await scheduler.runSteps(heightCells, (y) => {
        for (let x = y % stride; x < widthCells; x += stride) {
            const cellIndex = y * widthCells + x;
            const color = colors[cellIndex];
            if (color === NO_COLOR) {
                continue;
            }
            const key = cells[cellIndex] * COARSE_BIN_COUNT + getCoarseBinIndex(color & BIN_MASK);
            if (!groups.has(key)) {
                groups.set(key, createColorSum());
            }
            addColor(groups.get(key), color, getWeight(colorGrid, x, y));
        }
    });
    return Array.from(groups.values(), (colorSum) => ({
        lab: convertPackedRgbToLab(getMeanColor(colorSum)),
        weight: colorSum.weight,
    }));
}
