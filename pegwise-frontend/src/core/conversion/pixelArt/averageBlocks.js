import { addColor, createColorSum, getMeanColor } from '../../color/colorSum.js';
import { computeColorGrid, NO_COLOR } from '../sampling/colorGrid.js';
import { createPixelReader } from '../sampling/pixelReaders.js';
import { getBlockGridSize } from './findPixelBlocks.js';

// In pixels. A pixel that a block covers only in part may have the next block's color.
const EDGE_MARGIN = 0.3;
// In pixels. Interpolation leaves a block's own color only at its center.
const CENTER_RADIUS = 0.6;

/** Returns the pixels `{ start, end }` within `radius` of each of `centers`. */
function listPixelRanges(centers, radius, pixelCount) {
    return centers.map((center) => ({
        start: Math.max(Math.round(center - radius), 0),
        end: Math.min(Math.round(center + radius), pixelCount),
    }));
}

/** Returns a color grid with the mean color of each of the `blocks` that `findPixelBlocks` found in `image`. */
export function averageBlocks(image, blocks, scheduler) {
    const { columns, rows, isLossless, isInterpolated } = blocks;
    const radius = isInterpolated ? CENTER_RADIUS : columns.size / 2 - EDGE_MARGIN;
    const columnRanges = listPixelRanges(columns.centers, radius, image.width);
    const rowRanges = listPixelRanges(rows.centers, radius, image.height);
    const getPixelColor = createPixelReader(image);

    function getBlockColor(column, row) {
        const centerColor = getPixelColor(Math.floor(columns.centers[column]), Math.floor(rows.centers[row]));
        if (isLossless || centerColor === NO_COLOR) {
            return centerColor;
        }
        const colorSum = createColorSum();
        for (let y = rowRanges[row].start; y < rowRanges[row].end; y++) {
            for (let x = columnRanges[column].start; x < columnRanges[column].end; x++) {
                const color = getPixelColor(x, y);
                addColor(colorSum, color, color === NO_COLOR ? 0 : 1);
            }
        }
        return getMeanColor(colorSum);
    }
    return computeColorGrid(getBlockGridSize(blocks), getBlockColor, scheduler);
}
