import { mixColors } from '../raster/color.js';
import { getColor, mapColors } from '../raster/raster.js';
import { clusterColors } from './clusterColors.js';
import { flattenTexture } from './flattenTexture.js';
import { enhanceCoherence } from './flow.js';
import { gradeColor } from './gradeColor.js';
import { mergeRegions } from './regions.js';
import { boostLocalContrast } from './tones.js';

const CONTRAST_GAIN = 1.35;
const STROKES = { iterationCount: 1, strokeSigma: 3 };
const SMOOTHING = { spatialSigma: 16, colorSigma: 22 };
// The most important pixels keep this share of their unsmoothed color.
const MAX_DETAIL_WEIGHT = 0.6;

/**
 * Divides the scene into `{ palette, labels }`: regions of at most `colorCount` flat colors, graded with `grade`.
 * A higher `mergeCost` leaves fewer regions.
 */
export function findFlatRegions({ image, importance }, { colorCount, mergeCost, grade }) {
    const strokes = enhanceCoherence(boostLocalContrast(image, CONTRAST_GAIN), STROKES);
    const flatImage = mapColors(flattenTexture(strokes, SMOOTHING), (color, index) =>
        gradeColor(mixColors(color, getColor(strokes, index), MAX_DETAIL_WEIGHT * importance.data[index]), grade),
    );
    return mergeRegions(clusterColors(flatImage, importance, colorCount), importance, mergeCost);
}
