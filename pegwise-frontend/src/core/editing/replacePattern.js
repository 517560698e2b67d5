/**
 * Replaces the colors of the whole pattern with those of `pattern`, which has the same size, as one operation that
 * also sets `fields`. A cell that keeps its bead keeps its mark. A change of `brandId` starts a new palette and
 * changes every bead.
 */
export function replacePattern(session, pattern, fields = {}) {
    const { brandId, cells } = session.getProject();
    const cellCount = cells.length;
    const isBrandChanged = (fields.brandId ?? brandId) !== brandId;

    session.beginOperation('conversion');
    session.setFields(isBrandChanged ? { ...fields, palette: [] } : fields);
    const sessionValues = [null, ...pattern.palette].map(session.resolveCellValue);

    const cellIndices = new Uint32Array(cellCount);
    const cellValues = new Uint16Array(cellCount);
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        cellIndices[cellIndex] = cellIndex;
        cellValues[cellIndex] = sessionValues[pattern.cells[cellIndex]];
    }
    session.setCells(cellIndices, cellValues);
    if (isBrandChanged) {
        session.setMarks(cellIndices, false);
    }
    return session.commitOperation();
}
