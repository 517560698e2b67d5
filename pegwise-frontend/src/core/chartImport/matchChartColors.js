import { convertHexToRgb } from '../color/convertHexToRgb.js';
import { createColorMatcher } from '../color/createColorMatcher.js';
import { packRgb } from '../color/packedRgb.js';
import { createScheduler } from '../scheduling/createScheduler.js';
import { findNearestColor } from './findNearestColor.js';
import { mapInSteps } from './mapInSteps.js';

// A chart color within this YUV distance of a candidate is that candidate plus compression noise. CIEDE2000 would
// amplify the noise, since it weights the chroma of grays most, and JPEG stores chroma least precisely.
const MAX_NOISE_DISTANCE = 3;

/**
 * Returns the bead of each of `chartColors`: the nearest of `candidateColors`, unless `corrections` maps that chart color
 * to another bead, or to `null` for an empty cell. A corrected bead of another brand becomes its nearest candidate.
 */
export function matchChartColors(chartColors, candidateColors, { corrections = new Map(), signal } = {}) {
    const matcher = createColorMatcher(candidateColors);
    const packedCandidates = candidateColors.map(({ hex }) => ({ color: packRgb(...convertHexToRgb(hex)) }));

    function matchColor(chartColor) {
        if (corrections.has(chartColor)) {
            const color = corrections.get(chartColor);
            const isUsable = color === null || color.brandId === candidateColors[0].brandId;
            return isUsable ? color : candidateColors[matcher.findNearestIndex(color.lab)];
        }
        const { index, distance } = findNearestColor(packedCandidates, chartColor);
        return candidateColors[distance <= MAX_NOISE_DISTANCE ? index : matcher.findNearestIndexByRgb(chartColor)];
    }

    return mapInSteps(chartColors, matchColor, createScheduler({ signal }));
}
