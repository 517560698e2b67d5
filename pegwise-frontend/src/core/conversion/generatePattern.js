import { createScheduler } from '../scheduling/createScheduler.js';
import { assertValidImage, assertValidOptions } from './assertValidInput.js';
import { createStageCache } from './createStageCache.js';
import { filterColors } from './filters/filterColors.js';
import { getGridSize } from './getGridSize.js';
import { centerPattern, getFittedSize } from './letterbox.js';
import { chooseBeads } from './quantization/chooseBeads.js';
import { removeUnusedColors } from './removeUnusedColors.js';
import { sampleColors } from './sampling/sampleColors.js';

// The progress at which each stage ends.
const AVERAGE_PROGRESS = { sampling: 0.35, filtering: 0.45 };
const DOMINANT_PROGRESS = { sampling: 0.85, filtering: 0.9 };

/** Returns a copy of `options` with defaults, which the caller cannot change while the conversion runs. */
function resolveOptions(options) {
    return {
        ...options,
        candidateColors: [...options.candidateColors],
        lockedCodes: [...(options.lockedCodes ?? [])],
        toneAdjustments: { ...options.toneAdjustments },
        stageCache: options.stageCache ?? createStageCache(),
    };
}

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
 * - `stageCache`: from `createStageCache`, to repeat only the stages whose options changed since an earlier call
 */
export async function generatePattern(image, requestedOptions) {
    assertValidImage(image);
    assertValidOptions(requestedOptions);
    const options = resolveOptions(requestedOptions);
    const scheduler = createScheduler(options);
    const gridSize = getGridSize(options, image);
    const sampledSize = options.fitMode === 'fit' ? getFittedSize(gridSize, image) : gridSize;
    const { sampling, filtering } = options.samplingMode === 'dominant' ? DOMINANT_PROGRESS : AVERAGE_PROGRESS;

    const sampledGrid = await sampleColors(image, sampledSize, options, scheduler.createStage(0, sampling));
    const filteredGrid = await filterColors(sampledGrid, options, scheduler.createStage(sampling, filtering));
    const pattern = await chooseBeads(filteredGrid, options, scheduler.createStage(filtering, 1));
    options.onProgress?.(1);
    return centerPattern(removeUnusedColors(pattern), gridSize);
}
