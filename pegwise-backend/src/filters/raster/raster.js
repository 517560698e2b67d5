/*
 * A raster is `{ width, height, channelCount, data }`, with its channels interleaved in a Float32Array.
 * An image is a raster of CIELAB colors, and a field is a raster of one channel.
 */
import { clampNumber } from './math.js';
import { cv, transformRaster } from './openCv.js';

/** Returns the field whose values are `getValue(pixelIndex, x, y)`. */
export function createField({ width, height }, getValue) {
    const data = new Float32Array(width * height);
    for (let y = 0, pixelIndex = 0; y < height; y++) {
        for (let x = 0; x < width; x++, pixelIndex++) {
            data[pixelIndex] = getValue(pixelIndex, x, y);
        }
    }
    return { width, height, channelCount: 1, data };
}

/** Returns the raster of three channels whose pixels are `getPixel(pixelIndex, x, y)`. */
export function createImage({ width, height }, getPixel) {
    const data = new Float32Array(width * height * 3);
    for (let y = 0, pixelIndex = 0; y < height; y++) {
        for (let x = 0; x < width; x++, pixelIndex++) {
            const pixel = getPixel(pixelIndex, x, y);
            data[pixelIndex * 3] = pixel[0];
            data[pixelIndex * 3 + 1] = pixel[1];
            data[pixelIndex * 3 + 2] = pixel[2];
        }
    }
    return { width, height, channelCount: 3, data };
}

export function getColor({ data }, pixelIndex) {
    return [data[pixelIndex * 3], data[pixelIndex * 3 + 1], data[pixelIndex * 3 + 2]];
}

/** Returns the index of the pixel nearest to (`x`, `y`), which may lie outside the raster. */
export function getPixelIndex({ width, height }, x, y) {
    const columnIndex = clampNumber(Math.round(x), 0, width - 1);
    const rowIndex = clampNumber(Math.round(y), 0, height - 1);
    return rowIndex * width + columnIndex;
}

export function mapColors(image, mapColor) {
    return createImage(image, (pixelIndex, x, y) => mapColor(getColor(image, pixelIndex), pixelIndex, x, y));
}

export function mapValues(field, mapValue) {
    return createField(field, (pixelIndex, x, y) => mapValue(field.data[pixelIndex], pixelIndex, x, y));
}

export function getLightnessField(image) {
    return createField(image, (pixelIndex) => image.data[pixelIndex * 3]);
}

export function blurRaster(raster, sigma) {
    return transformRaster(raster, (source, destination) =>
        cv.GaussianBlur(source, destination, new cv.Size(0, 0), sigma),
    );
}

/** Reduces by area average and enlarges by cubic interpolation, unless `interpolation` names an OpenCV method. */
export function resizeRaster(raster, { width, height }, interpolation) {
    const method = interpolation ?? (width * height < raster.width * raster.height ? cv.INTER_AREA : cv.INTER_CUBIC);
    return transformRaster(raster, (source, destination) =>
        cv.resize(source, destination, new cv.Size(width, height), 0, 0, method),
    );
}

/** Returns the size with the proportions of `width` and `height` whose longer side is `longerSide`. */
export function fitSize({ width, height }, longerSide) {
    const scale = longerSide / Math.max(width, height);
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
