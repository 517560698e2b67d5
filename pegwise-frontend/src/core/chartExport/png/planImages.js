import { PIXELS_PER_MEGAPIXEL } from '../../image/imageLimits.js';
import { createPegGrid, extractRegionPattern, getPatternRegion } from '../pegGrid.js';
import { splitIntoRegions } from '../splitIntoRegions.js';
import { measureChartImage } from './chartImage.js';

const MAX_PIXEL_COUNT = 32 * PIXELS_PER_MEGAPIXEL;
const MAX_IMAGE_COUNT = 1000;

// The size of a cell in pixels. A chart under its minimum has unreadable labels.
const CELL_PIXEL_RANGES = {
    chart: { min: 22, max: 48 },
    beads: { min: 8, max: 48 },
    pixels: { min: 1, max: 1 },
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

/**
 * Returns `{ region, pattern, cellPixels, width, height }` for one image of `plan`, with its size in pixels. Returns
 * `null` when its labels would be unreadable within `MAX_PIXEL_COUNT`, which only a chart of the whole pattern can be.
 */
export function measureImage({ pegGrid, style, regions }, imageIndex) {
    const region = regions[imageIndex];
    const pattern = extractRegionPattern(pegGrid, region);
    const { width, height } = style === 'chart' ? measureChartImage(pattern) : region;
    const { min, max } = CELL_PIXEL_RANGES[style];
    const getMaxCellPixels = (cellCount) => Math.floor(Math.sqrt(MAX_PIXEL_COUNT / cellCount));
    if (getMaxCellPixels(width * height) < min) {
        return null;
    }

    // Many images share the pixel budget of one, down to the minimum, which keeps their archive small enough to send.
    const totalCellCount = regions.reduce((sum, otherRegion) => sum + otherRegion.width * otherRegion.height, 0);
    const cellPixels = Math.min(max, getMaxCellPixels(width * height), Math.max(min, getMaxCellPixels(totalCellCount)));
    return { region, pattern, cellPixels, width: width * cellPixels, height: height * cellPixels };
}
