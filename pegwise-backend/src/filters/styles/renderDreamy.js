import { drawStars } from '../operations/drawStars.js';
import { finishArtwork } from '../operations/finishArtwork.js';
import { gradeColor } from '../operations/gradeColor.js';
import { findFeatureLines } from '../operations/lines.js';
import { paintStrokes } from '../operations/paintStrokes.js';
import { mixColors } from '../raster/color.js';
import { getSmoothStep } from '../raster/math.js';
import { blurRaster, getColor, mapColors, resizeRaster } from '../raster/raster.js';

const STROKES = { contrastGain: 1.6, spatialSigma: 14, colorSigma: 20, iterationCount: 1, strokeSigma: 4 };
const GRADE = { exposure: 1.7, saturation: 1.35, warmth: 0.3, blackLevel: 12 };
// Offsets in CIELAB.
const SHADOW_TINT = [0, 16, -36];
const HIGHLIGHT_TINT = [0, 7, -5];
// Skin and other colors with a positive `a` take less of the shadow tint, so that they keep their hue.
const WARM_A_RANGE = { start: 2, end: 14 };
const WARM_PROTECTION = 0.75;
const GLOW = { sigma: 7, strength: 0.28 };
const FOCUS_IMPORTANCE_RANGE = { sharp: 0.16, blurred: 0.03 };
const FEATURE_LINES = { sigma: 1.2, minContrast: 0.02 };
const INK_COLOR = [20, 22, -24];
const INK_OPACITY = 0.7;

function convertToPastel(color) {
    const [lightness, a, b] = gradeColor(color, GRADE);
    const protection = WARM_PROTECTION * getSmoothStep(WARM_A_RANGE.start, WARM_A_RANGE.end, a);
    const shadowWeight = getSmoothStep(100, GRADE.blackLevel, lightness) * (1 - protection);
    const [, tintA, tintB] = mixColors(HIGHLIGHT_TINT, SHADOW_TINT, shadowWeight);
    return [lightness, a + tintA, b + tintB];
}

/** Blurs the unimportant areas, and lets light areas glow over the rest. */
function applySoftFocus(image, importance) {
    const blurredImage = blurRaster(image, GLOW.sigma);
    const { sharp, blurred } = FOCUS_IMPORTANCE_RANGE;
    return mapColors(image, (color, pixelIndex) => {
        const blurredColor = getColor(blurredImage, pixelIndex);
        const glow = blurredColor[0] > color[0] ? GLOW.strength : 0;
        return mixColors(
            color,
            blurredColor,
            Math.max(glow, getSmoothStep(sharp, blurred, importance.data[pixelIndex])),
        );
    });
}

/** Soft focus in pastel colors, with violet shadows and stars around the subject. */
export function renderDreamy(scene) {
    const { image, importance, outputSize } = scene;
    const pastelImage = mapColors(paintStrokes(image, STROKES), convertToPastel);
    const painting = drawStars(resizeRaster(applySoftFocus(pastelImage, importance), outputSize), importance);
    const getInkColor = (color) => mixColors(color, INK_COLOR, INK_OPACITY);
    return finishArtwork(scene, painting, [findFeatureLines(scene, FEATURE_LINES)], getInkColor);
}
