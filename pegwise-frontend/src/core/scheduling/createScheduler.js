import { assertNotAborted } from './abortError.js';

const TIME_SLICE_MS = 12;

/**
 * Returns the scheduler through which a long computation yields to the event loop, reports progress and observes
 * `signal`. `onProgress` receives a fraction from 0 to 1 before each yield.
 */
export function createScheduler({ signal, onProgress } = {}) {
    assertNotAborted(signal);
    let sliceDeadline = Date.now() + TIME_SLICE_MS;

    async function yieldToEventLoop(progress) {
        onProgress?.(progress);
        await new Promise((resolve) => setTimeout(resolve, 0));
        assertNotAborted(signal);
        sliceDeadline = Date.now() + TIME_SLICE_MS;
    }

    function createRangeScheduler(startProgress, endProgress) {
        const getProgress = (fraction) => startProgress + fraction * (endProgress - startProgress);
        return {
            /** Calls the synchronous `runStep` with each index below `stepCount`. A step should take a few ms at most. */
            async runSteps(stepCount, runStep) {
                for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
                    runStep(stepIndex);
                    if (Date.now() >= sliceDeadline) {
                        await yieldToEventLoop(getProgress((stepIndex + 1) / stepCount));
                    }
                }
            },

            /** Returns a scheduler whose progress covers `startFraction` to `endFraction` of this one's. */
            createStage(startFraction, endFraction) {
                return createRangeScheduler(getProgress(startFraction), getProgress(endFraction));
            },
        };
    }

    return createRangeScheduler(0, 1);
}
