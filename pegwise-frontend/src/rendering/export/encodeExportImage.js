import { layoutChartImage } from '../../core/chartExport/png/chartImage.js';
import { measureImage } from '../../core/chartExport/png/planImages.js';
import { drawPatternInSteps } from '../drawPatternInSteps.js';
import { drawShapes } from './drawShapes.js';
import { encodeDrawing } from './encodeDrawing.js';

const APPEARANCES = { beads: { view: 'beads' }, pixels: { view: 'flat', hasPegs: false } };

// A preview's cells are rounded up to whole pixels from this size, so that they are all equally wide.
const MIN_ROUNDED_CELL_PIXELS = 3;

function drawExportImage(canvas, plan, image, { cellSize, fonts, ...taskOptions }) {
    if (plan.style === 'chart') {
        return drawShapes(canvas, layoutChartImage(plan, image), { scale: cellSize, fonts, ...taskOptions });
    }
    return drawPatternInSteps(canvas, image.pattern, { ...APPEARANCES[plan.style], cellSize }, taskOptions);
}

function getPreviewCellSize({ width, height, cellPixels }, longSidePixels) {
    const cellSize = (cellPixels * longSidePixels) / Math.max(width, height);
    return cellSize < MIN_ROUNDED_CELL_PIXELS ? cellSize : Math.ceil(cellSize);
}

/**
 * Returns the PNG bytes of one image of `plan` (see `planImages`). A chart needs `fonts`. With `longSidePixels`, the
 * image is scaled to about that size, for a preview.
 */
export function encodeExportImage(plan, imageIndex, { longSidePixels, ...drawOptions } = {}) {
    const image = measureImage(plan, imageIndex);
    const cellSize = longSidePixels ? getPreviewCellSize(image, longSidePixels) : image.cellPixels;
    const surfaceOptions = {
        width: (image.width / image.cellPixels) * cellSize,
        height: (image.height / image.cellPixels) * cellSize,
        backgroundColor: plan.style === 'pixels' ? 'transparent' : 'white',
    };
    return encodeDrawing(surfaceOptions, (canvas) =>
        drawExportImage(canvas, plan, image, { ...drawOptions, cellSize }),
    );
}
