import { isLightColor } from '../../color/isLightColor.js';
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

const LIGHT_LINE_STYLE = { stroke: INK_COLORS.paper, strokeWidth: 0.6, opacity: 0.65 };
const DARK_LINE_STYLE = { stroke: INK_COLORS.black, strokeWidth: 0.6, opacity: 0.3 };
const GUIDE_LINE_STYLE = { stroke: INK_COLORS.text, strokeWidth: 1.3 };
// A light edge keeps a guide line visible between dark beads.
const GUIDE_HALO_STYLE = { stroke: INK_COLORS.paper, strokeWidth: 2.3, opacity: 0.7 };
const BOARD_LINE_WIDTH = 2.4;
const FRAME_STYLE = { stroke: INK_COLORS.text, strokeWidth: 1.8 };

// In multiples of the ruler's font size.
const RULER_OFFSET = 1.15;
const MIN_FULLY_NUMBERED_CELL_SIZE = 1.5;

/** Returns the path data of the grid lines at the cell offsets that `getOffsets(axis)` returns. */
function getLinePathData({ columns, rows }, getOffsets) {
    return [
        ...getOffsets(columns).map((offset) => `M${offset * CELL_UNITS} 0v${rows.numbers.length * CELL_UNITS}`),
        ...getOffsets(rows).map((offset) => `M0 ${offset * CELL_UNITS}h${columns.numbers.length * CELL_UNITS}`),
    ].join('');
}

function createCells(pattern, axes) {
    const runPaths = getRunPaths(pattern, CELL_UNITS);
    const darkShapes = [];
    const lightShapes = [];
    getCellCenters(pattern, CELL_UNITS).forEach((points, cellValue) => {
        if (cellValue === EMPTY_CELL) {
            lightShapes.push(createDots(points, { diameter: PEG_DIAMETER, color: INK_COLORS.peg }));
            return;
        }
        const { hex, label } = pattern.palette[cellValue - 1];
        const labelStyle = { fontSize: LABEL_FONT_SIZE, maxWidth: LABEL_MAX_WIDTH, color: getLabelColor(hex) };
        const shapes = isLightColor(hex) ? lightShapes : darkShapes;
        shapes.push(createPath(runPaths.get(cellValue), { fill: hex }), createLabels(label, { points, ...labelStyle }));
    });

    // Any one line color disappears on some bead. The light fills cover the light lines, which remain on dark beads only.
    const pathData = getLinePathData(axes, ({ numbers }) => numbers.map((_, offset) => offset));
    return [
        ...darkShapes,
        createPath(pathData, LIGHT_LINE_STYLE),
        ...lightShapes,
        createPath(pathData, DARK_LINE_STYLE),
    ];
}

function createHeavyLines({ widthCells, heightCells }, axes, accentColor) {
    const guidePathData = getLinePathData(axes, ({ numbers }) =>
        numbers.flatMap((number, offset) => (number % GUIDE_INTERVAL === 0 ? [offset + 1] : [])),
    );
    const boardPathData = getLinePathData(axes, ({ boardEdges }) => boardEdges);
    return [
        createPath(guidePathData, GUIDE_HALO_STYLE),
        createPath(guidePathData, GUIDE_LINE_STYLE),
        createPath(boardPathData, { stroke: accentColor, strokeWidth: BOARD_LINE_WIDTH }),
        createRectangle({ x: 0, y: 0, width: widthCells * CELL_UNITS, height: heightCells * CELL_UNITS }, FRAME_STYLE),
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
    const cellShapes = [...createCells(pattern, axes), ...createHeavyLines(pattern, axes, accentColor)];
    const cellGroup = createGroup(cellShapes, { scale: cellSize / CELL_UNITS });
    return createGroup([cellGroup, ...createRulers(axes, cellSize, rulerFontSize)], { x, y });
}
