// Each function returns a Map from cell value to geometry, for cells of `cellSize` units. A color is then one shape.

function appendItem(itemsByValue, cellValue, item) {
    const items = itemsByValue.get(cellValue);
    if (items) {
        items.push(item);
    } else {
        itemsByValue.set(cellValue, [item]);
    }
}

/** Returns the path data that fills each value's cells, with one rectangle per horizontal run. */
export function getRunPaths({ widthCells, heightCells, cells }, cellSize) {
    const runsByValue = new Map();
    for (let y = 0; y < heightCells; y++) {
        const rowOffset = y * widthCells;
        let startX = 0;
        for (let x = 1; x <= widthCells; x++) {
            const cellValue = cells[rowOffset + startX];
            if (x === widthCells || cells[rowOffset + x] !== cellValue) {
                const width = (x - startX) * cellSize;
                appendItem(
                    runsByValue,
                    cellValue,
                    `M${startX * cellSize} ${y * cellSize}h${width}v${cellSize}h-${width}z`,
                );
                startX = x;
            }
        }
    }
    return new Map(Array.from(runsByValue, ([cellValue, runs]) => [cellValue, runs.join('')]));
}

/** Returns the `{ x, y }` centers of each value's cells. */
export function getCellCenters({ widthCells, heightCells, cells }, cellSize) {
    const pointsByValue = new Map();
    for (let y = 0; y < heightCells; y++) {
        for (let x = 0; x < widthCells; x++) {
            const point = { x: x * cellSize + cellSize / 2, y: y * cellSize + cellSize / 2 };
            appendItem(pointsByValue, cells[y * widthCells + x], point);
        }
    }
    return pointsByValue;
}
