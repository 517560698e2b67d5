import { EMPTY_CELL } from '../../project/cellValue.js';
import { NO_COLOR } from '../sampling/colorGrid.js';

/** Gives the nearest bead to each cell that is empty in `cells` but has a color in the grid. Returns `cells`. */
export async function matchColors({ widthCells, heightCells, colors }, { matcher, cells }, scheduler) {
    await scheduler.runSteps(heightCells, (y) => {
        const endIndex = (y + 1) * widthCells;
        for (let cellIndex = y * widthCells; cellIndex < endIndex; cellIndex++) {
            if (cells[cellIndex] === EMPTY_CELL && colors[cellIndex] !== NO_COLOR) {
                cells[cellIndex] = matcher.findNearestIndexByRgb(colors[cellIndex]) + 1;
            }
        }
    });
    return cells;
}
