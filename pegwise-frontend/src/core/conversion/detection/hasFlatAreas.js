import { countPixelChanges } from './countPixelChanges.js';

// Pixels this far apart, as a fraction of the width, differ by more than JPEG noise when they lie on a gradient.
const OFFSET_FRACTION = 0.03;
const MAX_EQUAL_DISTANCE = 15;
const MAX_GRADUAL_DISTANCE = 75;
const MAX_GRADUAL_FRACTION = 0.35;
const MIN_EQUAL_FRACTION = 0.4;

/** Returns whether a pixel grid consists of even areas with abrupt edges, where a photo would have gradual shading. */
export function hasFlatAreas(pixelGrid) {
    const { equalCount, gradualCount, abruptCount } = countPixelChanges(pixelGrid, {
        offset: Math.max(1, Math.floor(OFFSET_FRACTION * pixelGrid.widthCells)),
        maxEqualDistance: MAX_EQUAL_DISTANCE,
        maxGradualDistance: MAX_GRADUAL_DISTANCE,
    });
    const changeCount = gradualCount + abruptCount;
    return (
        gradualCount < MAX_GRADUAL_FRACTION * changeCount &&
        equalCount > MIN_EQUAL_FRACTION * (equalCount + changeCount)
    );
}
