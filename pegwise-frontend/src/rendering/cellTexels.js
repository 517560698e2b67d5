import { convertHexToRgb } from '../core/color/convertHexToRgb.js';
import { EMPTY_CELL } from '../core/project/cellValue.js';
import { locateAreaCells } from './appearance.js';

/**
 * A texel holds a bead's color, and its alpha byte holds the bead's state. Each value is also the opacity of that
 * state, so the flat view draws the texels without a shader. An empty cell is 0.
 */
export const STATE_ALPHAS = { faded: 41, marked: 102, flagged: 230, normal: 255 };

/** The shader reads each cell's neighbors, so a tile's texels extend this many cells past its area. */
export const TILE_MARGIN = 1;

// RGBA bytes, read as one little-endian integer.
const ALPHA_SHIFT = 24;
const RGB_MASK = 0xffffff;

const texelTablesByPalette = new WeakMap();

function convertHexToTexel(hex) {
    const [red, green, blue] = convertHexToRgb(hex);
    return red | (green << 8) | (blue << 16) | (STATE_ALPHAS.normal << ALPHA_SHIFT);
}

/** Returns the texel of each cell value. */
function getTexelTable(palette) {
    if (!texelTablesByPalette.has(palette)) {
        texelTablesByPalette.set(palette, Int32Array.from([0, ...palette.map(({ hex }) => convertHexToTexel(hex))]));
    }
    return texelTablesByPalette.get(palette);
}

/** Returns `getStateAlpha(cellIndex)` for the beads of `pattern`, or `null` when all are in the normal state. */
export function createStateReader({ cells, progress }, { hasMarks, isolatedCellValue, flaggedCells }) {
    if (flaggedCells) {
        return (cellIndex) => (flaggedCells[cellIndex] ? STATE_ALPHAS.flagged : STATE_ALPHAS.faded);
    }
    if (!hasMarks && isolatedCellValue === null) {
        return null;
    }
    return (cellIndex) => {
        if (isolatedCellValue !== null && cells[cellIndex] !== isolatedCellValue) {
            return STATE_ALPHAS.faded;
        }
        return hasMarks && progress[cellIndex] === 1 ? STATE_ALPHAS.marked : STATE_ALPHAS.normal;
    };
}

/** Returns one unpremultiplied RGBA texel for each cell of `area`, row by row, as an `Int32Array`. */
export function createCellTexels(pattern, area, appearance) {
    const { cells, widthCells } = pattern;
    const { x, y, width, height, firstCellIndex, columnStride } = locateAreaCells(pattern, area, appearance);
    const texelTable = getTexelTable(pattern.palette);
    const getStateAlpha = createStateReader(pattern, appearance);
    const texels = new Int32Array(area.width * area.height);

    for (let rowOffset = 0; rowOffset < height; rowOffset++) {
        const startTexelIndex = (y - area.y + rowOffset) * area.width + x - area.x;
        const endTexelIndex = startTexelIndex + width;
        let cellIndex = firstCellIndex + rowOffset * widthCells;
        for (let texelIndex = startTexelIndex; texelIndex < endTexelIndex; texelIndex++) {
            const cellValue = cells[cellIndex];
            texels[texelIndex] =
                getStateAlpha && cellValue !== EMPTY_CELL
                    ? (texelTable[cellValue] & RGB_MASK) | (getStateAlpha(cellIndex) << ALPHA_SHIFT)
                    : texelTable[cellValue];
            cellIndex += columnStride;
        }
    }
    return texels;
}
