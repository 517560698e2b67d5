import { addColor, createColorSum, getMeanColor } from '../../color/colorSum.js';
import { COARSE_BIN_COUNT, convertPackedRgbToLab, getCoarseBinIndex } from '../../color/packedRgb.js';
import { NO_COLOR } from '../sampling/colorGrid.js';

/**
 * Returns `{ lab, weight }` for each group of cells that have the same value in `cells` and the same coarse RGB bin.
 * There are about a thousand groups at any grid size. Without `cellWeights`, each cell weighs 1.
 */
export async function groupSimilarCells({ widthCells, heightCells, colors }, { cells, cellWeights }, scheduler) {
    const groups = new Map();
    await scheduler.runSteps(heightCells, (y) => {
        for (let cellIndex = y * widthCells; cellIndex < (y + 1) * widthCells; cellIndex++) {
            const color = colors[cellIndex];
            if (color === NO_COLOR) {
                continue;
            }
            const key = cells[cellIndex] * COARSE_BIN_COUNT + getCoarseBinIndex(color);
            if (!groups.has(key)) {
                groups.set(key, createColorSum());
            }
            addColor(groups.get(key), color, cellWeights ? cellWeights[cellIndex] : 1);
        }
    });
    return Array.from(groups.values(), (colorSum) => ({
        lab: convertPackedRgbToLab(getMeanColor(colorSum)),
        weight: colorSum.weight,
    }));
}
