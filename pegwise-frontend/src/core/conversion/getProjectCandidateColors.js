import { getCandidateColors } from '../catalog/getCandidateColors.js';

/** Returns the solid colors of the project's kit that its conversion options allow. The result can be empty. */
export function getProjectCandidateColors(project) {
    const { ownedCodes, excludedCodes = [] } = project.conversionOptions;
    return getCandidateColors(project).filter(
        ({ code }) => (!ownedCodes || ownedCodes.includes(code)) && !excludedCodes.includes(code),
    );
}
