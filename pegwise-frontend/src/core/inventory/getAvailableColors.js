import { getBrandColors } from '../catalog/getBrandColors.js';
import { getKit } from '../catalog/kits.js';

/** Returns the colors of any finish in the project's kit, or in stock while the project uses only owned beads. */
export function getAvailableColors(project, ownedCounts) {
    const codes = project.conversionOptions.ownedCodes ? Object.keys(ownedCounts) : getKit(project).codes;
    return getBrandColors(project.brandId).filter(({ code }) => codes.includes(code));
}
