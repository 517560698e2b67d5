import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 120_000;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil(getValue) {
    const deadline = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadline) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`getValue returned no truthy value within ${TIMEOUT_MS} ms: ${getValue}`);
}
