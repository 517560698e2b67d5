import { expandRectangle, intersectRectangles } from '../../core/math/rectangle.js';
import { RULER_SIZE } from '../../core/viewport/canvasLayout.js';
import { getVisibleArea } from '../../core/viewport/viewport.js';
import { colors } from '../../styles/tokens.js';
import { drawGridLines } from '../drawGridLines.js';
import { drawRuler } from '../drawRuler.js';
import { fillRectangle } from '../fillRectangle.js';

const OUTLINE_WIDTH = 2;
const BORDER_WIDTH = 1;

// Each pairs a light and a dark color, so that the line shows on any bead.
const OUTLINE_STYLE = { color: colors.accent, borderColor: colors.textPrimary };
const AXIS_STYLE = { color: colors.success, borderColor: colors.surface };

function getCanvasRectangle(area, { x, y, cellSize }) {
    'worklet';
    return {
        x: x + area.x * cellSize,
        y: y + area.y * cellSize,
        width: area.width * cellSize,
        height: area.height * cellSize,
    };
}

/** Fills `rectangles`, and draws one border around their union. */
function fillWithBorder(canvas, rectangles, { color, borderColor }) {
    'worklet';
    rectangles.forEach((rectangle) => fillRectangle(canvas, expandRectangle(rectangle, BORDER_WIDTH), borderColor));
    rectangles.forEach((rectangle) => fillRectangle(canvas, rectangle, color));
}

/** Draws `lines`, which are rectangles with a width or a height of 0. */
function drawLines(canvas, lines, style) {
    'worklet';
    const rectangles = lines.map((line) => expandRectangle(line, OUTLINE_WIDTH / 2));
    fillWithBorder(canvas, rectangles, style);
}

/** Draws the line outside `rectangle`, so that it hides nothing of small cells. */
function drawOutline(canvas, rectangle) {
    'worklet';
    const { x, y, width, height } = expandRectangle(rectangle, OUTLINE_WIDTH / 2);
    const edges = [
        { x, y, width, height: 0 },
        { x, y: y + height, width, height: 0 },
        { x, y, width: 0, height },
        { x: x + width, y, width: 0, height },
    ];
    drawLines(canvas, edges, OUTLINE_STYLE);
}

function drawSymmetryAxes(canvas, { x, y, width, height }, { isLeftRight, isTopBottom }) {
    'worklet';
    const axes = [];
    if (isLeftRight) {
        axes.push({ x: x + width / 2, y, width: 0, height });
    }
    if (isTopBottom) {
        axes.push({ x, y: y + height / 2, width, height: 0 });
    }
    drawLines(canvas, axes, AXIS_STYLE);
}

/** Draws the rulers along the grid's top and left edges, or along the canvas's once those edges are out of view. */
function drawStickyRulers(canvas, { layout, transform, rowRectangle, font }) {
    'worklet';
    const { canvasBounds, gridBounds } = layout;
    const { cellSize } = transform;
    const { x, y, width, height } = intersectRectangles(getCanvasRectangle(gridBounds, transform), {
        x: RULER_SIZE,
        y: RULER_SIZE,
        width: canvasBounds.width,
        height: canvasBounds.height,
    });
    const top = { x, y: y - RULER_SIZE, width, height: RULER_SIZE };
    const left = { x: x - RULER_SIZE, y, width: RULER_SIZE, height };
    const strips = [
        { ...left, y: top.y, height: RULER_SIZE + height },
        { ...top, x: left.x, width: RULER_SIZE + width },
    ];

    fillWithBorder(canvas, strips, { color: colors.surface, borderColor: colors.borderStrong });
    if (rowRectangle) {
        const rowStrip = { x: left.x, y: rowRectangle.y, width: RULER_SIZE, height: rowRectangle.height };
        fillRectangle(canvas, intersectRectangles(rowStrip, left), colors.accent);
    }
    if (font) {
        drawRuler(canvas, {
            bounds: top,
            isVertical: false,
            origin: transform.x,
            cellSize,
            cellCount: gridBounds.width,
            font,
        });
        drawRuler(canvas, {
            bounds: left,
            isVertical: true,
            origin: transform.y,
            cellSize,
            cellCount: gridBounds.height,
            font,
        });
    }
}

/**
 * Draws one frame of the interactive canvas, on the UI thread. `patternPicture` comes from `recordPattern`. It,
 * `selectedArea`, and the `rulerFont`, `boardSize`, `symmetry` and `highlightedRow` of `decoration` may be `null`.
 */
export function drawCanvasFrame(canvas, { layout, transform, patternPicture, selectedArea, decoration }) {
    'worklet';
    const { boardColor, hasGrid, boardSize, isMirrored, pixelRatio, symmetry, highlightedRow, rulerFont } = decoration;
    const { gridBounds } = layout;
    const gridRectangle = getCanvasRectangle(gridBounds, transform);
    const rowRectangle =
        highlightedRow === null
            ? null
            : getCanvasRectangle({ x: 0, y: highlightedRow, width: gridBounds.width, height: 1 }, transform);

    fillWithBorder(canvas, [gridRectangle], { color: boardColor, borderColor: colors.borderStrong });
    if (patternPicture) {
        canvas.save();
        canvas.translate(transform.x, transform.y);
        canvas.scale(transform.cellSize, transform.cellSize);
        canvas.drawPicture(patternPicture);
        canvas.restore();
    }
    const area = getVisibleArea(layout, transform);
    drawGridLines(canvas, { area, region: gridBounds, transform, pixelRatio, hasGrid, boardSize, isMirrored });
    if (symmetry) {
        drawSymmetryAxes(canvas, gridRectangle, symmetry);
    }
    if (rowRectangle) {
        drawOutline(canvas, rowRectangle);
    }
    if (selectedArea) {
        drawOutline(canvas, getCanvasRectangle(selectedArea, transform));
    }
    drawStickyRulers(canvas, { layout, transform, rowRectangle, font: rulerFont });
}
