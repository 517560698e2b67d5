import { getLuma } from '../../../color/packedRgb.js';
import { getSampleIndices } from '../../../math/getSampleIndices.js';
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
    return !contrastsWithOutline(firstColor, secondColor) && !contrastsWithOutline(secondColor, firstColor);
}

/** Returns a row or column of a grid as a line: its `length` colors are at `offset + position * stride`. */
function getLine({ widthCells, heightCells, colors }, isRow, lineIndex) {
    return isRow
        ? { colors, offset: lineIndex * widthCells, stride: 1, length: widthCells }
        : { colors, offset: lineIndex, stride: widthCells, length: heightCells };
}

/** Returns `{ start, end, color }` for each run of a dark color that has lighter or no color on both sides. */
function findOutlineRuns({ colors, offset, stride, length }) {
    const runs = [];
    let start = 0;
    let color = colors[offset];
    for (let end = 1; end <= length; end++) {
        const nextColor = end < length ? colors[offset + end * stride] : NO_COLOR;
        if (nextColor === color || haveSimilarLuma(nextColor, color)) {
            continue;
        }
        const previousColor = start > 0 ? colors[offset + (start - 1) * stride] : NO_COLOR;
        const isDark = color !== NO_COLOR && getLuma(color) <= MAX_OUTLINE_LUMA;
        if (isDark && contrastsWithOutline(previousColor, color) && contrastsWithOutline(nextColor, color)) {
            runs.push({ start, end, color });
        }
        start = end;
        color = nextColor;
    }
    return runs;
}

function isOutlineMissing({ colors, offset, stride }, { start, end, color }) {
    for (let position = Math.floor(start); position < end; position++) {
        if (!contrastsWithOutline(colors[offset + position * stride], color)) {
            return false;
        }
    }
    return true;
}

function restoreLine(cellLine, pixelLine) {
    const getCellPosition = (pixel) => (pixel * cellLine.length) / pixelLine.length;
    for (const { color, ...run } of findOutlineRuns(pixelLine)) {
        const start = getCellPosition(run.start);
        const end = getCellPosition(run.end);
        const isThin = end - start >= MIN_OUTLINE_WIDTH && end - start < MAX_OUTLINE_WIDTH;
        if (isThin && isOutlineMissing(cellLine, { start, end, color })) {
            cellLine.colors[cellLine.offset + Math.floor((start + end) / 2) * cellLine.stride] = color;
        }
    }
}

function restoreLines(colorGrid, pixelGrid, { isRow }, scheduler) {
    const [lineCount, pixelLineCount] = [colorGrid, pixelGrid].map((grid) =>
        isRow ? grid.heightCells : grid.widthCells,
    );
    const centerLineIndices = getSampleIndices(pixelLineCount, lineCount);
    return scheduler.runSteps(lineCount, (lineIndex) => {
        restoreLine(getLine(colorGrid, isRow, lineIndex), getLine(pixelGrid, isRow, centerLineIndices[lineIndex]));
    });
}

/**
 * Closes, in `colorGrid`, the gaps of outlines that are too thin to dominate their cells. Wherever an outline crosses
 * the center line of a row or column and no cell shows it, the cell at the crossing takes its color. Font rasterizers
 * call this dropout control. It keeps a line connected and one cell wide.
 */
export async function restoreOutlines(colorGrid, pixelGrid, scheduler) {
    await restoreLines(colorGrid, pixelGrid, { isRow: true }, scheduler.createStage(0, 0.5));
    await restoreLines(colorGrid, pixelGrid, { isRow: false }, scheduler.createStage(0.5, 1));
}
