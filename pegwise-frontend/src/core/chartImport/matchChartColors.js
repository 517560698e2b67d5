import { createColorMatcher } from '../color/createColorMatcher.js';

/**
 * Returns the bead of each of `chartColors`: the nearest of `candidateColors`, unless `corrections` maps that chart color
 * to another bead, or to `null` for an empty cell. A corrected bead of another brand becomes its nearest candidate.
 */
export function matchChartColors(chartColors, candidateColors, corrections = new Map()) {
    const matcher = createColorMatcher(candidateColors);
    return chartColors.map((chartColor) => {
        if (!corrections.has(chartColor)) {
            return candidateColors[matcher.findNearestIndexByRgb(chartColor)];
        }
        const color = corrections.get(chartColor);
        const isUsable = color === null || color.brandId === candidateColors[0].brandId;
        return isUsable ? color : candidateColors[matcher.findNearestIndex(color.lab)];
    });
}
