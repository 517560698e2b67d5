// Grid Setup converts one image with each of its presets in turn, at a coarse size and at the full one.
const MAX_ENTRIES_PER_SOURCE = 8;

function areKeysEqual(firstKeys, secondKeys) {
    return firstKeys.length === secondKeys.length && firstKeys.every((key, index) => key === secondKeys[index]);
}

/**
 * Returns a cache for the intermediate results of `generatePattern`. It compares images, masks and colors by identity,
 * so a caller that shares one cache between conversions must not mutate those.
 */
export function createStageCache() {
    const entriesBySource = new WeakMap();

    return {
        /** Results are released with their `source` object. A failed or aborted computation stores nothing. */
        async getResult(source, keys, computeResult) {
            const cachedEntry = entriesBySource.get(source)?.find((other) => areKeysEqual(other.keys, keys));
            const entry = cachedEntry ?? { keys, result: await computeResult() };
            const otherEntries = (entriesBySource.get(source) ?? []).filter((other) => other !== entry);
            entriesBySource.set(source, [entry, ...otherEntries].slice(0, MAX_ENTRIES_PER_SOURCE));
            return entry.result;
        },
    };
}
