import { clampNumber } from '../math/clampNumber.js';
import { alignRectangle, intersectRectangles } from '../math/rectangle.js';
import { MAX_CELL_SIZE, RULER_SIZE } from './canvasLayout.js';

/*
 * A viewport is `{ panX, panY, cellSize }` in points. The pan is the offset of the grid's center from the center of
 * the layout, so the same cell stays centered when the layout changes. These functions run on the UI thread.
 */

/** Its cell size is under every layout's minimum, so it stays fitted when the layout changes. */
export const FITTED_VIEWPORT = { panX: 0, panY: 0, cellSize: 0 };

// How far an edge of the grid can be pulled into the canvas, which frees the cells under the minimap.
const OVERSCROLL = 96;
// A followed cell beyond this fraction of the view's width has too little of its row visible after it.
const MAX_FOLLOWED_CELL_FRACTION = 2 / 3;

function clampPan(pan, { cellCount, cellSize, fitCellSize, fitLength }) {
    'worklet';
    const zoomedLength = cellCount * (cellSize - fitCellSize);
    const maxPan = Math.min(zoomedLength, Math.abs(cellCount * cellSize - fitLength) / 2 + OVERSCROLL);
    return clampNumber(pan, -maxPan, maxPan);
}

/** Limits the zoom, and keeps the grid in view. A fitted grid cannot be panned. */
export function clampViewport({ gridBounds, fitBounds, fitCellSize }, viewport) {
    'worklet';
    const cellSize = clampNumber(viewport.cellSize, fitCellSize, MAX_CELL_SIZE);
    return {
        panX: clampPan(viewport.panX, {
            cellCount: gridBounds.width,
            cellSize,
            fitCellSize,
            fitLength: fitBounds.width,
        }),
        panY: clampPan(viewport.panY, {
            cellCount: gridBounds.height,
            cellSize,
            fitCellSize,
            fitLength: fitBounds.height,
        }),
        cellSize,
    };
}

/** Returns `{ x, y, cellSize }`, where `x` and `y` are the canvas position of the grid's top left corner. */
export function getTransform(layout, viewport) {
    'worklet';
    const { gridBounds, fitBounds } = layout;
    const { panX, panY, cellSize } = clampViewport(layout, viewport);
    return {
        x: fitBounds.x + (fitBounds.width - gridBounds.width * cellSize) / 2 + panX,
        y: fitBounds.y + (fitBounds.height - gridBounds.height * cellSize) / 2 + panY,
        cellSize,
    };
}

/** Converts a canvas point to fractional cells. */
export function getGridPoint(transform, canvasPoint) {
    'worklet';
    return {
        x: (canvasPoint.x - transform.x) / transform.cellSize,
        y: (canvasPoint.y - transform.y) / transform.cellSize,
    };
}

/** Returns the rectangle of the cells that are at least partly visible beside the rulers. */
export function getVisibleArea({ canvasBounds, gridBounds }, transform) {
    'worklet';
    const { x, y } = getGridPoint(transform, { x: RULER_SIZE, y: RULER_SIZE });
    const width = (canvasBounds.width - RULER_SIZE) / transform.cellSize;
    const height = (canvasBounds.height - RULER_SIZE) / transform.cellSize;
    return intersectRectangles(alignRectangle({ x, y, width, height }, 1), gridBounds);
}

function normalizeViewport(layout, viewport) {
    'worklet';
    return viewport.cellSize > layout.fitCellSize ? clampViewport(layout, viewport) : FITTED_VIEWPORT;
}

export function panViewport(layout, viewport, offset) {
    'worklet';
    const { panX, panY, cellSize } = clampViewport(layout, viewport);
    return normalizeViewport(layout, { panX: panX + offset.x, panY: panY + offset.y, cellSize });
}

/** Multiplies the cell size by `factor`, and keeps the cell at the canvas point `focalPoint` stationary. */
export function zoomViewport(layout, viewport, { focalPoint, factor }) {
    'worklet';
    const { fitBounds } = layout;
    const { panX, panY, cellSize } = clampViewport(layout, viewport);
    const limitedFactor = Math.min(factor, MAX_CELL_SIZE / cellSize);
    const focalX = focalPoint.x - fitBounds.x - fitBounds.width / 2;
    const focalY = focalPoint.y - fitBounds.y - fitBounds.height / 2;
    return normalizeViewport(layout, {
        panX: focalX + (panX - focalX) * limitedFactor,
        panY: focalY + (panY - focalY) * limitedFactor,
        cellSize: cellSize * limitedFactor,
    });
}

/** Returns the viewport with `gridPoint` (in fractional cells) as near to the center as the pan limits allow. */
export function centerViewport(layout, gridPoint, cellSize) {
    'worklet';
    return normalizeViewport(layout, {
        panX: (layout.gridBounds.width / 2 - gridPoint.x) * cellSize,
        panY: (layout.gridBounds.height / 2 - gridPoint.y) * cellSize,
        cellSize,
    });
}

/** Pans to center the row of `cell`. It pans horizontally only by whole pages, so cells stay still between taps. */
export function followCell(layout, viewport, cell) {
    'worklet';
    const { fitBounds, gridBounds } = layout;
    const { x, y, cellSize } = getTransform(layout, viewport);
    const cellOffset = x + (cell.x + 0.5) * cellSize - fitBounds.x;
    const isColumnInView = cellOffset >= 0 && cellOffset <= MAX_FOLLOWED_CELL_FRACTION * fitBounds.width;
    const maxScrollX = Math.max(0, gridBounds.width * cellSize - fitBounds.width);
    const scrollX = clampNumber(isColumnInView ? fitBounds.x - x : (cell.x - 1) * cellSize, 0, maxScrollX);
    const scrollY = Math.max(0, (cell.y + 0.5) * cellSize - fitBounds.height / 2);
    return panViewport(layout, viewport, { x: fitBounds.x - scrollX - x, y: fitBounds.y - scrollY - y });
}
