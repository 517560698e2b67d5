import sharp from 'sharp';
import { convertToLab, convertToRgb } from './color.js';
import { createField, createImage } from './raster.js';

// The cache of libvips would keep an upload in memory after its job has ended.
sharp.cache(false);

/** Returns the size of an encoded image after its EXIF orientation is applied. */
export async function readImageSize(imageBytes) {
    return (await sharp(imageBytes).metadata()).autoOrient;
}

/** Decodes `imageBytes` at `size` into `{ image, opacity }`. `opacity` is a field from 0 to 1. */
export async function decodeImage(imageBytes, size) {
    const rgba = await sharp(imageBytes, { autoOrient: true })
        .resize({ ...size, fit: 'fill' })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer();
    const getChannel = (pixelIndex, channelIndex) => rgba[pixelIndex * 4 + channelIndex] / 255;
    const rgbRaster = createImage(size, (index) => [getChannel(index, 0), getChannel(index, 1), getChannel(index, 2)]);
    return { image: convertToLab(rgbRaster), opacity: createField(size, (index) => getChannel(index, 3)) };
}

/** Returns a PNG with a palette, which keeps the largest result under 2.5 MB: one byte for each pixel. */
export function encodePng({ image, opacity }) {
    const { width, height, data: rgb } = convertToRgb(image);
    const rgba = new Uint8ClampedArray(width * height * 4);
    for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
        rgba[pixelIndex * 4] = rgb[pixelIndex * 3] * 255;
        rgba[pixelIndex * 4 + 1] = rgb[pixelIndex * 3 + 1] * 255;
        rgba[pixelIndex * 4 + 2] = rgb[pixelIndex * 3 + 2] * 255;
        rgba[pixelIndex * 4 + 3] = opacity.data[pixelIndex] * 255;
    }
    return sharp(rgba, { raw: { width, height, channels: 4 } })
        .png({ palette: true, effort: 3, dither: 0.5 })
        .toBuffer();
}
