const ABORT_ERROR_NAME = 'AbortError';

/** Throws an `AbortError` when `signal` is aborted. The phone's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal) {
    if (signal?.aborted) {
        throw Object.assign(new Error('signal was aborted'), { name: ABORT_ERROR_NAME });
    }
}

export function isAbortError(error) {
    return error?.name === ABORT_ERROR_NAME;
}
