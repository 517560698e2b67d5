import { layoutPage } from '../../core/chartExport/pdf/layoutPage.js';
import { drawShapes } from './drawShapes.js';
import { encodeDrawing } from './encodeDrawing.js';

/** Returns the PNG bytes of the preview of one page of `plan` (see `planPdf`), drawn from the shapes that are printed. */
export function encodePdfPage(plan, pageIndex, { fonts, longSidePixels, signal, onProgress }) {
    const { width, height, shapes } = layoutPage(plan, pageIndex);
    const scale = longSidePixels / height;
    return encodeDrawing({ width: width * scale, height: longSidePixels, backgroundColor: 'white' }, (canvas) =>
        drawShapes(canvas, shapes, { scale, fonts, signal, onProgress }),
    );
}
