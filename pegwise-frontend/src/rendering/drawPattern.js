import { intersectRectangles } from '../core/math/rectangle.js';
import { createScheduler } from '../core/scheduling/createScheduler.js';
import { getDisplayedArea, resolveAppearance } from './appearance.js';
import { shouldDrawLabels } from './detailLevel.js';
import { drawCells } from './drawCells.js';
import { drawGridLines } from './drawGridLines.js';
import { drawLabels } from './drawLabels.js';

// The side of the block that `drawPatternInSteps` draws between yields.
const BLOCK_PIXELS = 256;

function resolveOptions(pattern, { cellSize, pixelRatio = 1, typeface = null, ...appearanceOptions }) {
    const appearance = resolveAppearance(pattern, appearanceOptions);
    return { area: getDisplayedArea(appearance.region, appearance), appearance, cellSize, pixelRatio, typeface };
}

function drawArea(canvas, pattern, options) {
    canvas.save();
    canvas.scale(options.cellSize, options.cellSize);
    drawCells(canvas, pattern, options);
    if (shouldDrawLabels(options)) {
        drawLabels(canvas, pattern, options);
    }
    canvas.restore();
}

function drawLines(canvas, pattern, { area, appearance, cellSize, pixelRatio }) {
    const boardSize = appearance.hasBoardLines ? pattern : null;
    drawGridLines(canvas, { ...appearance, area, boardSize, pixelRatio, transform: { x: 0, y: 0, cellSize } });
}

/**
 * Draws `pattern` with its top left corner at the origin. `options` has `cellSize`, and optionally `pixelRatio` (pixels
 * per canvas unit), `typeface` (for the labels of the chart view) and the options of `resolveAppearance`.
 */
export function drawPattern(canvas, pattern, options) {
    const resolvedOptions = resolveOptions(pattern, options);
    drawArea(canvas, pattern, resolvedOptions);
    drawLines(canvas, pattern, resolvedOptions);
}

/** Draws what `drawPattern` draws, and yields to the event loop between blocks. For large CPU surfaces. */
export async function drawPatternInSteps(canvas, pattern, options, { signal, onProgress } = {}) {
    const resolvedOptions = resolveOptions(pattern, options);
    const { area, cellSize, pixelRatio } = resolvedOptions;
    const blockSize = Math.ceil(BLOCK_PIXELS / (cellSize * pixelRatio));
    const columnCount = Math.ceil(area.width / blockSize);
    const rowCount = Math.ceil(area.height / blockSize);

    await createScheduler({ signal, onProgress }).runSteps(columnCount * rowCount, (blockIndex) => {
        const x = (blockIndex % columnCount) * blockSize;
        const y = Math.floor(blockIndex / columnCount) * blockSize;
        const blockArea = intersectRectangles(area, { x, y, width: blockSize, height: blockSize });
        drawArea(canvas, pattern, { ...resolvedOptions, area: blockArea });
    });
    drawLines(canvas, pattern, resolvedOptions);
}
