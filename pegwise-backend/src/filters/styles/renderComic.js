import { findContourLines } from '../operations/findContourLines.js';
import { findFlatRegions } from '../operations/findFlatRegions.js';
import { finishArtwork } from '../operations/finishArtwork.js';
import { findFeatureLines } from '../operations/lines.js';
import { paintRegions } from '../operations/regions.js';
import { getSmoothStep } from '../raster/math.js';
import { mapColors } from '../raster/raster.js';

const REGIONS = { colorCount: 11, mergeCost: 6000, grade: { exposure: 1.55, saturation: 2.9 } };
const ROUNDING_SIGMA = 1;
const FEATURE_LINES = { sigma: 1.5, minContrast: 0.017 };
const CONTOUR_WIDTH = 3.4;
const INK_COLOR = [6, 1, -4];
const MAX_INK_FILL_LIGHTNESS = 15;
// One period of the screen for each bead of a 58-bead pattern, where the dots average out without moire.
const SCREEN_PERIOD_COUNT = 58;
const DOT = { radius: 0.36, softness: 0.08, lightnessContrast: 17 };
const MAX_SCREENED_LIGHTNESS = 68;

/** Shades the darker fills with a diagonal screen of dots, keeping their mean lightness. */
function drawHalftone(canvas) {
    const period = Math.max(canvas.width, canvas.height) / SCREEN_PERIOD_COUNT;
    const getDotOffset = (position) => position / period - Math.round(position / period);
    return mapColors(canvas, (color, _, x, y) => {
        const [lightness, a, b] = color;
        if (lightness < MAX_INK_FILL_LIGHTNESS || lightness > MAX_SCREENED_LIGHTNESS) {
            return color;
        }
        const distance = Math.sqrt(getDotOffset(x + y) ** 2 + getDotOffset(x - y) ** 2);
        const coverage = getSmoothStep(DOT.radius + DOT.softness, DOT.radius - DOT.softness, distance);
        return [lightness - DOT.lightnessContrast * (coverage - Math.PI * DOT.radius ** 2), a, b];
    });
}

/** A comic panel: heavy black ink, saturated fills and halftone shading. */
export function renderComic(scene) {
    const regions = findFlatRegions(scene, REGIONS);
    const palette = regions.palette.map((color) => (color[0] < MAX_INK_FILL_LIGHTNESS ? INK_COLOR : color));
    const fills = paintRegions({ palette, labels: regions.labels }, scene.outputSize, ROUNDING_SIGMA);
    const lines = [findContourLines(scene, CONTOUR_WIDTH), findFeatureLines(scene, FEATURE_LINES)];
    return finishArtwork(scene, drawHalftone(fills), lines, () => INK_COLOR);
}
