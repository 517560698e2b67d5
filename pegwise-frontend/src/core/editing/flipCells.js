/** Returns a copy of the row-major `cells`, flipped in `direction`: `'horizontal'` or `'vertical'`. */
export function flipCells({ cells, widthCells }, direction) {
    // A vertical flip is a half turn followed by a horizontal flip.
    const flippedCells = direction === 'vertical' ? cells.slice().reverse() : cells.slice();
    for (let rowStart = 0; rowStart < cells.length; rowStart += widthCells) {
        flippedCells.subarray(rowStart, rowStart + widthCells).reverse();
    }
    return flippedCells;
}
