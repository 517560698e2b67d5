import { createStageCache } from '../createStageCache.js';
import { TONE_NAMES } from '../optionRanges.js';
import { runStages } from '../runStages.js';
import { mapColorGrid } from '../sampling/colorGrid.js';
import { adjustTone } from './adjustTone.js';
import { resolveAmbiguousHues } from './resolveAmbiguousHues.js';

const getCachedGrid = createStageCache();

/** Keeps 6 bits per channel, black and white included, so that more cells share one costly hue-preserving search. */
function reduceColorDepth(color) {
    return (color & 0xfcfcfc) | ((color >> 6) & 0x030303);
}

/** Applies the tone and hue options of `generatePattern` to a color grid. */
export function filterColors(colorGrid, { toneAdjustments, shouldPreserveHue }, scheduler) {
    const toneValues = TONE_NAMES.map((name) => toneAdjustments?.[name] ?? 0);
    const hasToneAdjustment = toneValues.some((value) => value !== 0);
    return getCachedGrid(colorGrid, [...toneValues, shouldPreserveHue], () =>
        runStages(colorGrid, scheduler, [
            hasToneAdjustment && ((grid, stage) => adjustTone(grid, toneAdjustments, stage)),
            shouldPreserveHue && resolveAmbiguousHues,
            shouldPreserveHue && ((grid, stage) => mapColorGrid(grid, reduceColorDepth, stage)),
        ]),
    );
}
