/**
 * Calls `runTask(signal)` now, and again `intervalSeconds` after each run ends. A failed run is logged.
 * Returns the function that aborts `signal`, stops the repetition and waits for the current run.
 */
export function startPeriodicTask({ name, intervalSeconds, logger }, runTask) {
    const controller = new AbortController();
    let timer;
    let currentRun = runAndReschedule();

    async function runAndReschedule() {
        try {
            await runTask(controller.signal);
        } catch (error) {
            logger.warn({ error }, `${name} failed`);
        }
        if (!controller.signal.aborted) {
            timer = setTimeout(() => {
                currentRun = runAndReschedule();
            }, intervalSeconds * 1000);
        }
    }

    return function stopTask() {
        controller.abort();
        clearTimeout(timer);
        return currentRun;
    };
}
