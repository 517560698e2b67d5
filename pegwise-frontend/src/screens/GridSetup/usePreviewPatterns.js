import { useCallback } from 'react';
import { generateCoarsePattern, isLargeGrid } from '../../core/conversion/coarsePattern.js';
import { generateProjectPattern } from '../../core/conversion/generateProjectPattern.js';
import { applyPreset, PRESET_IDS } from '../../core/conversion/presets.js';
import { useAsyncTask } from '../../hooks/useAsyncTask.js';

export const STYLE_PRESET_IDS = [PRESET_IDS.trueToPhoto, PRESET_IDS.easyToBuild, PRESET_IDS.flatArtwork];

async function generatePresetPatterns(image, draft, signal) {
    const patternsByPresetId = {};
    for (const presetId of STYLE_PRESET_IDS) {
        const conversionOptions = applyPreset(draft.conversionOptions, presetId);
        patternsByPresetId[presetId] = await generateCoarsePattern(image, { ...draft, conversionOptions }, { signal });
    }
    return patternsByPresetId;
}

/**
 * Converts `image` as `draft` says, in this order: a coarse preview if the grid is large, the pattern, and a thumbnail
 * pattern for each preset. A `storedPattern` that is still current replaces the first two. `pattern` is `null` while
 * it is pending, and `visiblePattern` is the best one to show meanwhile.
 */
export function usePreviewPatterns(image, draft, storedPattern) {
    const runCoarse = useCallback((options) => generateCoarsePattern(image, draft, options), [image, draft]);
    const runFull = useCallback((options) => generateProjectPattern(image, draft, options), [image, draft]);
    const runPresets = useCallback(({ signal }) => generatePresetPatterns(image, draft, signal), [image, draft]);

    const hasCoarseStage = !storedPattern && isLargeGrid(draft);
    const coarseTask = useAsyncTask(hasCoarseStage ? runCoarse : null);
    const fullTask = useAsyncTask(storedPattern || coarseTask.isPending ? null : runFull);
    const isPending = coarseTask.isPending || fullTask.isPending;
    const presetTask = useAsyncTask(isPending ? null : runPresets);

    const isCoarseVisible = hasCoarseStage && fullTask.isPending;
    return {
        pattern: storedPattern ?? (isPending || fullTask.error ? null : fullTask.value),
        visiblePattern: storedPattern ?? (isCoarseVisible ? coarseTask.value : fullTask.value),
        presetPatterns: presetTask.value,
        isPending,
        progress: fullTask.progress,
        error: fullTask.error,
        retryConversion: fullTask.retryTask,
    };
}
