import { useEffect, useRef, useState } from 'react';
import { assertNotAborted } from '../core/scheduling/abortError.js';
import { throttleProgress } from '../core/scheduling/throttleProgress.js';

/**
 * Tracks long work that a press starts. `runAction(runTask)` calls `runTask({ signal, onProgress })` and resolves to
 * its result. It rejects with an `AbortError` after `cancelAction`, a newer `runAction` or an unmount.
 */
export function useCancellableAction() {
    const controllerRef = useRef(null);
    const [progress, setProgress] = useState(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    function cancelAction() {
        controllerRef.current?.abort();
        setProgress(null);
    }

    async function runAction(runTask) {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setProgress(0);
        try {
            const result = await runTask({ signal, onProgress: throttleProgress(setProgress, signal) });
            assertNotAborted(signal);
            return result;
        } finally {
            if (!signal.aborted) {
                setProgress(null);
            }
        }
    }

    return { runAction, cancelAction, isPending: progress !== null, progress };
}
