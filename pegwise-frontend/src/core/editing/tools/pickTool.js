import { EMPTY_CELL } from '../../project/cellValue.js';

/** Picks the color of the last cell that the finger crosses. An empty cell picks nothing. */
export function startPickStroke({ session, onColorPick }) {
    const { cells, palette } = session.getProject();
    let cellValue = EMPTY_CELL;

    return {
        extendStroke({ cellIndices }) {
            if (cellIndices.length > 0) {
                cellValue = cells[cellIndices.at(-1)];
            }
        },
        finishStroke() {
            if (cellValue !== EMPTY_CELL) {
                onColorPick(palette[cellValue - 1]);
            }
        },
    };
}
