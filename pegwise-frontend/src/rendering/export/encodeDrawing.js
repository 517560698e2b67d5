import { Skia } from '@shopify/react-native-skia';

/** Returns the PNG bytes of what the asynchronous `draw(canvas)` draws over `backgroundColor`. */
export async function encodeDrawing({ width, height, backgroundColor }, draw) {
    // A CPU surface, because a GPU limits a texture's size.
    const surface = Skia.Surface.Make(Math.ceil(width), Math.ceil(height));
    if (!surface) {
        throw new RangeError(`width and height must fit in memory, received ${width} and ${height}`);
    }
    try {
        const canvas = surface.getCanvas();
        canvas.clear(Skia.Color(backgroundColor));
        await draw(canvas);
        const image = surface.makeImageSnapshot();
        const bytes = image.encodeToBytes();
        image.dispose();
        return bytes;
    } finally {
        surface.dispose();
    }
}
