/**
 * Suspends the next scheduled computation that calls `Math[mathFunctionName]` at the end of that time slice, so that its
 * progress stays on screen. A computation uses no service that a scenario could replace instead.
 */
export async function suspendNextTask({ page, waitUntilIdle }, mathFunctionName) {
    await waitUntilIdle();
    await page.evaluate((functionName) => {
        const mathFunction = Math[functionName];
        const { setTimeout } = globalThis;
        Math[functionName] = (value) => {
            Math[functionName] = mathFunction;
            // The next timer is the one that would resume the computation after its time slice.
            globalThis.setTimeout = () => {
                globalThis.setTimeout = setTimeout;
            };
            return mathFunction(value);
        };
    }, mathFunctionName);
}
