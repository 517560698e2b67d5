import { assertNotAborted } from '../scheduling/abortError.js';
import { createCartoonError } from './cartoonError.js';

const POLL_INTERVAL_MS = 2000;
const JOB_TIMEOUT_MS = 90_000;

/** Resolves after `delayMs`, or rejects with an `AbortError` as soon as `signal` is aborted. */
async function waitForDelay(delayMs, signal) {
    assertNotAborted(signal);
    let timer;
    await new Promise((resolve) => {
        timer = setTimeout(resolve, delayMs);
        signal.onabort = resolve;
    });
    clearTimeout(timer);
    assertNotAborted(signal);
}

/** Returns `runTask(taskSignal)`. `taskSignal` is aborted with `signal`, and after `JOB_TIMEOUT_MS`. */
async function runWithTimeout(signal, runTask) {
    assertNotAborted(signal);
    const controller = new AbortController();
    const abortTask = () => controller.abort();
    const timer = setTimeout(abortTask, JOB_TIMEOUT_MS);
    signal.addEventListener('abort', abortTask);
    try {
        return await runTask(controller.signal);
    } catch (error) {
        const hasTimedOut = controller.signal.aborted && !signal.aborted;
        throw hasTimedOut ? createCartoonError('timeout', `job did not end within ${JOB_TIMEOUT_MS} ms`, error) : error;
    } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abortTask);
    }
}

async function submitJob(cartoonService, submission, { signal, onStage }) {
    // axios throttles its progress events, so the last one can arrive after the request has ended.
    let isUploading = true;
    const onProgress = (fraction) => isUploading && onStage('uploading', fraction);
    try {
        return await cartoonService.submit(submission, { signal, onProgress });
    } finally {
        isUploading = false;
    }
}

async function waitForResultUrl(cartoonService, jobId, { signal, onStage }) {
    for (;;) {
        const { status, resultUrl, error } = await cartoonService.poll(jobId, { signal });
        if (status === 'succeeded') {
            return resultUrl;
        }
        if (status === 'failed' || status === 'cancelled') {
            const reason = error === 'subjectNotFound' ? error : 'generation';
            throw createCartoonError(reason, `job ended with status ${status} and error ${error}`);
        }
        onStage(status);
        await waitForDelay(POLL_INTERVAL_MS, signal);
    }
}

/** Submits a job, polls it, and returns the bytes of its result. However it ends, the server is asked to delete it. */
export function fetchCartoon(cartoonService, submission, { signal: cancelSignal, onStage }) {
    return runWithTimeout(cancelSignal, async (signal) => {
        const { jobId } = await submitJob(cartoonService, submission, { signal, onStage });
        try {
            const resultUrl = await waitForResultUrl(cartoonService, jobId, { signal, onStage });
            onStage('downloading');
            return await cartoonService.download(resultUrl, { signal });
        } finally {
            // The outcome must not wait for this request or depend on it: the server also deletes a job on its own.
            Promise.allSettled([cartoonService.cancel(jobId)]);
        }
    });
}
