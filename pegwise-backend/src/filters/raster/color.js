import { cv, transformRaster } from './openCv.js';

/** Converts a raster of sRGB values from 0 to 1 to CIELAB. */
export function convertToLab(rgbRaster) {
    return transformRaster(rgbRaster, (source, destination) => cv.cvtColor(source, destination, cv.COLOR_RGB2Lab));
}

/** Converts an image to sRGB values from 0 to 1, clipping the colors outside the gamut. */
export function convertToRgb(image) {
    return transformRaster(image, (source, destination) => cv.cvtColor(source, destination, cv.COLOR_Lab2RGB));
}

export function mixColors(fromColor, toColor, fraction) {
    return [
        fromColor[0] + (toColor[0] - fromColor[0]) * fraction,
        fromColor[1] + (toColor[1] - fromColor[1]) * fraction,
        fromColor[2] + (toColor[2] - fromColor[2]) * fraction,
    ];
}

export function getSquaredDistance(colorA, colorB) {
    return (colorA[0] - colorB[0]) ** 2 + (colorA[1] - colorB[1]) ** 2 + (colorA[2] - colorB[2]) ** 2;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns `{ lightness, chroma, hue }`. `hue` is in degrees from -180 to 180: red is near 40 and yellow near 100. */
export function convertToPolar([lightness, a, b]) {
    return { lightness, chroma: Math.sqrt(a * a + b * b), hue: Math.atan2(b, a) / RADIANS_PER_DEGREE };
}

export function convertFromPolar({ lightness, chroma, hue }) {
    return [lightness, chroma * Math.cos(hue * RADIANS_PER_DEGREE), chroma * Math.sin(hue * RADIANS_PER_DEGREE)];
}
