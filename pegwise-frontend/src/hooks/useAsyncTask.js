import { useEffect, useMemo, useState } from 'react';
import { throttleProgress } from '../core/scheduling/throttleProgress.js';

/**
 * Runs the memoized `runTask({ signal, onProgress })` whenever it changes, and aborts the stale run. `null` runs
 * nothing. `value` is the result of the last run that succeeded, so it stays on screen while the next is pending.
 */
export function useAsyncTask(runTask) {
    const [attemptCount, setAttemptCount] = useState(0);
    const request = useMemo(() => runTask && { runTask, attemptCount }, [runTask, attemptCount]);
    const [outcome, setOutcome] = useState({ request: null, value: null, error: null });
    const [report, setReport] = useState({ request: null, progress: 0 });

    useEffect(() => {
        if (!request) {
            return undefined;
        }
        const controller = new AbortController();
        const { signal } = controller;
        const onProgress = throttleProgress((progress) => setReport({ request, progress }), signal);

        async function runRequest() {
            try {
                return { value: await request.runTask({ signal, onProgress }), error: null };
            } catch (error) {
                return { error };
            }
        }

        runRequest().then((result) => {
            if (!signal.aborted) {
                setOutcome((previousOutcome) => ({ ...previousOutcome, ...result, request }));
            }
        });
        return () => controller.abort();
    }, [request]);

    const isSettled = outcome.request === request;
    return {
        value: outcome.value,
        error: isSettled ? outcome.error : null,
        isPending: Boolean(request) && !isSettled,
        progress: report.request === request ? report.progress : 0,
        retryTask: () => setAttemptCount((count) => count + 1),
    };
}
