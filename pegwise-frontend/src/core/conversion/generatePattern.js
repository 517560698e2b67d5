import { createScheduler } from '../scheduling/createScheduler.js';
import { assertValidImage, assertValidOptions } from './assertValidInput.js';
import { filterColors } from './filters/filterColors.js';
import { getGridSize } from './getGridSize.js';
import { centerPattern, getFittedSize } from './letterbox.js';
import { chooseBeads } from './quantization/chooseBeads.js';
import { removeUnusedColors } from './removeUnusedColors.js';
import { sampleColors } from './sampling/sampleColors.js';

/**
 * Converts `image` (`{ width, height, data }`, unpremultiplied sRGB RGBA bytes) to
 * `{ widthCells, heightCells, cells, palette }`, where `palette` has the candidate colors that the cells use.
 *
 * `options` requires `widthCells`, `heightCells`, `candidateColors` and `fitMode`: `'proportion'` derives the height
 * from the image, `'fit'` adds empty margins, and `'stretch'` fills the grid. Each cell then gets the candidate nearest
 * to its average color by CIEDE2000. The other options are off by default:
 *
 * - sampling: `subjectMask`, `samplingMode`, `shouldSharpenEdges`
 * - filters: `toneAdjustments`, `shouldPreserveHue`
 * - beads: `colorLimit`, `lockedCodes`, `ditherStrength`, `shouldMergeIsolatedCells`
 * - scheduling: `signal`, `onProgress`
 *
 * Stages are cached by the identity of `image`, `subjectMask` and each color, so callers must not mutate those.
 */
export async function generatePattern(image, options) {
    assertValidImage(image);
    assertValidOptions(options);
    const scheduler = createScheduler(options);
    const gridSize = getGridSize(options, image);
    const sampledSize = options.fitMode === 'fit' ? getFittedSize(gridSize, image) : gridSize;

    const sampledGrid = await sampleColors(image, sampledSize, options, scheduler.createStage(0, 0.3));
    const filteredGrid = await filterColors(sampledGrid, options, scheduler.createStage(0.3, 0.4));
    const pattern = await chooseBeads(filteredGrid, options, scheduler.createStage(0.4, 1));
    options.onProgress?.(1);
    return centerPattern(removeUnusedColors(pattern), gridSize);
}
