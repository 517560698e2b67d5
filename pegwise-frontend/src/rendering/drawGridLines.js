import { GUIDE_INTERVAL } from '../core/chartExport/shapes/gridAxes.js';
import { colors } from '../styles/tokens.js';
import { createFillPaint } from './createFillPaint.js';

// Grays that show on both black and white beads. Lines closer together than `minSpacing` are left out.
const CELL_LINE = { color: 'rgba(120, 114, 126, 0.28)', width: 0.5, minSpacing: 6 };
const GUIDE_LINE = { color: 'rgba(92, 86, 98, 0.6)', width: 1, minSpacing: 30 };
const BOARD_LINE = { color: colors.primary, width: 2, minSpacing: 8 };

// A line is thinner than its nominal width where that would cover more of its spacing than this.
const MAX_LINE_FRACTION = 0.02;

/** Draws a line every `columnInterval` columns from `firstColumn` and every `rowInterval` rows, on whole pixels. */
function drawLineSet(canvas, { area, region, transform, pixelRatio }, lineSet) {
    'worklet';
    const { style, columnInterval, rowInterval, firstColumn } = lineSet;
    const { cellSize } = transform;
    const spacing = Math.min(columnInterval, rowInterval) * cellSize;
    if (spacing < style.minSpacing) {
        return;
    }
    const linePixels = Math.max(1, Math.round(Math.min(style.width, spacing * MAX_LINE_FRACTION) * pixelRatio));
    const lineWidth = linePixels / pixelRatio;
    const getLineStart = (center) => Math.round(center * pixelRatio - linePixels / 2) / pixelRatio;
    const paint = createFillPaint(style.color);

    const top = transform.y + area.y * cellSize;
    const lastColumn = Math.min(area.x + area.width, region.width - 1);
    let column = firstColumn + Math.ceil((Math.max(area.x, 1) - firstColumn) / columnInterval) * columnInterval;
    for (; column <= lastColumn; column += columnInterval) {
        const x = getLineStart(transform.x + column * cellSize);
        canvas.drawRect({ x, y: top, width: lineWidth, height: area.height * cellSize }, paint);
    }

    const left = transform.x + area.x * cellSize;
    const lastRow = Math.min(area.y + area.height, region.height - 1);
    for (let row = Math.ceil(Math.max(area.y, 1) / rowInterval) * rowInterval; row <= lastRow; row += rowInterval) {
        const y = getLineStart(transform.y + row * cellSize);
        canvas.drawRect({ x: left, y, width: area.width * cellSize, height: lineWidth }, paint);
    }
    paint.dispose();
}

/**
 * Draws the lines between the cells of `area`. `transform` is `{ x, y, cellSize }`: the canvas position of the
 * region's displayed top left corner, and the size of a cell. `boardSize` is `{ boardW, boardH }` or `null`.
 */
export function drawGridLines(canvas, { area, region, transform, pixelRatio, hasGrid, boardSize, isMirrored }) {
    'worklet';
    const geometry = { area, region, transform, pixelRatio };
    if (hasGrid) {
        drawLineSet(canvas, geometry, { style: CELL_LINE, columnInterval: 1, rowInterval: 1, firstColumn: 0 });
        drawLineSet(canvas, geometry, {
            style: GUIDE_LINE,
            columnInterval: GUIDE_INTERVAL,
            rowInterval: GUIDE_INTERVAL,
            firstColumn: 0,
        });
    }
    if (boardSize) {
        drawLineSet(canvas, geometry, {
            style: BOARD_LINE,
            columnInterval: boardSize.boardW,
            rowInterval: boardSize.boardH,
            // The partial board of a mirrored pattern is on the left.
            firstColumn: isMirrored ? region.width % boardSize.boardW : 0,
        });
    }
}
