import { getBrandColors } from './getBrandColors.js';
import { getKit } from './kits.js';

const candidateColorsByKit = new Map();

/**
 * Returns the kit's colors that automatic matching may use. Only solid beads qualify, because the hex value of any
 * other finish misleads: MARD H1 looks white but is clear. Each call for a kit returns the same array.
 */
export function getCandidateColors({ brandId, kitId }) {
    const kit = getKit({ brandId, kitId });
    if (!candidateColorsByKit.has(kit)) {
        const kitCodes = new Set(kit.codes);
        const colors = getBrandColors(brandId).filter(({ code, finish }) => finish === 'solid' && kitCodes.has(code));
        candidateColorsByKit.set(kit, colors);
    }
    return candidateColorsByKit.get(kit);
}
