// Smaller cells are flat squares in every view.
const MIN_SHADED_CELL_SIZE = 4;
const MIN_LABEL_CELL_SIZE = 16;

/** Returns `'minified'`, `'flat'`, or the cell size that the shader draws for. Cells of equal level look the same. */
export function getDetailLevel({ appearance, cellSize, pixelRatio }) {
    if (cellSize * pixelRatio < 1) {
        return 'minified';
    }
    return appearance.view === 'flat' || cellSize < MIN_SHADED_CELL_SIZE ? 'flat' : cellSize;
}

export function shouldDrawLabels({ appearance, typeface, cellSize }) {
    return appearance.view === 'chart' && Boolean(typeface) && cellSize >= MIN_LABEL_CELL_SIZE;
}
