import { getProjectCandidateColors } from '../conversion/getProjectCandidateColors.js';

/**
 * Returns the fields that switch `project` to the beads of `brandId` and `kitId`, or to `ownedCodes` when given.
 * Locked and excluded codes are kept unless the brand changes or they would leave no color to match.
 */
export function getPaletteFields(project, { brandId, kitId, ownedCodes }) {
    const { ownedCodes: previousOwnedCodes, ...otherOptions } = project.conversionOptions;
    const conversionOptions = ownedCodes ? { ...otherOptions, ownedCodes } : otherOptions;
    const fields = { brandId, kitId, conversionOptions };
    if (brandId === project.brandId && getProjectCandidateColors(fields).length > 0) {
        return fields;
    }
    const { lockedCodes, excludedCodes, ...optionsWithoutCodes } = conversionOptions;
    return { ...fields, conversionOptions: optionsWithoutCodes };
}
