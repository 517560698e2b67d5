/** Returns the indices of the up to four cells that share a side with a cell. */
export function getNeighborIndices({ widthCells, heightCells }, cellIndex) {
    const x = cellIndex % widthCells;
    const hasLeft = x > 0;
    const hasRight = x < widthCells - 1;
    const hasTop = cellIndex >= widthCells;
    const hasBottom = cellIndex < widthCells * (heightCells - 1);
    const indices = [cellIndex - 1, cellIndex + 1, cellIndex - widthCells, cellIndex + widthCells];
    if (hasLeft && hasRight && hasTop && hasBottom) {
        return indices;
    }
    const sideFlags = [hasLeft, hasRight, hasTop, hasBottom];
    return indices.filter((_, sideIndex) => sideFlags[sideIndex]);
}
