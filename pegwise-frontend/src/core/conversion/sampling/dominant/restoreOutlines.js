import { getLuma } from '../../../color/packedRgb.js';
import { NO_COLOR } from '../colorGrid.js';

const MAX_OUTLINE_LUMA = 90;
const MIN_OUTLINE_CONTRAST = 35;
// In cells. A thinner run is noise, and a thicker one covers a whole cell.
const MIN_OUTLINE_WIDTH = 0.04;
const MAX_OUTLINE_WIDTH = 2;

function contrastsWithOutline(color, outlineColor) {
    return color === NO_COLOR || getLuma(color) - getLuma(outlineColor) >= MIN_OUTLINE_CONTRAST;
}

function haveSimilarLuma(firstColor, secondColor) {
    return (
        firstColor === secondColor ||
        !(contrastsWithOutline(firstColor, secondColor) || contrastsWithOutline(secondColor, firstColor))
    );
}

/** Returns `{ start, end, color }` for each run of a dark color that has lighter or no color on both sides. */
function findOutlineRuns(pixelColors) {
    const runs = [];
    let start = 0;
    for (let end = 1; end <= pixelColors.length; end++) {
        const color = pixelColors[start];
        if (end < pixelColors.length && haveSimilarLuma(pixelColors[end], color)) {
            continue;
        }
        const isDark = color !== NO_COLOR && getLuma(color) <= MAX_OUTLINE_LUMA;
        const sideColors = [pixelColors[start - 1] ?? NO_COLOR, pixelColors[end] ?? NO_COLOR];
        if (isDark && sideColors.every((sideColor) => contrastsWithOutline(sideColor, color))) {
            runs.push({ start, end, color });
        }
        start = end;
    }
    return runs;
}

/** Returns the indices of one row or column of a grid. */
function getLineIndices({ widthCells, heightCells }, isRow, lineIndex) {
    const indices = [];
    for (let position = 0; position < (isRow ? widthCells : heightCells); position++) {
        indices.push(isRow ? lineIndex * widthCells + position : position * widthCells + lineIndex);
    }
    return indices;
}

function restoreLine(colorGrid, pixelGrid, isRow, lineIndex) {
    const lineScale = isRow
        ? pixelGrid.heightCells / colorGrid.heightCells
        : pixelGrid.widthCells / colorGrid.widthCells;
    const pixelIndices = getLineIndices(pixelGrid, isRow, Math.floor((lineIndex + 0.5) * lineScale));
    const cellIndices = getLineIndices(colorGrid, isRow, lineIndex);
    const getCellPosition = (pixel) => (pixel * cellIndices.length) / pixelIndices.length;

    for (const run of findOutlineRuns(pixelIndices.map((index) => pixelGrid.colors[index]))) {
        const start = getCellPosition(run.start);
        const end = getCellPosition(run.end);
        const isMissing = cellIndices
            .slice(Math.floor(start), Math.ceil(end))
            .every((cellIndex) => contrastsWithOutline(colorGrid.colors[cellIndex], run.color));
        if (isMissing && end - start >= MIN_OUTLINE_WIDTH && end - start < MAX_OUTLINE_WIDTH) {
            colorGrid.colors[cellIndices[Math.floor((start + end) / 2)]] = run.color;
        }
    }
}

/**
 * Closes, in `colorGrid`, the gaps of outlines that are too thin to dominate their cells. Wherever an outline crosses
 * the center line of a row or column and no cell shows it, the cell at the crossing takes its color. Font rasterizers
 * call this dropout control. It keeps a line connected and one cell wide.
 */
export async function restoreOutlines(colorGrid, pixelGrid, scheduler) {
    await scheduler
        .createStage(0, 0.5)
        .runSteps(colorGrid.heightCells, (y) => restoreLine(colorGrid, pixelGrid, true, y));
    await scheduler
        .createStage(0.5, 1)
        .runSteps(colorGrid.widthCells, (x) => restoreLine(colorGrid, pixelGrid, false, x));
}
