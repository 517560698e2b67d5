import { expandRectangle } from '../../../core/math/rectangle.js';
import { MAX_CELL_SIZE } from '../../../core/viewport/canvasLayout.js';
import { spacing } from '../../../styles/tokens.js';

/** The viewport counts in cells. One stands for this many pixels here, which limits the zoom to 8 points per pixel. */
export const PIXELS_PER_UNIT = 8;

// The keyboard can leave the canvas no room at all.
const MIN_FIT_LENGTH = 1;

/** Returns the viewport layout that fits an image on a canvas, with room for the handles around it. */
export function createImageLayout(canvasSize, imageSize) {
    const canvasBounds = { x: 0, y: 0, ...canvasSize };
    const fitBounds = expandRectangle(canvasBounds, -spacing.xl);
    const gridBounds = {
        x: 0,
        y: 0,
        width: imageSize.width / PIXELS_PER_UNIT,
        height: imageSize.height / PIXELS_PER_UNIT,
    };
    const getFitSize = (dimension) => Math.max(MIN_FIT_LENGTH, fitBounds[dimension]) / gridBounds[dimension];
    return {
        canvasBounds,
        fitBounds,
        gridBounds,
        fitCellSize: Math.min(getFitSize('width'), getFitSize('height'), MAX_CELL_SIZE),
    };
}
