import { computeColorGrid, NO_COLOR } from '../colorGrid.js';
import { getCellSpans } from '../getCellSpans.js';
import { readPixelGrid } from '../readPixelGrid.js';
import { flattenImage } from './flattenImage.js';
import { restoreOutlines } from './restoreOutlines.js';
import { snapToFlatColors } from './snapToFlatColors.js';

function getDominantColor({ widthCells, heightCells, colors }, columnSpan, rowSpan) {
    const columnOverlaps = columnSpan.overlaps;
    const cellColors = [NO_COLOR];
    const areas = [0];
    let currentColor = NO_COLOR;
    let colorIndex = 0;
    for (let row = 0; row < rowSpan.overlaps.length; row++) {
        const rowOverlap = rowSpan.overlaps[row];
        const rowOffset = (rowSpan.firstPixel + row) * widthCells + columnSpan.firstPixel;
        for (let column = 0; column < columnOverlaps.length; column++) {
            const color = colors[rowOffset + column];
            if (color !== currentColor) {
                currentColor = color;
                colorIndex = cellColors.indexOf(color);
            }
            if (colorIndex < 0) {
                colorIndex = cellColors.push(color) - 1;
                areas.push(0);
            }
            areas[colorIndex] += rowOverlap * columnOverlaps[column];
        }
    }
    // In the units of getCellSpans, the area of a cell is the number of pixels in the grid.
    const transparentArea = areas.shift();
    return transparentArea > (widthCells * heightCells) / 2
        ? NO_COLOR
        : cellColors[1 + areas.indexOf(Math.max(...areas))];
}

/** Returns a color grid in which each cell has the color that covers most of it, and thin outlines stay connected. */
export async function sampleDominantColors(image, gridSize, scheduler) {
    if (image.width === gridSize.widthCells && image.height === gridSize.heightCells) {
        return readPixelGrid(image, scheduler);
    }
    const { flatGrid, isNoisy } = await flattenImage(image, gridSize, scheduler.createStage(0, 0.7));
    const columnSpans = getCellSpans(flatGrid.widthCells, gridSize.widthCells);
    const rowSpans = getCellSpans(flatGrid.heightCells, gridSize.heightCells);
    const getCellColor = (x, y) => getDominantColor(flatGrid, columnSpans[x], rowSpans[y]);
    const colorGrid = await computeColorGrid(gridSize, getCellColor, scheduler.createStage(0.7, 0.85));
    await restoreOutlines(colorGrid, flatGrid, scheduler.createStage(0.85, 0.95));
    // JPEG ringing covers many pixels but dominates few cells, so a second pass removes more of it.
    return isNoisy ? snapToFlatColors(colorGrid, { isNoisy, minCount: 1 }, scheduler.createStage(0.95, 1)) : colorGrid;
}
