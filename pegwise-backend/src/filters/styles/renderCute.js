import { findContourLines } from '../operations/findContourLines.js';
import { findFlatRegions } from '../operations/findFlatRegions.js';
import { finishArtwork } from '../operations/finishArtwork.js';
import { findFeatureLines } from '../operations/lines.js';
import { paintRegions } from '../operations/regions.js';

const REGIONS = { colorCount: 16, mergeCost: 10_000, grade: { exposure: 1.75, saturation: 2.1, blackLevel: 6 } };
const ROUNDING_SIGMA = 1.7;
const CONTOUR_WIDTH = 5;
const FEATURE_LINES = { sigma: 1.3, minContrast: 0.022 };
// At this scale the lines fill and enlarge dark spots, so eyes and noses cover whole beads.
const SPOTS = { sigma: 3.2, minContrast: 0.066 };
const INK_COLOR = [14, 13, 11];

/** Bright, rounded shapes inside a thick brown outline, like a sticker. */
export function renderCute(scene) {
    const shapes = paintRegions(findFlatRegions(scene, REGIONS), scene.outputSize, ROUNDING_SIGMA);
    const lines = [
        findContourLines(scene, CONTOUR_WIDTH),
        findFeatureLines(scene, FEATURE_LINES),
        findFeatureLines(scene, SPOTS),
    ];
    return finishArtwork(scene, shapes, lines, () => INK_COLOR);
}
