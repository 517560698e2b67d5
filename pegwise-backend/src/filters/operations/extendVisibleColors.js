import { mixColors } from '../raster/color.js';
import { blurRaster, getColor, mapColors } from '../raster/raster.js';

const EXTENSION_SIGMA = 4;
const MIN_WEIGHT = 1e-4;
const FILL_COLOR = [60, 0, 0];

/** Extends the visible colors under the transparent pixels, so that hidden colors do not leak into the result. */
export function extendVisibleColors(image, opacity) {
    if (opacity.data.every((value) => value === 1)) {
        return image;
    }
    const premultiplied = mapColors(image, (color, index) => color.map((value) => value * opacity.data[index]));
    const colorSums = blurRaster(premultiplied, EXTENSION_SIGMA);
    const weights = blurRaster(opacity, EXTENSION_SIGMA).data;
    return mapColors(image, (color, index) => {
        const weight = weights[index];
        const nearbyColor = weight > MIN_WEIGHT ? getColor(colorSums, index).map((sum) => sum / weight) : FILL_COLOR;
        return mixColors(nearbyColor, color, opacity.data[index]);
    });
}
