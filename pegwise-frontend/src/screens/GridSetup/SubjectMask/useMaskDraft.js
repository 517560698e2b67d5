import { useCallback, useState } from 'react';
import { segmentSubject } from '../../../core/conversion/mask/segmentSubject.js';
import { useAsyncTask } from '../../../hooks/useAsyncTask.js';

/**
 * Holds the strokes being edited, and segments `image` again after each change. `result` is the latest
 * `{ subjectMask, maskStrokes }` that has been computed, starting with `initialResult`.
 */
export function useMaskDraft(image, initialResult) {
    const [mode, setMode] = useState('keep');
    const [maskStrokes, setMaskStrokes] = useState(initialResult.maskStrokes);

    const runSegmentation = useCallback(
        async (taskOptions) => ({
            subjectMask: await segmentSubject(image, { maskStrokes, ...taskOptions }),
            maskStrokes,
        }),
        [image, maskStrokes],
    );
    const task = useAsyncTask(maskStrokes === initialResult.maskStrokes ? null : runSegmentation);
    const addStroke = useCallback((stroke) => setMaskStrokes((strokes) => [...strokes, { mode, ...stroke }]), [mode]);

    return {
        task,
        result: task.value ?? initialResult,
        mode,
        setMode,
        maskStrokes,
        addStroke,
        undoStroke: () => setMaskStrokes((strokes) => strokes.slice(0, -1)),
    };
}
