import { Skia } from '@shopify/react-native-skia';

function createSurface({ width, height }) {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) {
        throw new RangeError(`Could not allocate a surface of width ${width} and height ${height}`);
    }
    surface.getCanvas().clear(Skia.Color('transparent'));
    return surface;
}

/** Returns the image of `draw(canvas)` on a transparent CPU surface of `size` pixels. The caller disposes it. */
export function renderImage(size, draw) {
    const surface = createSurface(size);
    draw(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
}

/** `renderImage` for a `draw` that returns a promise, which an abort rejects. */
export async function renderImageAsync(size, draw) {
    const surface = createSurface(size);
    try {
        await draw(surface.getCanvas());
        return surface.makeImageSnapshot();
    } finally {
        surface.dispose();
    }
}
