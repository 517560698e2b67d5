import { clampNumber } from '../math/clampNumber.js';

/** Returns the largest size in whole cells that has the proportions of `image` and fits inside the grid. */
export function getFittedSize({ widthCells, heightCells }, image) {
    return {
        widthCells: clampNumber(Math.round((heightCells * image.width) / image.height), 1, widthCells),
        heightCells: clampNumber(Math.round((widthCells * image.height) / image.width), 1, heightCells),
    };
}

/** Returns `pattern` centered in a grid that is at least as large, with empty margins. */
export function centerPattern(pattern, { widthCells, heightCells }) {
    const left = Math.floor((widthCells - pattern.widthCells) / 2);
    const top = Math.floor((heightCells - pattern.heightCells) / 2);
    const cells = new Uint16Array(widthCells * heightCells);
    for (let y = 0; y < pattern.heightCells; y++) {
        const row = pattern.cells.subarray(y * pattern.widthCells, (y + 1) * pattern.widthCells);
        cells.set(row, (top + y) * widthCells + left);
    }
    return { widthCells, heightCells, cells, palette: pattern.palette };
}
