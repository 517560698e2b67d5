/** Returns the indices of the up to four cells that share a side with a cell. */
export function getNeighborIndices({ widthCells, heightCells }, cellIndex) {
    const x = cellIndex % widthCells;
    const neighborIndices = [];
    if (x > 0) {
        neighborIndices.push(cellIndex - 1);
    }
    if (x < widthCells - 1) {
        neighborIndices.push(cellIndex + 1);
    }
    if (cellIndex >= widthCells) {
        neighborIndices.push(cellIndex - widthCells);
    }
    if (cellIndex < widthCells * (heightCells - 1)) {
        neighborIndices.push(cellIndex + widthCells);
    }
    return neighborIndices;
}
