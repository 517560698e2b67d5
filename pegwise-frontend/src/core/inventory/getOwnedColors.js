import { getCandidateColors } from '../catalog/getCandidateColors.js';
import { ALL_COLORS_KIT_ID } from '../catalog/kits.js';
import { getOwnedCount } from './ownedCounts.js';

/** Returns the solid colors of `brandId` that are in stock, in catalog order. */
export function getOwnedColors(brandId, ownedCounts) {
    return getCandidateColors({ brandId, kitId: ALL_COLORS_KIT_ID }).filter(
        ({ code }) => getOwnedCount(ownedCounts, code) > 0,
    );
}
