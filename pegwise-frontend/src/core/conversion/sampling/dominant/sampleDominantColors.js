import { findPixelBlocks, getBlockGridSize } from '../../pixelArt/findPixelBlocks.js';
import { sampleBlockColors } from '../../pixelArt/sampleBlockColors.js';
import { computeColorGrid, NO_COLOR } from '../colorGrid.js';
import { getCellSpans } from '../getCellSpans.js';
import { readPixelGrid } from '../pixelReaders.js';
import { flattenImage } from './flattenImage.js';
import { restoreOutlines } from './restoreOutlines.js';
import { snapToFlatColors } from './snapToFlatColors.js';

/** Returns the color of a cell whose pixels are all equal, as most are, and otherwise `null`. */
function getUniformColor({ widthCells, colors }, columnSpan, rowSpan) {
    const columnCount = columnSpan.overlaps.length;
    const firstIndex = rowSpan.firstPixel * widthCells + columnSpan.firstPixel;
    const endIndex = firstIndex + rowSpan.overlaps.length * widthCells;
    const color = colors[firstIndex];
    for (let rowOffset = firstIndex; rowOffset < endIndex; rowOffset += widthCells) {
        for (let column = 0; column < columnCount; column++) {
            if (colors[rowOffset + column] !== color) {
                return null;
            }
        }
    }
    return color;
}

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

async function sampleArtworkColors(image, options, scheduler) {
    const { flatGrid, noiseModel } = await flattenImage(image, options, scheduler.createStage(0, 0.7));
    const columnSpans = getCellSpans(flatGrid.widthCells, options.widthCells);
    const rowSpans = getCellSpans(flatGrid.heightCells, options.heightCells);
    const getCellColor = (x, y) =>
        getUniformColor(flatGrid, columnSpans[x], rowSpans[y]) ??
        getDominantColor(flatGrid, columnSpans[x], rowSpans[y]);
    const colorGrid = await computeColorGrid(options, getCellColor, scheduler.createStage(0.7, 0.85));
    await restoreOutlines(colorGrid, flatGrid, scheduler.createStage(0.85, 0.95));
    // JPEG ringing covers many pixels but dominates few cells, so a second pass removes more of it.
    return noiseModel ? snapToFlatColors(colorGrid, { noiseModel }, scheduler.createStage(0.95, 1)) : colorGrid;
}

/**
 * Returns a color grid in which each cell has the color that covers most of it, and thin outlines stay connected.
 * A grid with one cell for each pixel of a sprite, enlarged or not, gets a copy of that sprite.
 */
export async function sampleDominantColors(image, options, scheduler) {
    const { widthCells, heightCells, stageCache } = options;
    if (image.width === widthCells && image.height === heightCells) {
        return readPixelGrid(image, scheduler);
    }
    const blocks = await stageCache.getResult(image, ['pixelBlocks'], () =>
        findPixelBlocks(image, scheduler.createStage(0, 0.1)),
    );
    const spriteSize = blocks && getBlockGridSize(blocks);
    return spriteSize?.widthCells === widthCells && spriteSize.heightCells === heightCells
        ? sampleBlockColors(image, blocks, scheduler.createStage(0.1, 1))
        : sampleArtworkColors(image, options, scheduler.createStage(0.1, 1));
}
