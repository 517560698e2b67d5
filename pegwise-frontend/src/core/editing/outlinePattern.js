function findOutlineIndices({ widthCells, cells }) {
    const cellCount = cells.length;
    const outlineIndices = [];
    for (let rowStart = 0; rowStart < cellCount; rowStart += widthCells) {
        const rowEnd = rowStart + widthCells - 1;
        for (let cellIndex = rowStart; cellIndex <= rowEnd; cellIndex++) {
            // An empty cell is 0 and a row outside the pattern reads as undefined, so only a bead is truthy.
            const isOutline =
                !cells[cellIndex] &&
                (cells[cellIndex - widthCells] ||
                    cells[cellIndex + widthCells] ||
                    (cellIndex > rowStart && cells[cellIndex - 1]) ||
                    (cellIndex < rowEnd && cells[cellIndex + 1]));
            if (isOutline) {
                outlineIndices.push(cellIndex);
            }
        }
    }
    return outlineIndices;
}

/** Puts `color` on each empty cell that shares an edge with a bead, as one operation. Returns the count of those cells. */
export function outlinePattern(session, color) {
    const outlineIndices = findOutlineIndices(session.getProject());
    session.beginOperation('edit');
    session.setCells(outlineIndices, session.resolveCellValue(color));
    session.commitOperation();
    return outlineIndices.length;
}
