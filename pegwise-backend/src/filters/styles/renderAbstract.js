import { finishArtwork } from '../operations/finishArtwork.js';
import { flattenTexture } from '../operations/flattenTexture.js';
import { gradeColor } from '../operations/gradeColor.js';
import { findFeatureLines } from '../operations/lines.js';
import { averageByLabel, paintLabels } from '../operations/regions.js';
import { boostLocalContrast } from '../operations/tones.js';
import { rasterizeTriangles, triangulateImage } from '../operations/triangulateImage.js';
import { convertFromPolar, convertToPolar, mixColors } from '../raster/color.js';
import { createRandomGenerator, getSmoothStep } from '../raster/math.js';
import { fitSize, resizeRaster } from '../raster/raster.js';

const CONTRAST_GAIN = 1.7;
const SMOOTHING = { spatialSigma: 8, colorSigma: 25 };
const MESH_SIZE = 200;
const POINT_COUNT = 380;
const GRADE = { exposure: 1.35, saturation: 1 };
// A warm color is tinted by its lightness, from indigo through magenta and orange to yellow. A green turns teal.
const WARM_TINT = { shadowHue: -75, highlightHue: 105, chroma: 22 };
const COOL_TINT = [0, -8, -26];
const COOL_A_RANGE = { start: 2, end: -6 };
const HUE_JITTER = 40;
const CHROMA = { gain: 35, max: 80, maxAtBlack: 22, maxAtWhite: 12, highlightSlope: 3.2 };
const FEATURE_LINES = { sigma: 1.3, minContrast: 0.03 };
const INK_COLOR = [10, 18, -28];

function convertToVividColor(color, hueOffset) {
    const [lightness, a, b] = gradeColor(color, GRADE);
    const { shadowHue, highlightHue } = WARM_TINT;
    const warmHue = shadowHue + (highlightHue - shadowHue) * getSmoothStep(0, 100, lightness);
    const warmTint = convertFromPolar({ lightness: 0, chroma: WARM_TINT.chroma, hue: warmHue });
    const [, tintA, tintB] = mixColors(warmTint, COOL_TINT, getSmoothStep(COOL_A_RANGE.start, COOL_A_RANGE.end, a));
    const maxChroma = Math.min(
        CHROMA.max,
        CHROMA.maxAtBlack + lightness,
        CHROMA.maxAtWhite + CHROMA.highlightSlope * (100 - lightness),
    );
    return convertFromPolar({
        lightness,
        chroma: Math.min(Math.hypot(a, b) + CHROMA.gain, maxChroma),
        hue: convertToPolar([lightness, a + tintA, b + tintB]).hue + hueOffset,
    });
}

/** Triangular facets in vivid colors. They keep the photo's lightness, so the subject stays recognizable. */
export function renderAbstract(scene) {
    const image = flattenTexture(boostLocalContrast(scene.image, CONTRAST_GAIN), SMOOTHING);
    const meshSize = fitSize(image, MESH_SIZE);
    const triangles = triangulateImage(
        resizeRaster(image, meshSize),
        resizeRaster(scene.importance, meshSize),
        POINT_COUNT * scene.detailScale,
    );
    const labels = rasterizeTriangles(triangles, scene.outputSize);
    const getRandomFraction = createRandomGenerator();
    const palette = averageByLabel(resizeRaster(image, labels), labels, triangles.length).map((color) =>
        convertToVividColor(color, (getRandomFraction() - 0.5) * HUE_JITTER),
    );
    const facets = paintLabels(palette, labels);
    return finishArtwork(scene, facets, [findFeatureLines(scene, FEATURE_LINES)], () => INK_COLOR);
}
