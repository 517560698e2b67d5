import { clampNumber } from '../../math/clampNumber.js';
import { getGoldenFraction, listIndices } from '../statistics.js';

// The measured area leaves out a margin that holds the grid lines, and is never smaller than the center of the cell.
const MARGIN_CELLS = 0.15;
const MIN_MARGIN_PIXELS = 2.2;
const MAX_MARGIN_CELLS = 0.45;

const MIN_POINT_COUNT = 4;
const MAX_POINT_COUNT = 55;

/** Returns `(cellIndex) => texture`: the standard deviation of the luma inside that cell, which a code or hole raises. */
export function createTextureMeter({ widthCells, pitch, sampleLuma }) {
    const margin = clampNumber(MIN_MARGIN_PIXELS / pitch, MARGIN_CELLS, MAX_MARGIN_CELLS);
    const size = 1 - 2 * margin;
    const pointCount = clampNumber(Math.round((size * pitch) ** 2), MIN_POINT_COUNT, MAX_POINT_COUNT);
    // No two points share a row or column, so a thin stroke cannot fall between them.
    const points = listIndices(0, pointCount).map((index) => ({
        x: margin + (size * (index + 0.5)) / pointCount,
        y: margin + size * getGoldenFraction(index),
    }));

    return (cellIndex) => {
        const column = cellIndex % widthCells;
        const row = (cellIndex - column) / widthCells;
        let sum = 0;
        let squareSum = 0;
        for (let index = 0; index < pointCount; index++) {
            const luma = sampleLuma(column + points[index].x, row + points[index].y);
            sum += luma;
            squareSum += luma * luma;
        }
        return Math.sqrt(Math.max(0, squareSum - (sum * sum) / pointCount) / pointCount);
    };
}
