import { getRgbDistance } from '../sampling/colorGrid.js';

// JPEG noise stays mostly under this RGB distance.
const NOISE_DISTANCE = 40;
const MIN_RELATIVE_PEAK_AREA = 0.02;

/** Returns the total color change across each vertical and each horizontal pixel boundary. */
async function computeEdgeProfiles({ widthCells, heightCells, colors }, scheduler) {
    const columnProfile = new Float64Array(widthCells + 1);
    const rowProfile = new Float64Array(heightCells + 1);
    await scheduler.runSteps(heightCells, (y) => {
        for (let x = 0; x < widthCells; x++) {
            const index = y * widthCells + x;
            const leftDistance = x > 0 ? getRgbDistance(colors[index], colors[index - 1]) : 0;
            const topDistance = y > 0 ? getRgbDistance(colors[index], colors[index - widthCells]) : 0;
            if (leftDistance > NOISE_DISTANCE) {
                columnProfile[x] += leftDistance - NOISE_DISTANCE;
            }
            if (topDistance > NOISE_DISTANCE) {
                rowProfile[y] += topDistance - NOISE_DISTANCE;
            }
        }
    });
    return [columnProfile, rowProfile];
}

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

function findProfilePeaks(profile) {
    const peaks = [];
    let startIndex = 0;
    for (let index = 1; index < profile.length; index++) {
        const isMinimum = profile[index] < profile[index - 1] && profile[index] <= (profile[index + 1] ?? Infinity);
        if (isMinimum) {
            peaks.push(measurePeak(profile, startIndex, index));
            startIndex = index;
        }
    }
    const peakArea = peaks.reduce((sum, { area }) => sum + area, 0);
    const minArea = MIN_RELATIVE_PEAK_AREA * Math.max(...peaks.map(({ area }) => area));
    return {
        peaks: peaks.filter(({ area }) => area > minArea),
        peakFraction: peakArea / profile.reduce((sum, height) => sum + height, 0),
    };
}

/**
 * Returns `{ peaks, peakFraction }` for the x axis and the y axis. A peak is a `position` at which many edges line up,
 * with their total contrast as `area`. `peakFraction` is the share of all edge contrast that lies in peaks.
 */
export async function findEdgePeaks(pixelGrid, scheduler) {
    return (await computeEdgeProfiles(pixelGrid, scheduler)).map(findProfilePeaks);
}
