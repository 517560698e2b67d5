import { getCandidateColors } from '../catalog/getCandidateColors.js';
import { ALL_COLORS_KIT_ID } from '../catalog/kits.js';

/**
 * Returns the solid colors of the project's kit, or with `ownedCodes` the owned ones of its whole brand, without the
 * excluded colors. The result can be empty.
 */
export function getProjectCandidateColors({ brandId, kitId, conversionOptions }) {
    const { ownedCodes, excludedCodes = [] } = conversionOptions;
    const availableColors = ownedCodes
        ? getCandidateColors({ brandId, kitId: ALL_COLORS_KIT_ID }).filter(({ code }) => ownedCodes.includes(code))
        : getCandidateColors({ brandId, kitId });
    return availableColors.filter(({ code }) => !excludedCodes.includes(code));
}
