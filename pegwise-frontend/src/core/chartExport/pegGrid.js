import { getBoard, getBoardIndex } from '../boards/boardLayout.js';
import { extractBoardPattern } from '../boards/boardPattern.js';
import { EMPTY_CELL } from '../project/cellValue.js';
import { getPatternBounds } from '../project/getPatternBounds.js';

// The peg grid is the pattern as it lies on the joined boards: mirrored when the project is, and padded with the unused
// leading pegs, so that every board starts at a multiple of the board size. A region is an `{ x, y, width, height }` in it.

function getLeadingPegCount(project) {
    return getBoard(project, getBoardIndex(project, 0, 0)).leadingPegCount;
}

export function createPegGrid(project) {
    return extractBoardPattern(project, {
        ...getPatternBounds(project),
        isMirrored: project.isMirrored,
        leadingPegCount: getLeadingPegCount(project),
    });
}

/** Returns the region of the whole pattern, without the leading pegs. */
export function getPatternRegion(project) {
    return { x: getLeadingPegCount(project), y: 0, width: project.widthCells, height: project.heightCells };
}

export function getBoardRegion(project, boardIndex) {
    const board = getBoard(project, boardIndex);
    return {
        x: board.columnIndex * project.boardW,
        y: board.y,
        width: board.leadingPegCount + board.width,
        height: board.height,
    };
}

export function extractRegionPattern(pegGrid, region) {
    return extractBoardPattern(pegGrid, { ...region, isMirrored: false, leadingPegCount: 0 });
}

export function hasBeadInRegion({ widthCells, cells }, region) {
    for (let y = region.y; y < region.y + region.height; y++) {
        const startIndex = y * widthCells + region.x;
        for (let cellIndex = startIndex; cellIndex < startIndex + region.width; cellIndex++) {
            if (cells[cellIndex] !== EMPTY_CELL) {
                return true;
            }
        }
    }
    return false;
}

/** Returns `{ firstNumber, lastNumber }` for each row of boards that `region` touches, from the top. */
export function getBoardNumberRanges(project, { x, y, width, height }) {
    const { boardW, boardH } = project;
    const edgeColumnIndices = [Math.floor(x / boardW), Math.floor((x + width - 1) / boardW)];
    const ranges = [];
    for (let rowIndex = Math.floor(y / boardH); rowIndex * boardH < y + height; rowIndex++) {
        const numbers = edgeColumnIndices.map((columnIndex) => getBoardIndex(project, columnIndex, rowIndex) + 1);
        ranges.push({ firstNumber: Math.min(...numbers), lastNumber: Math.max(...numbers) });
    }
    return ranges;
}
