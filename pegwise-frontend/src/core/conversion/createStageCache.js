// Grid Setup converts one image with each of its presets in turn.
const MAX_ENTRIES_PER_SOURCE = 6;

function areKeysEqual(firstKeys, secondKeys) {
    return firstKeys.length === secondKeys.length && firstKeys.every((key, index) => key === secondKeys[index]);
}

/**
 * Returns `getResult(source, keys, computeResult)`, which reuses a recent result for the same `source` object and
 * identical `keys`. Results are released with their source. A failed or aborted computation stores nothing.
 */
export function createStageCache() {
    const entriesBySource = new WeakMap();

    return async function getResult(source, keys, computeResult) {
        const entries = entriesBySource.get(source) ?? [];
        const entry = entries.find((other) => areKeysEqual(other.keys, keys)) ?? {
            keys,
            result: await computeResult(),
        };
        const otherEntries = (entriesBySource.get(source) ?? []).filter((other) => other !== entry);
        entriesBySource.set(source, [entry, ...otherEntries].slice(0, MAX_ENTRIES_PER_SOURCE));
        return entry.result;
    };
}
