import { getSum } from '../../math/getSum.js';
import { getRegionDifference } from './getRegionDifference.js';

// Under this chroma, a color is white, gray, black or beige, which most subjects contain too.
const MIN_CHROMA = 20;
const MAX_BORDER_DIFFERENCE = 15;
const MIN_BORDER_FRACTION = 0.9;
const MAX_KEY_DIFFERENCE = 8;

/**
 * When nearly all of the image border has the saturated color of its top left corner, returns the indices of the
 * regions of that color. Otherwise it returns none.
 */
export function findChromaKeyRegions({ regionIndices, regions }, borderWeights) {
    const keyRegion = regions[regionIndices[0]];
    const differences = regions.map((region) => getRegionDifference(region, keyRegion));
    const keyWeight = getSum(borderWeights.filter((_, index) => differences[index] < MAX_BORDER_DIFFERENCE));
    if (Math.hypot(keyRegion.a, keyRegion.b) < MIN_CHROMA || keyWeight < MIN_BORDER_FRACTION * getSum(borderWeights)) {
        return [];
    }
    return [...regions.keys()].filter((index) => differences[index] < MAX_KEY_DIFFERENCE);
}
