import { ImageFormat } from '@shopify/react-native-skia';
import { encodePixels } from '../../src/device/pixelCodec.js';

const IMAGE_FORMATS = { png: ImageFormat.PNG, jpeg: ImageFormat.JPEG, webp: ImageFormat.WEBP };
const ORANGE = [247, 124, 49, 255];
const BLUE = [15, 84, 192, 255];

/** Returns `{ width, height, data }`. `getPixel(x, y)` returns RGBA; by default, orange on the left and blue on the right. */
export function createTestImage({ width = 40, height = 30, getPixel = (x) => (x < width / 2 ? ORANGE : BLUE) } = {}) {
    const data = new Uint8Array(width * height * 4);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            data.set(getPixel(x, y), (y * width + x) * 4);
        }
    }
    return { width, height, data };
}

/** Returns the file content of `createTestImage(options)`. */
export function encodeTestImage({ format = 'png', ...options } = {}) {
    return new Uint8Array(encodePixels(createTestImage(options), IMAGE_FORMATS[format]));
}
