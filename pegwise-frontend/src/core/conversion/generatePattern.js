import { createColorMatcher } from '../color/createColorMatcher.js';
import { createScheduler } from '../scheduling/createScheduler.js';
import { assertValidImage, assertValidOptions } from './assertValidInput.js';
import { getGridSize } from './getGridSize.js';
import { centerPattern, getFittedSize } from './letterbox.js';
import { matchColors } from './quantization/matchColors.js';
import { removeUnusedColors } from './removeUnusedColors.js';
import { sampleAverageColors } from './sampling/sampleAverageColors.js';

/** Converts `image` to a pattern whose palette has the used ones of `options.candidateColors`. */
export async function generatePattern(image, options) {
    assertValidImage(image);
    assertValidOptions(options);
    const scheduler = createScheduler(options);
    const gridSize = getGridSize(options, image);
    const sampledSize = options.fitMode === 'fit' ? getFittedSize(gridSize, image) : gridSize;
    const palette = options.candidateColors;

    const colorGrid = await sampleAverageColors(image, sampledSize, scheduler.createStage(0, 0.3));
    const cells = await matchColors(colorGrid, createColorMatcher(palette), scheduler.createStage(0.3, 1));
    return centerPattern(removeUnusedColors({ ...sampledSize, cells, palette }), gridSize);
}
