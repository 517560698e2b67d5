import { EMPTY_CELL } from '../../project/cellValue.js';
import { getNeighborIndices } from '../getNeighborIndices.js';
import { findIsolatedCells, isIsolatedCell } from '../isolatedCells.js';

// Each pass allows this fraction of maxAddedDifference. A cheap merge often makes a costlier one beside it unnecessary.
const PASS_FRACTIONS = [0.2, 0.5, 1];

/**
 * Returns a copy of `pattern` in which each isolated cell takes the best color of its neighbors, unless that adds more
 * than `maxAddedDifference` to its difference from `getCellLab(cellIndex)`. Pupils and highlights therefore remain, as
 * do the cells of locked colors.
 */
export async function mergeIsolatedCells(pattern, options, scheduler) {
    const { getCellLab, getDifference, maxAddedDifference, lockedCodes = [] } = options;
    const { widthCells, heightCells, palette } = pattern;
    const cells = pattern.cells.slice();
    const mergedPattern = { widthCells, heightCells, cells, palette };

    function mergeCell(cellIndex, allowedDifference) {
        const color = palette[cells[cellIndex] - 1];
        if (lockedCodes.includes(color.code) || !isIsolatedCell(mergedPattern, cellIndex)) {
            return;
        }
        const lab = getCellLab(cellIndex);
        let minDifference = getDifference(lab, color.lab) + allowedDifference;
        for (const neighborIndex of getNeighborIndices(pattern, cellIndex)) {
            const neighborValue = cells[neighborIndex];
            const difference =
                neighborValue === EMPTY_CELL ? Infinity : getDifference(lab, palette[neighborValue - 1].lab);
            if (difference < minDifference) {
                minDifference = difference;
                cells[cellIndex] = neighborValue;
            }
        }
    }

    // A merge never isolates another cell, so the later passes need no new search.
    const indicesByRow = await findIsolatedCells(pattern, scheduler.createStage(0, 0.3));
    await scheduler.createStage(0.3, 1).runSteps(PASS_FRACTIONS.length * heightCells, (stepIndex) => {
        const allowedDifference = maxAddedDifference * PASS_FRACTIONS[Math.floor(stepIndex / heightCells)];
        indicesByRow[stepIndex % heightCells].forEach((cellIndex) => mergeCell(cellIndex, allowedDifference));
    });
    return mergedPattern;
}
