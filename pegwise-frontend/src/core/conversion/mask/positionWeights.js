import { getRegionDifference } from './getRegionDifference.js';

// A subject often leaves the image at the bottom, so the border's weight falls from 1 at the top to this value.
const BOTTOM_CORNER_WEIGHT = 0.3;
const MIN_OUTLIER_DIFFERENCE = 20;
const SUBJECT_CENTER = { x: 0.5, y: 0.55 };
const SUBJECT_STANDARD_DEVIATION = 0.22;

function getImageSides({ width, height }) {
    const getLateralWeight = (fraction) => 1 - (1 - BOTTOM_CORNER_WEIGHT) * fraction;
    const getBottomWeight = (fraction) => BOTTOM_CORNER_WEIGHT * (2 * fraction - 1) ** 2;
    return [
        { startIndex: 0, stride: 1, length: width, getWeight: () => 1 },
        { startIndex: 0, stride: width, length: height, getWeight: getLateralWeight },
        { startIndex: width - 1, stride: width, length: height, getWeight: getLateralWeight },
        { startIndex: (height - 1) * width, stride: 1, length: width, getWeight: getBottomWeight },
    ];
}

/**
 * Returns each region's weighted length on the image border, which is evidence of background. A color far from both
 * ends of its side has no weight: it is the subject touching that side.
 */
export function getBorderWeights(labImage, { regionIndices, regions }) {
    const borderWeights = regions.map(() => 0);
    for (const { startIndex, stride, length, getWeight } of getImageSides(labImage)) {
        const sideIndices = Array.from({ length }, (_, offset) => regionIndices[startIndex + offset * stride]);
        const endRegions = [regions[sideIndices[0]], regions[sideIndices.at(-1)]];
        const maxDifference = MIN_OUTLIER_DIFFERENCE + getRegionDifference(...endRegions);
        sideIndices.forEach((regionIndex, offset) => {
            if (endRegions.some((endRegion) => getRegionDifference(endRegion, regions[regionIndex]) < maxDifference)) {
                borderWeights[regionIndex] += getWeight(offset / length);
            }
        });
    }
    return borderWeights;
}

/** Returns a weight per region that falls from 1 where subjects usually are to 0 in the corners. */
export function getCenterWeights({ width, height }, { regions }) {
    return regions.map(({ x, y }) => {
        const distance = Math.hypot(x / width - SUBJECT_CENTER.x, y / height - SUBJECT_CENTER.y);
        return Math.exp(-0.5 * (distance / SUBJECT_STANDARD_DEVIATION) ** 2);
    });
}
