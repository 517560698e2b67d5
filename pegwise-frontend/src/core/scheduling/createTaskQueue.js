import { assertNotAborted } from './abortError.js';

const TIME_SLICE_MS = 8;

/** Returns a queue that runs asynchronous tasks one at a time, and yields to the event loop between time slices. */
export function createTaskQueue() {
    let lastTask = null;
    let sliceDeadline = 0;

    async function runAfterTask(previousTask, runTask, signal) {
        await Promise.allSettled([previousTask]);
        if (Date.now() >= sliceDeadline && !signal?.aborted) {
            await new Promise((resolve) => setTimeout(resolve, 0));
            sliceDeadline = Date.now() + TIME_SLICE_MS;
        }
        assertNotAborted(signal);
        return runTask();
    }

    return {
        /** Settles as `runTask()` does. Rejects without calling it when `signal` is aborted first. */
        enqueueTask(runTask, signal) {
            lastTask = runAfterTask(lastTask, runTask, signal);
            return lastTask;
        },
    };
}
