import { alignRectangle, expandRectangle, intersectRectangles } from '../../core/math/rectangle.js';
import { getVisibleArea } from '../../core/viewport/viewport.js';
import { LABEL_TILE_SIZE } from './createPatternRecorder.js';

const ZOOM_STEPS_PER_DOUBLING = 4;
const PREFETCH_CELL_COUNT = 4;

/** Returns the options of `recordPattern` for a transform. They are quantized, so most frames leave them unchanged. */
export function getRecordingRequest(layout, transform) {
    'worklet';
    const prefetchArea = expandRectangle(getVisibleArea(layout, transform), PREFETCH_CELL_COUNT);
    const zoomStep = Math.floor(Math.log2(transform.cellSize) * ZOOM_STEPS_PER_DOUBLING);
    return {
        detailArea: intersectRectangles(alignRectangle(prefetchArea, LABEL_TILE_SIZE), layout.gridBounds),
        cellSize: 2 ** (zoomStep / ZOOM_STEPS_PER_DOUBLING),
    };
}
