/*
 * A line field is 1 at the side of a line, higher inside it and lower outside. It is smooth, so it can be enlarged
 * before the threshold is applied, which gives sharp lines at any output size.
 */
import { mixColors } from '../raster/color.js';
import { getSmoothStep } from '../raster/math.js';
import { blurRaster, getLightnessField, mapColors, mapValues, resizeRaster } from '../raster/raster.js';
import { computeFlow, smoothAlongFlow } from './flow.js';

const SURROUND_RATIO = 1.6;
const STROKE_SIGMA = 2.5;
// Contrast is relative to the surrounding lightness plus this offset, so that dark faces get their lines too.
const CONTRAST_OFFSET = 70;
// The share of its contrast that a feature of no importance keeps.
const BACKGROUND_SENSITIVITY = 0.35;
const EDGE_SOFTNESS = 0.18;

/**
 * Returns the line field of dark features such as eyes, mouths and folds: the flow-based difference of Gaussians of
 * Kang, Lee and Chui, "Coherent Line Drawing" (2007).
 */
export function findFeatureLines({ image, importance, outlineWeight }, { sigma, minContrast }) {
    const lightness = getLightnessField(image);
    const center = blurRaster(lightness, sigma).data;
    const strength = mapValues(blurRaster(lightness, sigma * SURROUND_RATIO), (surround, pixelIndex) => {
        const contrast = (surround - center[pixelIndex]) / (surround + CONTRAST_OFFSET);
        const sensitivity = BACKGROUND_SENSITIVITY + (1 - BACKGROUND_SENSITIVITY) * importance.data[pixelIndex];
        return (outlineWeight * sensitivity * contrast) / minContrast;
    });
    return smoothAlongFlow(strength, computeFlow(image), STROKE_SIGMA);
}

/** Returns the line field that widens the one-pixel lines of `skeleton` to `lineWidth`. */
export function widenLines(skeleton, lineWidth) {
    if (lineWidth === 0) {
        return mapValues(skeleton, () => 0);
    }
    const sigma = lineWidth / 2;
    const valueAtSigma = Math.exp(-0.5) / (sigma * Math.sqrt(2 * Math.PI));
    return mapValues(blurRaster(skeleton, sigma), (value) => value / valueAtSigma);
}

/** Draws `lineFields` on `canvas`. `getInkColor(color)` returns the color of a line over `color`. */
export function drawLines(canvas, lineFields, getInkColor) {
    const lines = lineFields.reduce((union, field) =>
        mapValues(union, (value, index) => Math.max(value, field.data[index])),
    );
    const softness = EDGE_SOFTNESS * Math.min(1, lines.width / canvas.width);
    const { data } = resizeRaster(lines, canvas);
    return mapColors(canvas, (color, pixelIndex) => {
        const coverage = getSmoothStep(1 - softness, 1 + softness, data[pixelIndex]);
        return coverage === 0 ? color : mixColors(color, getInkColor(color), coverage);
    });
}
