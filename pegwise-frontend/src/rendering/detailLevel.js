// Smaller cells are flat squares.
const MIN_SHADED_CELL_SIZES = { beads: 3, chart: 4, ironed: 4, flat: Infinity };
const MIN_LABEL_CELL_SIZE = 16;

/** Returns `'minified'`, `'flat'`, or the cell size that the shader draws for. Cells of equal level look the same. */
export function getDetailLevel({ appearance, cellSize, pixelRatio }) {
    if (cellSize * pixelRatio < 1) {
        return 'minified';
    }
    return cellSize < MIN_SHADED_CELL_SIZES[appearance.view] ? 'flat' : cellSize;
}

export function shouldDrawLabels({ appearance, typeface, cellSize }) {
    return appearance.view === 'chart' && Boolean(typeface) && cellSize >= MIN_LABEL_CELL_SIZE;
}
