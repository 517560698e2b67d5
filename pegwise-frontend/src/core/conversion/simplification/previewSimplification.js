import { createScheduler } from '../../scheduling/createScheduler.js';
import { generateProjectPattern } from '../generateProjectPattern.js';
import { findIsolatedCells } from '../isolatedCells.js';
import { simplifyPattern } from '../simplifyPattern.js';

const UNLIMITED_OPTIONS = { colorLimit: undefined, shouldMergeIsolatedCells: false };

/**
 * Returns the `pattern` of `project` under `options`, its `isolatedCount`, and the `availableColors` that it would use
 * without a color limit. The pattern is regenerated from `image`, or simplified from its cells when that is `null`.
 */
export async function previewSimplification({ project, image, options }, { signal, onProgress }) {
    function computePattern(conversionOptions, startProgress) {
        const taskOptions = { signal, onProgress: (fraction) => onProgress?.(startProgress + fraction / 2) };
        return image
            ? generateProjectPattern(image, { ...project, conversionOptions }, taskOptions)
            : simplifyPattern(project, { ...conversionOptions, ...taskOptions });
    }

    const unlimitedPattern = await computePattern({ ...options, ...UNLIMITED_OPTIONS }, 0);
    const pattern = await computePattern(options, 0.5);
    const isolatedCount = (await findIsolatedCells(pattern, createScheduler({ signal }))).flat().length;
    return { options, pattern, isolatedCount, availableColors: unlimitedPattern.palette };
}
