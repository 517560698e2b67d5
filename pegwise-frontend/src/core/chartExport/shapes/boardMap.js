import { getBoardCount } from '../../boards/boardLayout.js';
import { getBoardRegion, hasBeadInRegion } from '../pegGrid.js';
import { createGroup, createLabels, createPath, createRectangle, INK_COLORS, roundLength } from './primitives.js';

// `frame` is the result of `fitPattern` for the peg grid. Lengths are in mm on paper.

const MIN_OUTLINED_BOARD_SIZE = 0.9;
const MIN_NUMBERED_BOARD_SIZE = 2.4;
const MAX_NUMBER_FONT_SIZE = 5;
const NUMBER_FILL_RATIO = 0.8;
const LINE_STYLE = { stroke: INK_COLORS.text, strokeWidth: 0.15 };
const FADE_STYLE = { fill: INK_COLORS.paper, opacity: 0.6 };
const HIGHLIGHT_LINE_WIDTH = 0.6;
const HIGHLIGHT_OPACITY = 0.15;

function getRegionRectangle(region, { x, y, cellSize }) {
    return {
        x: x + region.x * cellSize,
        y: y + region.y * cellSize,
        width: region.width * cellSize,
        height: region.height * cellSize,
    };
}

function getEdgeOffsets(cellCount, boardSize, cellSize) {
    const edgeCount = boardSize * cellSize < MIN_OUTLINED_BOARD_SIZE ? 0 : Math.ceil(cellCount / boardSize) - 1;
    return Array.from({ length: edgeCount }, (_, edgeIndex) => roundLength((edgeIndex + 1) * boardSize * cellSize));
}

/** Returns the shapes that fade the picture in `frame` and outline the boards over it. */
export function createBoardOutlines({ project, pegGrid }, frame) {
    const [width, height] = [frame.width, frame.height].map(roundLength);
    const pathData = [
        ...getEdgeOffsets(pegGrid.widthCells, project.boardW, frame.cellSize).map((x) => `M${x} 0v${height}`),
        ...getEdgeOffsets(pegGrid.heightCells, project.boardH, frame.cellSize).map((y) => `M0 ${y}h${width}`),
    ].join('');
    return [
        createRectangle(frame, FADE_STYLE),
        createGroup([createPath(pathData, LINE_STYLE)], { x: frame.x, y: frame.y }),
        createRectangle(frame, LINE_STYLE),
    ];
}

/** Returns each board's number, pale for an empty board, or nothing when the numbers would be unreadable. */
export function createBoardNumbers({ project, pegGrid }, frame) {
    if (Math.min(project.boardW, project.boardH) * frame.cellSize < MIN_NUMBERED_BOARD_SIZE) {
        return [];
    }
    return Array.from({ length: getBoardCount(project) }, (_, boardIndex) => {
        const region = getBoardRegion(project, boardIndex);
        const { x, y, width, height } = getRegionRectangle(region, frame);
        const boardFontSize = Math.min(MAX_NUMBER_FONT_SIZE, (project.boardH * frame.cellSize) / 2);
        return createLabels(String(boardIndex + 1), {
            points: [{ x: roundLength(x + width / 2), y: roundLength(y + height / 2) }],
            fontSize: Math.min(boardFontSize, height * NUMBER_FILL_RATIO),
            maxWidth: width * NUMBER_FILL_RATIO,
            color: hasBeadInRegion(pegGrid, region) ? INK_COLORS.black : INK_COLORS.peg,
        });
    });
}

export function createRegionHighlight(region, frame, color) {
    const rectangle = getRegionRectangle(region, frame);
    return [
        createRectangle(rectangle, { fill: color, opacity: HIGHLIGHT_OPACITY }),
        createRectangle(rectangle, { stroke: color, strokeWidth: HIGHLIGHT_LINE_WIDTH }),
    ];
}
