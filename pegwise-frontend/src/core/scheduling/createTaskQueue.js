const TIME_SLICE_MS = 8;

/** Returns a queue that runs short synchronous tasks in order, and yields to the event loop between time slices. */
export function createTaskQueue() {
    const tasks = new Set();
    let timeoutId = null;

    function updateTimeout() {
        if (tasks.size > 0) {
            timeoutId ??= setTimeout(runTimeSlice, 0);
        } else {
            clearTimeout(timeoutId);
            timeoutId = null;
        }
    }

    function runTimeSlice() {
        timeoutId = null;
        const deadline = Date.now() + TIME_SLICE_MS;
        for (const runTask of tasks) {
            tasks.delete(runTask);
            runTask();
            if (Date.now() >= deadline) {
                break;
            }
        }
        updateTimeout();
    }

    return {
        /** Returns the function that removes `runTask` from the queue. */
        enqueueTask(runTask) {
            tasks.add(runTask);
            updateTimeout();
            return () => {
                tasks.delete(runTask);
                updateTimeout();
            };
        },
    };
}
