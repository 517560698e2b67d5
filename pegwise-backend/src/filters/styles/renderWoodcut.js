import { findContourLines } from '../operations/findContourLines.js';
import { finishArtwork } from '../operations/finishArtwork.js';
import { findFeatureLines } from '../operations/lines.js';
import { paintStrokes } from '../operations/paintStrokes.js';
import { samplePixelIndices } from '../operations/samplePixelIndices.js';
import { mixColors } from '../raster/color.js';
import { getQuantiles, getSmoothStep } from '../raster/math.js';
import { blurRaster, createImage, getLightnessField, resizeRaster } from '../raster/raster.js';

const STROKES = { contrastGain: 1.7, spatialSigma: 8, colorSigma: 18, iterationCount: 2, strokeSigma: 4 };
const FEATURE_LINES = { sigma: 1.1, minContrast: 0.017 };
const CONTOUR_WIDTH = 2.6;
const INK_COLOR = [13, 4, -12];
// Each lighter tone starts between a fixed `lightness` and the lightness at its `quantile` of the subject.
const TONES = [
    { color: [42, 40, 32], lightness: 25, quantile: 0.22 },
    { color: [72, 16, 42], lightness: 48, quantile: 0.45 },
    { color: [95, 1, 12], lightness: 70, quantile: 0.68 },
];
const QUANTILE_WEIGHT = 0.6;
const SAMPLE_COUNT = 2000;
// The hatching bends with the blurred lightness, so that it appears to follow the subject's form.
const HATCHING = { periodCount: 58, amplitude: 5, reliefSigma: 6, radiansPerLightness: 0.2 };

function findToneThresholds(lightness, importance) {
    const samples = samplePixelIndices(importance, SAMPLE_COUNT).map((pixelIndex) => lightness.data[pixelIndex]);
    const quantiles = TONES.map(({ quantile }) => quantile);
    return getQuantiles(samples, quantiles).map(
        (level, toneIndex) => QUANTILE_WEIGHT * level + (1 - QUANTILE_WEIGHT) * TONES[toneIndex].lightness,
    );
}

/** A block print in three inks on cream paper, with carved hatching between the tones. */
export function renderWoodcut(scene) {
    const { image, importance, outputSize } = scene;
    const lightness = getLightnessField(paintStrokes(image, STROKES));
    const thresholds = findToneThresholds(lightness, importance);
    const levels = resizeRaster(lightness, outputSize).data;
    const relief = resizeRaster(blurRaster(lightness, HATCHING.reliefSigma), outputSize).data;
    const frequency = (2 * Math.PI * HATCHING.periodCount) / Math.max(outputSize.width, outputSize.height);
    const print = createImage(outputSize, (pixelIndex, x, y) => {
        const phase = (x + y) * frequency + HATCHING.radiansPerLightness * relief[pixelIndex];
        const level = levels[pixelIndex] + HATCHING.amplitude * Math.sin(phase);
        return thresholds.reduce(
            (color, threshold, index) =>
                mixColors(color, TONES[index].color, getSmoothStep(threshold - 1, threshold + 1, level)),
            INK_COLOR,
        );
    });
    const lines = [findContourLines(scene, CONTOUR_WIDTH), findFeatureLines(scene, FEATURE_LINES)];
    return finishArtwork(scene, print, lines, () => INK_COLOR);
}
