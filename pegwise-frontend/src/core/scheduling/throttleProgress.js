// Limits a run to 20 reports, each of which renders a screen.
const MIN_PROGRESS_STEP = 0.05;

/** Returns an `onProgress` that skips small advances, and every report after `signal` is aborted. */
export function throttleProgress(onProgress, signal) {
    let reportedProgress = 0;
    return (progress) => {
        if (!signal.aborted && progress >= reportedProgress + MIN_PROGRESS_STEP) {
            reportedProgress = progress;
            onProgress(progress);
        }
    };
}
