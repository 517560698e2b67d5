import { Skia } from '@shopify/react-native-skia';

/** Returns the image of `draw(canvas)` on a transparent CPU surface. The caller disposes it. */
export function renderImage({ width, height }, draw) {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) {
        throw new Error(`Could not allocate a surface of width ${width} and height ${height}`);
    }
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
}
