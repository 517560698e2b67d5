// Smaller cells are flat squares.
const MIN_SHADED_CELL_SIZES = { beads: 3, chart: 4, ironed: 3, flat: Infinity };
export const MIN_LABEL_CELL_SIZE = 16;

/** Only the shader draws flags, so it runs at every size while cells are flagged. */
export function shouldShadeCells({ appearance, cellSize }) {
    return cellSize >= MIN_SHADED_CELL_SIZES[appearance.view] || appearance.flaggedCells !== null;
}

/** Returns `'minified'`, `'flat'`, or the cell size that the shader draws for. Cells of equal level look the same. */
export function getDetailLevel({ appearance, cellSize, pixelRatio }) {
    if (shouldShadeCells({ appearance, cellSize })) {
        return cellSize;
    }
    return cellSize * pixelRatio < 1 ? 'minified' : 'flat';
}

export function shouldDrawLabels({ appearance, typeface, cellSize }) {
    return appearance.view === 'chart' && Boolean(typeface) && cellSize >= MIN_LABEL_CELL_SIZE;
}
