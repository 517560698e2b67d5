import { layoutChartImage } from '../../core/chartExport/png/chartImage.js';
import { measureImage } from '../../core/chartExport/png/planImages.js';
import { drawPatternInSteps } from '../drawPattern.js';
import { drawShapes } from './drawShapes.js';
import { encodeDrawing } from './encodeDrawing.js';

const APPEARANCES = { beads: { view: 'beads' }, pixels: { view: 'flat', hasPegs: false } };

/**
 * Returns the PNG bytes of one image of `plan` (see `planImages`). A chart needs `fonts`. With `longSidePixels`, the
 * image is scaled to that size, for a preview.
 */
export function encodeExportImage(plan, imageIndex, { fonts, longSidePixels, signal, onProgress } = {}) {
    const image = measureImage(plan, imageIndex);
    const scale = longSidePixels ? longSidePixels / Math.max(image.width, image.height) : 1;
    const cellSize = image.cellPixels * scale;
    const surfaceOptions = {
        width: image.width * scale,
        height: image.height * scale,
        backgroundColor: plan.style === 'pixels' ? 'transparent' : 'white',
    };

    return encodeDrawing(surfaceOptions, (canvas) =>
        plan.style === 'chart'
            ? drawShapes(canvas, layoutChartImage(plan, image), { scale: cellSize, fonts, signal, onProgress })
            : drawPatternInSteps(
                  canvas,
                  image.pattern,
                  { ...APPEARANCES[plan.style], cellSize },
                  { signal, onProgress },
              ),
    );
}
