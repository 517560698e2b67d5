import { Skia } from '@shopify/react-native-skia';

/** Returns an antialiased paint of a CSS `color`. The caller disposes it. */
export function createFillPaint(color) {
    'worklet';
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    return paint;
}
