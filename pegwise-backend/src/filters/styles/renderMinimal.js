import { findFlatRegions } from '../operations/findFlatRegions.js';
import { finishArtwork } from '../operations/finishArtwork.js';
import { findFeatureLines } from '../operations/lines.js';
import { paintRegions } from '../operations/regions.js';
import { findMinimumIndex } from '../raster/math.js';

const REGIONS = { colorCount: 8, mergeCost: 60_000, grade: { exposure: 1.35, saturation: 1.9 } };
const ROUNDING_SIGMA = 2.8;
const FEATURE_LINES = { sigma: 1.3, minContrast: 0.023 };
const TARGET_LIGHTNESS_RANGE = { min: 14, max: 95 };
const MAX_LIGHTNESS_SHIFT = 10;

/** Moves the darkest and the lightest color apart, because averaging over large regions loses contrast. */
function spreadLightness(palette) {
    const lightnessValues = palette.map(([lightness]) => lightness);
    const [min, max] = [Math.min(...lightnessValues), Math.max(...lightnessValues)];
    const nextMin = Math.max(TARGET_LIGHTNESS_RANGE.min, min - MAX_LIGHTNESS_SHIFT);
    const nextMax = Math.min(TARGET_LIGHTNESS_RANGE.max, max + MAX_LIGHTNESS_SHIFT);
    const gain = (nextMax - nextMin) / Math.max(max - min, MAX_LIGHTNESS_SHIFT);
    return palette.map(([lightness, a, b]) => [nextMin + (lightness - min) * gain, a, b]);
}

/** A flat poster of a few large shapes. Only the strongest features get a line, in the darkest of its colors. */
export function renderMinimal(scene) {
    const regions = findFlatRegions(scene, REGIONS);
    const palette = spreadLightness(regions.palette);
    const shapes = paintRegions({ palette, labels: regions.labels }, scene.outputSize, ROUNDING_SIGMA);
    const darkestColor = palette[findMinimumIndex(palette, ([lightness]) => lightness)];
    return finishArtwork(scene, shapes, [findFeatureLines(scene, FEATURE_LINES)], () => darkestColor);
}
