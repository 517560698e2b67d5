/** Returns a copy of `cells` with each value `n` replaced by `valueMap[n]`. */
export function mapCellValues(cells, valueMap) {
    const cellCount = cells.length;
    const mappedCells = new Uint16Array(cellCount);
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        mappedCells[cellIndex] = valueMap[cells[cellIndex]];
    }
    return mappedCells;
}
