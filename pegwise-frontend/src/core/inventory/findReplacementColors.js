import { getCandidateColors } from '../catalog/getCandidateColors.js';
import { findSimilarColors } from '../color/findSimilarColors.js';
import { getOwnedColors } from './getOwnedColors.js';

/** Returns the colors most similar to `color` among the solid colors of the kit and of the user's stock. */
export function findReplacementColors(color, { brandId, kitId }, ownedCounts) {
    const candidateColors = new Set([
        ...getCandidateColors({ brandId, kitId }),
        ...getOwnedColors(brandId, ownedCounts),
    ]);
    return findSimilarColors(color, [...candidateColors]).map((match) => match.color);
}
