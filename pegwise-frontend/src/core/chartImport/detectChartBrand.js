import { BRANDS } from '../catalog/brands.js';
import { getBrandColors } from '../catalog/getBrandColors.js';
import { convertHexToRgb } from '../color/convertHexToRgb.js';
import { packRgb } from '../color/packedRgb.js';
import { getRgbDistance } from '../conversion/sampling/colorGrid.js';
import { createScheduler } from '../scheduling/createScheduler.js';
import { mapInSteps } from './mapInSteps.js';
import { findHighestScoring, getMean } from './statistics.js';

// The chart's most used colors are compared. Fewer than the minimum could match any brand by chance.
const MIN_COLOR_COUNT = 3;
const MAX_COLOR_COUNT = 12;

// A chart drawn in a brand's colors is within this mean RGB distance of them, even after compression. Each distance
// is capped, so that a few misread colors do not hide the match.
const MAX_MEAN_DISTANCE = 8;
const DISTANCE_CAP = 14;

function getMeanDistance(chartColors, brandId) {
    const brandColors = getBrandColors(brandId).map(({ hex }) => packRgb(...convertHexToRgb(hex)));
    return getMean(
        chartColors.map((color) => Math.min(DISTANCE_CAP, ...brandColors.map((other) => getRgbDistance(color, other)))),
    );
}

/** Returns the id of the brand whose colors `chartColors` are. `defaultBrandId` wins a tie, and when none matches. */
export async function detectChartBrand(chartColors, { defaultBrandId, signal }) {
    if (chartColors.length < MIN_COLOR_COUNT) {
        return defaultBrandId;
    }
    const matches = await mapInSteps(
        [defaultBrandId, ...BRANDS.map(({ id }) => id)],
        (brandId) => ({ brandId, distance: getMeanDistance(chartColors.slice(0, MAX_COLOR_COUNT), brandId) }),
        createScheduler({ signal }),
    );
    const { brandId, distance } = findHighestScoring(matches, (match) => -match.distance);
    return distance <= MAX_MEAN_DISTANCE ? brandId : defaultBrandId;
}
