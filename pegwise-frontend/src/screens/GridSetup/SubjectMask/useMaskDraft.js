import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { segmentSubject } from '../../../core/conversion/mask/segmentSubject.js';
import { useAsyncTask } from '../../../hooks/useAsyncTask.js';

/**
 * Holds the strokes being edited, and segments `image` again after each change. `result` is the latest
 * `{ subjectMask, maskStrokes }` that has been computed, starting with `initialResult`. `submitDraft()` calls
 * `onSubmit(result)` once no segmentation is pending.
 */
export function useMaskDraft(image, initialResult, onSubmit) {
    const [mode, setMode] = useState('keep');
    const [maskStrokes, setMaskStrokes] = useState(initialResult.maskStrokes);
    const [isSubmitting, setIsSubmitting] = useState(false);

    const runSegmentation = useCallback(
        async (taskOptions) => ({
            subjectMask: await segmentSubject(image, { maskStrokes, ...taskOptions }),
            maskStrokes,
        }),
        [image, maskStrokes],
    );
    const task = useAsyncTask(maskStrokes === initialResult.maskStrokes ? null : runSegmentation);
    const result = task.value ?? initialResult;
    const addStroke = useCallback((stroke) => setMaskStrokes((strokes) => [...strokes, { mode, ...stroke }]), [mode]);
    const submitResult = useEffectEvent(() => onSubmit(result));

    useEffect(() => {
        if (isSubmitting && !task.isPending) {
            submitResult();
        }
    }, [isSubmitting, task.isPending]);

    return {
        task,
        result,
        mode,
        setMode,
        maskStrokes,
        addStroke,
        undoStroke: () => setMaskStrokes((strokes) => strokes.slice(0, -1)),
        isSubmitting,
        submitDraft: () => setIsSubmitting(true),
    };
}
