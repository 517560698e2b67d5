import { PIXELS_PER_MEGAPIXEL } from '../../image/imageLimits.js';
import { clampNumber } from '../../math/clampNumber.js';
import { getSum } from '../../math/getSum.js';
import { createPegGrid, extractRegionPattern, getPatternRegion } from '../pegGrid.js';
import { splitIntoRegions } from '../splitIntoRegions.js';
import { measureChartImage } from './chartImage.js';

const MAX_PIXEL_COUNT = 32 * PIXELS_PER_MEGAPIXEL;
const MAX_IMAGE_COUNT = 1000;

// Encoding blocks JavaScript in proportion to the pixel count, so cells exceed their standard size only within this.
const ENLARGED_PIXEL_COUNT = 3 * PIXELS_PER_MEGAPIXEL;

// The size of a cell in pixels. A chart under its minimum has unreadable labels.
const CELL_PIXEL_RANGES = {
    chart: { min: 22, standard: 32, max: 48 },
    beads: { min: 8, standard: 20, max: 48 },
    pixels: { min: 1, standard: 1, max: 1 },
};

export const IMAGE_STYLES = Object.keys(CELL_PIXEL_RANGES);

/**
 * Returns the plan of a PNG export, with one region per image. `style` is `'chart'`, `'beads'` or `'pixels'`. Unless
 * `isWholePattern`, it covers the board at `boardIndex`, or every board when that is `null`.
 */
export function planImages(project, { localization, style, isWholePattern, boardIndex = null }) {
    const pegGrid = createPegGrid(project);
    const regions = isWholePattern
        ? [getPatternRegion(project)]
        : splitIntoRegions(project, pegGrid, {
              boardIndex,
              maxWidth: pegGrid.widthCells,
              maxHeight: pegGrid.heightCells,
              maxRegionCount: MAX_IMAGE_COUNT,
          });
    return { project, pegGrid, localization, style, isWholePattern, regions };
}

function fitCellPixels(cellCount, pixelCount) {
    return Math.floor(Math.sqrt(pixelCount / cellCount));
}

/** The images of a plan share one pixel budget, down to the minimum, which keeps their archive small enough to send. */
function getPreferredCellPixels({ style, regions }) {
    const { min, standard, max } = CELL_PIXEL_RANGES[style];
    const cellCount = getSum(regions.map(({ width, height }) => width * height));
    const enlargedCellPixels = clampNumber(fitCellPixels(cellCount, ENLARGED_PIXEL_COUNT), standard, max);
    return clampNumber(fitCellPixels(cellCount, MAX_PIXEL_COUNT), min, enlargedCellPixels);
}

/**
 * Returns `{ region, pattern, cellPixels, width, height }` for one image of `plan`, with its size in pixels. Returns
 * `null` when its labels would be unreadable within `MAX_PIXEL_COUNT`, which only a chart of the whole pattern can be.
 */
export function measureImage(plan, imageIndex) {
    const region = plan.regions[imageIndex];
    const pattern = extractRegionPattern(plan.pegGrid, region);
    const { width, height } = plan.style === 'chart' ? measureChartImage(pattern) : region;
    const cellPixels = Math.min(getPreferredCellPixels(plan), fitCellPixels(width * height, MAX_PIXEL_COUNT));
    if (cellPixels < CELL_PIXEL_RANGES[plan.style].min) {
        return null;
    }
    return { region, pattern, cellPixels, width: width * cellPixels, height: height * cellPixels };
}
