import { findContourLines } from '../operations/findContourLines.js';
import { findFlatRegions } from '../operations/findFlatRegions.js';
import { findSuperpixels } from '../operations/findSuperpixels.js';
import { finishArtwork } from '../operations/finishArtwork.js';
import { findFeatureLines, widenLines } from '../operations/lines.js';
import { averageByLabel, findRegionBorders, paintRegions } from '../operations/regions.js';
import { getSquaredDistance } from '../raster/color.js';
import { createRandomGenerator } from '../raster/math.js';
import { blurRaster, mapColors, mapValues, resizeRaster } from '../raster/raster.js';

const REGIONS = { colorCount: 14, mergeCost: 16_000, grade: { exposure: 1.55, saturation: 2.6, blackLevel: 8 } };
const ROUNDING_SIGMA = 2;
const PANES = { spacing: 60, compactness: 38 };
// Panes above this mean importance join into one painted pane, so that no lead crosses a face.
const MIN_PAINTED_IMPORTANCE = 0.3;
const PAINTED_PANE_LABEL = -1;
// A color within this distance of its pane's mean color is replaced by it.
const MAX_PANE_COLOR_DISTANCE = 20;
const TINT_RANGES = [16, 26, 30];
const BEVEL = { sigma: 5, lightnessDrop: 110, centerLightnessGain: 5 };
const LEAD_WIDTH = 4;
const LEAD_COLOR = [9, 0, -3];
const FEATURE_LINES = { sigma: 1.3, minContrast: 0.021 };

/** Panes of saturated glass between lead lines. As on a real window, the subject's features are painted on. */
export function renderStainedGlass(scene) {
    const painting = paintRegions(findFlatRegions(scene, REGIONS), scene.image, ROUNDING_SIGMA);
    const { palette, labels } = findSuperpixels(blurRaster(painting, ROUNDING_SIGMA), PANES);
    const isPainted = averageByLabel(scene.importance, labels, palette.length).map(
        ([mean]) => mean > MIN_PAINTED_IMPORTANCE,
    );
    const borders = findRegionBorders(mapValues(labels, (label) => (isPainted[label] ? PAINTED_PANE_LABEL : label)));
    const bevel = blurRaster(borders, BEVEL.sigma).data;
    const getRandomFraction = createRandomGenerator();
    const paneColors = palette.map((color) =>
        color.map((value, channelIndex) => value + (getRandomFraction() - 0.5) * TINT_RANGES[channelIndex]),
    );

    const glass = mapColors(painting, (color, pixelIndex) => {
        const label = labels.data[pixelIndex];
        const isPlain = !isPainted[label] && getSquaredDistance(color, palette[label]) < MAX_PANE_COLOR_DISTANCE ** 2;
        const [lightness, a, b] = isPlain ? paneColors[label] : color;
        return [lightness + BEVEL.centerLightnessGain - BEVEL.lightnessDrop * bevel[pixelIndex], a, b];
    });
    const lines = [
        widenLines(borders, LEAD_WIDTH * scene.outlineWeight),
        findContourLines(scene, LEAD_WIDTH),
        findFeatureLines(scene, FEATURE_LINES),
    ];
    return finishArtwork(scene, resizeRaster(glass, scene.outputSize), lines, () => LEAD_COLOR);
}
