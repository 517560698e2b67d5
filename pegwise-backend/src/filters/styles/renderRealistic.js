import { finishArtwork } from '../operations/finishArtwork.js';
import { gradeColor } from '../operations/gradeColor.js';
import { findFeatureLines } from '../operations/lines.js';
import { paintStrokes } from '../operations/paintStrokes.js';
import { getSmoothStep } from '../raster/math.js';
import { mapColors, resizeRaster } from '../raster/raster.js';

const STROKES = { contrastGain: 1.4, spatialSigma: 8, colorSigma: 12, iterationCount: 2, strokeSigma: 3 };
const GRADE = { exposure: 1.3, saturation: 1.45, warmth: 0.3 };
const SHADE = { step: 9, softness: 0.15 };
const FEATURE_LINES = { sigma: 1, minContrast: 0.016 };
const INK_LIGHTNESS_RATIO = 0.55;

function quantizeShade([lightness, a, b]) {
    const shadeIndex = Math.floor(lightness / SHADE.step);
    const fraction = getSmoothStep(0.5 - SHADE.softness, 0.5 + SHADE.softness, lightness / SHADE.step - shadeIndex);
    return [(shadeIndex + fraction) * SHADE.step, a, b];
}

function getInkColor([lightness, a, b]) {
    return [lightness * INK_LIGHTNESS_RATIO, a, b];
}

/** A painting in the photo's own colors, with brush strokes that follow fur, hair and folds. */
export function renderRealistic(scene) {
    const strokes = mapColors(paintStrokes(scene.image, STROKES), (color) => gradeColor(color, GRADE));
    const painting = mapColors(resizeRaster(strokes, scene.outputSize), quantizeShade);
    return finishArtwork(scene, painting, [findFeatureLines(scene, FEATURE_LINES)], getInkColor);
}
