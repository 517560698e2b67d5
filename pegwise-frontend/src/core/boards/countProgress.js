import { EMPTY_CELL } from '../project/cellValue.js';
import { getBoardGridSize } from './boardLayout.js';

/** Returns the number of beads in a project, and how many of them are marked. */
export function countProgress({ cells, progress }) {
    const cellCount = cells.length;
    let beadCount = 0;
    let markedCount = 0;
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        if (cells[cellIndex] !== EMPTY_CELL) {
            beadCount++;
            markedCount += progress[cellIndex];
        }
    }
    return { beadCount, markedCount };
}

/** Returns the same counts for each board, as two arrays indexed by board index. */
export function countBoardProgress(project) {
    const { widthCells, heightCells, boardW, boardH, cells, progress } = project;
    const { columnCount, rowCount } = getBoardGridSize(project);
    // A board has at most 100 * 100 pegs, so a count fits 16 bits.
    const beadCounts = new Uint16Array(columnCount * rowCount);
    const markedCounts = new Uint16Array(columnCount * rowCount);
    let cellIndex = 0;
    for (let y = 0; y < heightCells; y++) {
        const rowEndIndex = cellIndex + widthCells;
        for (let boardIndex = Math.floor(y / boardH) * columnCount; cellIndex < rowEndIndex; boardIndex++) {
            const endIndex = cellIndex + boardW < rowEndIndex ? cellIndex + boardW : rowEndIndex;
            let beadCount = 0;
            let markedCount = 0;
            for (; cellIndex < endIndex; cellIndex++) {
                if (cells[cellIndex] !== EMPTY_CELL) {
                    beadCount++;
                    markedCount += progress[cellIndex];
                }
            }
            beadCounts[boardIndex] += beadCount;
            markedCounts[boardIndex] += markedCount;
        }
    }
    return { beadCounts, markedCounts };
}
