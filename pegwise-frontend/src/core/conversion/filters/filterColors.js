import { TONE_NAMES } from '../optionRanges.js';
import { runStages } from '../runStages.js';
import { adjustTone } from './adjustTone.js';
import { resolveAmbiguousHues } from './resolveAmbiguousHues.js';

/** Applies the tone and hue options of `generatePattern` to a color grid. */
export function filterColors(colorGrid, { toneAdjustments, shouldPreserveHue, stageCache }, scheduler) {
    const toneValues = TONE_NAMES.map((name) => toneAdjustments[name] ?? 0);
    const hasToneAdjustment = toneValues.some((value) => value !== 0);
    return stageCache.getResult(colorGrid, ['filteredGrid', ...toneValues, shouldPreserveHue], () =>
        runStages(colorGrid, scheduler, [
            hasToneAdjustment && ((grid, stage) => adjustTone(grid, toneAdjustments, stage)),
            shouldPreserveHue && resolveAmbiguousHues,
        ]),
    );
}
