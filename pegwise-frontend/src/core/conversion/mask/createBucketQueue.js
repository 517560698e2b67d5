/** Returns a min-priority queue for priorities from 0 to `maxPriority`. Priorities are truncated and clamped. */
export function createBucketQueue(maxPriority) {
    const buckets = Array.from({ length: maxPriority + 1 }, () => []);
    let minPriority = maxPriority;

    return {
        pushValue(value, priority) {
            const bucketIndex = priority < maxPriority ? priority | 0 : maxPriority;
            buckets[bucketIndex].push(value);
            if (bucketIndex < minPriority) {
                minPriority = bucketIndex;
            }
        },

        /** Returns a value of the lowest priority, or `undefined` when the queue is empty. */
        popValue() {
            while (minPriority < maxPriority && buckets[minPriority].length === 0) {
                minPriority++;
            }
            return buckets[minPriority].pop();
        },
    };
}
