import { getDisplayedArea, resolveAppearance } from './appearance.js';
import { drawCells } from './drawCells.js';
import { drawGridLines } from './drawGridLines.js';

/**
 * Draws the cells and lines of `pattern`, with its top left corner at the origin. It takes the options of
 * `resolveAppearance`. `cellSize` is in canvas units, and `pixelRatio` is the number of pixels per unit.
 */
export function drawPattern(canvas, pattern, { cellSize, pixelRatio = 1, ...appearanceOptions }) {
    const appearance = resolveAppearance(pattern, appearanceOptions);
    const area = getDisplayedArea(appearance.region, appearance);
    const boardSize = appearance.hasBoardLines ? pattern : null;

    canvas.save();
    canvas.scale(cellSize, cellSize);
    drawCells(canvas, pattern, { area, appearance, cellSize, pixelRatio });
    canvas.restore();
    drawGridLines(canvas, { ...appearance, area, boardSize, pixelRatio, transform: { x: 0, y: 0, cellSize } });
}
