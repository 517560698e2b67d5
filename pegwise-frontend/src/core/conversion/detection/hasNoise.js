import { countPixelChanges } from './countPixelChanges.js';

const NOISE_COMPARISON = { offset: 1, maxEqualDistance: 0, maxGradualDistance: 12 };
const MIN_FRACTION_OF_CHANGES = 0.25;
const MIN_FRACTION_OF_PIXELS = 0.03;

/** Returns whether many adjacent pixels differ slightly, as they do in a JPEG, a scan or a gradient. */
export function hasNoise(pixelGrid) {
    const { equalCount, gradualCount, abruptCount } = countPixelChanges(pixelGrid, NOISE_COMPARISON);
    const changeCount = gradualCount + abruptCount;
    return (
        gradualCount >
        Math.max(MIN_FRACTION_OF_CHANGES * changeCount, MIN_FRACTION_OF_PIXELS * (changeCount + equalCount))
    );
}
