import { getSum } from '../../math/getSum.js';

const MIN_RELATIVE_PEAK_AREA = 0.01;

/** Returns the centroid and the area of what rises above the higher of two adjacent minima. */
function measurePeak(profile, startIndex, endIndex) {
    const baseline = Math.max(profile[startIndex], profile[endIndex]);
    let area = 0;
    let moment = 0;
    for (let index = startIndex + 1; index < endIndex; index++) {
        const height = Math.max(0, profile[index] - baseline);
        area += height;
        moment += height * index;
    }
    return { position: moment / area, area };
}

/**
 * Returns the `peaks` of a profile that starts and ends with 0, each as `{ position, area }`. `peakFraction` is the
 * share of the profile's sum that lies in peaks. `effectiveCount` is their number, with a small peak counting less.
 */
export function findProfilePeaks(profile) {
    const peaks = [];
    let startIndex = 0;
    for (let index = 1; index < profile.length; index++) {
        const isMinimum = profile[index] < profile[index - 1] && profile[index] <= (profile[index + 1] ?? Infinity);
        if (isMinimum) {
            peaks.push(measurePeak(profile, startIndex, index));
            startIndex = index;
        }
    }
    const areas = peaks.map(({ area }) => area);
    const peakArea = getSum(areas);
    const minArea = MIN_RELATIVE_PEAK_AREA * Math.max(...areas);
    return {
        peaks: peaks.filter(({ area }) => area > minArea),
        effectiveCount: peakArea ** 2 / getSum(areas.map((area) => area * area)),
        peakFraction: peakArea / getSum(profile),
    };
}
