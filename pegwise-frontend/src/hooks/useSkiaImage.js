import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';

/**
 * Returns the Skia image of `pixels`, which is `{ width, height, data }`. The UI thread may still be drawing a replaced
 * image, so it is left to the garbage collector and not disposed.
 */
export function useSkiaImage(pixels, colorType = ColorType.RGBA_8888) {
    return useMemo(() => {
        if (pixels === null) {
            return null;
        }
        const { width, height, data } = pixels;
        const imageInfo = { width, height, colorType, alphaType: AlphaType.Unpremul };
        return Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(data), data.length / height);
    }, [pixels, colorType]);
}
