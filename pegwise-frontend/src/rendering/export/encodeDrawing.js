import { Skia } from '@shopify/react-native-skia';
import { renderImageAsync } from '../renderImage.js';

/** Returns the PNG bytes of what the asynchronous `draw(canvas)` draws over `backgroundColor`. */
export async function encodeDrawing({ width, height, backgroundColor }, draw) {
    const image = await renderImageAsync({ width: Math.ceil(width), height: Math.ceil(height) }, (canvas) => {
        canvas.clear(Skia.Color(backgroundColor));
        return draw(canvas);
    });
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
}
