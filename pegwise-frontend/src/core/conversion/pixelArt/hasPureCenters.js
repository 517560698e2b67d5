import { getCoarseBinIndex } from '../../color/packedRgb.js';
import { createPixelReader } from '../sampling/pixelReaders.js';

const MAX_CENTER_COLOR_RATIO = 0.6;

/**
 * Returns whether the blocks of `image` have far fewer colors at their centers than at their corners, where
 * interpolation blends the pixels of a sprite. An enlarged photo or drawing has as many colors at either.
 */
export async function hasPureCenters(image, { columns, rows }, scheduler) {
    const getPixelColor = createPixelReader(image);
    const getBinIndex = (x, y) => getCoarseBinIndex(getPixelColor(Math.floor(x), Math.floor(y)));
    const centerBins = new Set();
    const cornerBins = new Set();
    await scheduler.runSteps(rows.centers.length - 1, (rowIndex) => {
        const y = rows.centers[rowIndex];
        for (const x of columns.centers.slice(0, -1)) {
            centerBins.add(getBinIndex(x, y));
            cornerBins.add(getBinIndex(x + columns.size / 2, y + rows.size / 2));
        }
    });
    return centerBins.size < MAX_CENTER_COLOR_RATIO * cornerBins.size;
}
