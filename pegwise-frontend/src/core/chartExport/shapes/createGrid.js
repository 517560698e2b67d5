import { EMPTY_CELL } from '../../project/cellValue.js';
import { getCellCenters, getRunPaths } from './cellPaths.js';
import { GUIDE_INTERVAL } from './gridAxes.js';
import {
    createDots,
    createGroup,
    createLabels,
    createPath,
    createRectangle,
    getLabelColor,
    INK_COLORS,
    roundLength,
} from './primitives.js';

// Cells are laid out at this size and then scaled, so their coordinates are short integers in the markup.
const CELL_UNITS = 20;
const LABEL_FONT_SIZE = 9.5;
const LABEL_MAX_WIDTH = 15.5;
const PEG_DIAMETER = 3.2;

const CELL_LINE_STYLE = { stroke: INK_COLORS.outline, strokeWidth: 0.6, opacity: 0.6 };
const GUIDE_LINE_STYLE = { stroke: INK_COLORS.text, strokeWidth: 1.3 };
// A light edge keeps a guide line visible between dark beads.
const GUIDE_HALO_STYLE = { stroke: INK_COLORS.paper, strokeWidth: 2.3, opacity: 0.7 };
const BOARD_LINE_WIDTH = 2.4;
const FRAME_STYLE = { stroke: INK_COLORS.text, strokeWidth: 1.8 };

// In multiples of the ruler's font size.
const RULER_OFFSET = 1.15;
const MIN_FULLY_NUMBERED_CELL_SIZE = 1.5;

function createCells(pattern) {
    const runPaths = getRunPaths(pattern, CELL_UNITS);
    return Array.from(getCellCenters(pattern, CELL_UNITS)).flatMap(([cellValue, points]) => {
        if (cellValue === EMPTY_CELL) {
            return [createDots(points, { diameter: PEG_DIAMETER, color: INK_COLORS.peg })];
        }
        const { hex, label } = pattern.palette[cellValue - 1];
        const labelStyle = { fontSize: LABEL_FONT_SIZE, maxWidth: LABEL_MAX_WIDTH, color: getLabelColor(hex) };
        return [createPath(runPaths.get(cellValue), { fill: hex }), createLabels(label, { points, ...labelStyle })];
    });
}

function createLines({ columns, rows }, accentColor) {
    const width = columns.numbers.length * CELL_UNITS;
    const height = rows.numbers.length * CELL_UNITS;
    const getPathData = (getOffsets) =>
        [
            ...getOffsets(columns).map((offset) => `M${offset * CELL_UNITS} 0v${height}`),
            ...getOffsets(rows).map((offset) => `M0 ${offset * CELL_UNITS}h${width}`),
        ].join('');
    const cellPathData = getPathData(({ numbers }) => numbers.map((_, offset) => offset));
    const guidePathData = getPathData(({ numbers }) =>
        numbers.flatMap((number, offset) => (number % GUIDE_INTERVAL === 0 ? [offset + 1] : [])),
    );
    const boardPathData = getPathData(({ boardEdges }) => boardEdges);

    return [
        createPath(cellPathData, CELL_LINE_STYLE),
        createPath(guidePathData, GUIDE_HALO_STYLE),
        createPath(guidePathData, GUIDE_LINE_STYLE),
        createPath(boardPathData, { stroke: accentColor, strokeWidth: BOARD_LINE_WIDTH }),
        createRectangle({ x: 0, y: 0, width, height }, FRAME_STYLE),
    ];
}

function createRulers({ columns, rows }, cellSize, fontSize) {
    const nearEdge = -RULER_OFFSET * fontSize;
    const getFarEdge = (axis) => axis.numbers.length * cellSize - nearEdge;
    const isFullyNumbered = cellSize >= MIN_FULLY_NUMBERED_CELL_SIZE * fontSize;

    function createRuler({ numbers }, getPoints) {
        return numbers.flatMap((number, offset) => {
            const isGuide = number % GUIDE_INTERVAL === 0;
            if (!isFullyNumbered && !isGuide && offset > 0) {
                return [];
            }
            const points = getPoints((offset + 0.5) * cellSize);
            return [
                createLabels(String(number), {
                    points,
                    fontSize,
                    color: isGuide ? INK_COLORS.black : INK_COLORS.outline,
                }),
            ];
        });
    }

    const createPoint = (x, y) => ({ x: roundLength(x), y: roundLength(y) });
    return [
        ...createRuler(columns, (x) => [createPoint(x, nearEdge), createPoint(x, getFarEdge(rows))]),
        ...createRuler(rows, (y) => [createPoint(nearEdge, y), createPoint(getFarEdge(columns), y)]),
    ];
}

/**
 * Returns the coded grid of `pattern`, with the top left corner of its first cell at `x` and `y`. The rulers of `axes`
 * (see `createGridAxes`) lie outside the cells on all four sides.
 */
export function createGrid(pattern, { x, y, cellSize, axes, rulerFontSize, accentColor }) {
    const cellShapes = [...createCells(pattern), ...createLines(axes, accentColor)];
    const cellGroup = createGroup(cellShapes, { scale: cellSize / CELL_UNITS });
    return createGroup([cellGroup, ...createRulers(axes, cellSize, rulerFontSize)], { x, y });
}
