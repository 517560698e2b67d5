/** The value of an empty cell in a color grid. */
export const NO_COLOR = -1;

/** Returns a color grid: each cell's color as `0xRRGGBB`, from `getCellColor(x, y)`, before beads are chosen. */
export async function computeColorGrid({ widthCells, heightCells }, getCellColor, scheduler) {
    const colors = new Int32Array(widthCells * heightCells);
    await scheduler.runSteps(heightCells, (y) => {
        for (let x = 0; x < widthCells; x++) {
            colors[y * widthCells + x] = getCellColor(x, y);
        }
    });
    return { widthCells, heightCells, colors };
}
