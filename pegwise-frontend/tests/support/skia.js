import { readFileSync } from 'node:fs';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { convertRgbToHex } from '../../src/core/color/convertRgbToHex.js';
import { renderImage } from '../../src/rendering/renderImage.js';

/** Returns DM Sans Bold. Skia's Jest mock loads no font itself. */
export function loadTestTypeface() {
    const bytes = readFileSync(require.resolve('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf'));
    return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(bytes)));
}

function extractPixels(image) {
    const width = image.width();
    const height = image.height();
    const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const data = image.readPixels(0, 0, imageInfo);
    image.dispose();

    const getRgba = (x, y) => Array.from(data.subarray((y * width + x) * 4, (y * width + x + 1) * 4));
    const getHex = (x, y) => convertRgbToHex(...getRgba(x, y).slice(0, 3));
    const getRowHexes = (y) => Array.from({ length: width }, (_, x) => getHex(x, y));
    return { width, height, data, getRgba, getHex, getRowHexes };
}

/** Returns the pixels of `draw(canvas)` on a white background. */
export function renderPixels(size, draw) {
    return extractPixels(
        renderImage(size, (canvas) => {
            canvas.clear(Skia.Color('white'));
            draw(canvas);
        }),
    );
}

export function decodePixels(encodedBytes) {
    return extractPixels(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedBytes)));
}

export function getMaxChannelDifference(first, second) {
    return first.data.reduce((max, value, index) => Math.max(max, Math.abs(value - second.data[index])), 0);
}
