import { getSum } from '../math/getSum.js';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export function getMean(values) {
    return getSum(values) / values.length;
}

/** Returns the value that `fraction` of `values` lie below, or 0 when `values` is empty. */
export function getQuantile(values, fraction) {
    const sortedValues = new Float32Array(values).sort();
    return sortedValues[Math.min(Math.floor(fraction * values.length), values.length - 1)] ?? 0;
}

export function getMedian(values) {
    return getQuantile(values, 0.5);
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 when `items` is empty. */
export function getMatchingFraction(items, predicate) {
    return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Returns the first of the items with the highest score, or `null` when `items` is empty. */
export function findHighestScoring(items, getScore) {
    let bestItem = null;
    let bestScore = -Infinity;
    items.forEach((item) => {
        const score = getScore(item);
        if (score > bestScore) {
            bestItem = item;
            bestScore = score;
        }
    });
    return bestItem;
}

/** Returns the integers from `start` to `end - 1`, thinned at irregular intervals to at most `maxCount`. */
export function listIndices(start, end, maxCount = Infinity) {
    const count = Math.max(0, Math.min(end - start, maxCount));
    return Array.from(
        { length: count },
        (_, index) => start + Math.floor(((index + getGoldenFraction(index + 1)) * (end - start)) / count),
    );
}

/** Returns an item of a sequence that covers 0 to 1 evenly at any length, and never follows the period of a grid. */
export function getGoldenFraction(index) {
    return (index * GOLDEN_RATIO) % 1;
}
