import { convertHexToLab } from '../color/convertHexToLab.js';

/** The character at index `n` stands for cell value `n` in the rows of a gallery design. */
export const CELL_CHARACTERS = '.abcdefghijklmnopqrstuvwxyz';

/** Returns a palette color that belongs to no brand. Its hex value serves as its code. */
function createDesignColor(hex) {
    return { code: hex, hex, lab: convertHexToLab(hex) };
}

/** Returns the pattern of an entry of assets/gallery/patterns.json, in the design's own colors. */
export function parseDesignPattern({ colors, rows }) {
    return {
        widthCells: rows[0].length,
        heightCells: rows.length,
        cells: Uint16Array.from(rows.join(''), (character) => CELL_CHARACTERS.indexOf(character)),
        palette: colors.map(createDesignColor),
    };
}
