import { NO_COLOR } from '../sampling/colorGrid.js';

/** Returns the cell value of the nearest bead for each cell of a color grid. */
export async function matchColors({ widthCells, heightCells, colors }, matcher, scheduler) {
    const cells = new Uint16Array(colors.length);
    await scheduler.runSteps(heightCells, (y) => {
        const endIndex = (y + 1) * widthCells;
        for (let cellIndex = y * widthCells; cellIndex < endIndex; cellIndex++) {
            const color = colors[cellIndex];
            if (color !== NO_COLOR) {
                cells[cellIndex] = matcher.findNearestIndexByRgb(color) + 1;
            }
        }
    });
    return cells;
}
