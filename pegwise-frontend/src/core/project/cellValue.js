/** The value of a cell without a bead. Any other value `n` means `palette[n - 1]`. */
export const EMPTY_CELL = 0;

/** Returns the cell value of the color with `code`, or `EMPTY_CELL` when `palette` does not contain it. */
export function findCellValue(palette, code) {
    return palette.findIndex((color) => color.code === code) + 1;
}
