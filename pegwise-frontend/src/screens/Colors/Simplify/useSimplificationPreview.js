import { useCallback } from 'react';
import { generateCoarsePattern, isLargeGrid } from '../../../core/conversion/coarsePattern.js';
import { previewSimplification } from '../../../core/conversion/simplification/previewSimplification.js';
import { useAsyncTask } from '../../../hooks/useAsyncTask.js';
import { usePatternSource } from '../../../hooks/usePatternSource.js';

/**
 * Returns the task of `previewSimplification`, with the `visiblePattern` to draw. A large pattern that is regenerated
 * shows a coarse result first.
 */
export function useSimplificationPreview({ project, options, canRegenerate }) {
    const { loadPatternSource } = usePatternSource();

    const computeCoarsePattern = useCallback(
        async ({ signal }) =>
            generateCoarsePattern(
                await loadPatternSource(project),
                { ...project, conversionOptions: options },
                { signal },
            ),
        [loadPatternSource, project, options],
    );
    const computePreview = useCallback(
        async (taskOptions) => {
            const image = canRegenerate ? await loadPatternSource(project) : null;
            return previewSimplification({ project, image, options }, taskOptions);
        },
        [canRegenerate, loadPatternSource, project, options],
    );

    const hasCoarseStage = canRegenerate && isLargeGrid(project) && options !== project.conversionOptions;
    const coarseTask = useAsyncTask(hasCoarseStage ? computeCoarsePattern : null);
    const task = useAsyncTask(coarseTask.isPending ? null : computePreview);

    const isPending = coarseTask.isPending || task.isPending;
    const coarsePattern = hasCoarseStage && isPending ? coarseTask.value : null;
    return { ...task, isPending, visiblePattern: coarsePattern ?? task.value?.pattern ?? project };
}
