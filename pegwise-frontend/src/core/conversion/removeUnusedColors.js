import { mapCellValues } from './mapCellValues.js';

/** Returns a copy of the pattern whose palette has only the colors that its cells use, in the same order. */
export function removeUnusedColors({ widthCells, heightCells, cells, palette }) {
    const cellCount = cells.length;
    const usageFlags = new Uint8Array(palette.length + 1);
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        usageFlags[cells[cellIndex]] = 1;
    }

    const usedColors = [];
    const valueMap = new Uint16Array(palette.length + 1);
    palette.forEach((color, paletteIndex) => {
        if (usageFlags[paletteIndex + 1] === 1) {
            usedColors.push(color);
            valueMap[paletteIndex + 1] = usedColors.length;
        }
    });
    return { widthCells, heightCells, cells: mapCellValues(cells, valueMap), palette: usedColors };
}
