import { createFillPaint } from './createFillPaint.js';

export function fillRectangle(canvas, rectangle, color) {
    'worklet';
    const paint = createFillPaint(color);
    canvas.drawRect(rectangle, paint);
    paint.dispose();
}
