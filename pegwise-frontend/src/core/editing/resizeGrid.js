/**
 * Returns the `{ widthCells, heightCells, cells, progress }` of `project` on a grid of another size, without scaling.
 * `anchor` is the point that stays fixed, as `{ x, y }` fractions of the grid. Cells outside the new grid are dropped.
 */
export function resizeGrid(project, { widthCells, heightCells, anchor }) {
    // Truncation makes the inverse resize restore the original position.
    const offsetX = Math.trunc((widthCells - project.widthCells) * anchor.x);
    const offsetY = Math.trunc((heightCells - project.heightCells) * anchor.y);
    const columnCount = Math.min(widthCells, project.widthCells);
    const rowCount = Math.min(heightCells, project.heightCells);
    const cells = new Uint16Array(widthCells * heightCells);
    const progress = new Uint8Array(cells.length);

    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        const sourceIndex = (rowIndex + Math.max(0, -offsetY)) * project.widthCells + Math.max(0, -offsetX);
        const targetIndex = (rowIndex + Math.max(0, offsetY)) * widthCells + Math.max(0, offsetX);
        cells.set(project.cells.subarray(sourceIndex, sourceIndex + columnCount), targetIndex);
        progress.set(project.progress.subarray(sourceIndex, sourceIndex + columnCount), targetIndex);
    }
    return { widthCells, heightCells, cells, progress };
}
