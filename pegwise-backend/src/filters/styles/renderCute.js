import { findContourLines } from '../operations/findContourLines.js';
import { findFlatRegions } from '../operations/findFlatRegions.js';
import { finishArtwork } from '../operations/finishArtwork.js';
import { findFeatureLines } from '../operations/lines.js';
import { paintRegions } from '../operations/regions.js';

const REGIONS = { colorCount: 16, mergeCost: 10_000, grade: { exposure: 1.75, saturation: 2.1, blackLevel: 6 } };
const ROUNDING_SIGMA = 1.7;
const CONTOUR_WIDTH = 4.4;
const FEATURE_LINES = { sigma: 1.3, minContrast: 0.022 };
const INK_COLOR = [18, 15, 13];

/** Bright, rounded shapes inside a thick brown outline, like a sticker. */
export function renderCute(scene) {
    const shapes = paintRegions(findFlatRegions(scene, REGIONS), scene.outputSize, ROUNDING_SIGMA);
    const lines = [findContourLines(scene, CONTOUR_WIDTH), findFeatureLines(scene, FEATURE_LINES)];
    return finishArtwork(scene, shapes, lines, () => INK_COLOR);
}
