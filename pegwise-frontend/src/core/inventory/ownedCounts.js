import { clampNumber } from '../math/clampNumber.js';
import { OWNED_COUNT_RANGE } from '../project/limits.js';

// `ownedCounts` is one brand's stock: `{ [code]: ownedCount }`, without the codes whose count is 0.

export function getOwnedCount(ownedCounts, code) {
    return Object.hasOwn(ownedCounts, code) ? ownedCounts[code] : 0;
}

/** Returns `ownedCounts` with each `{ [code]: delta }` added, clamped to `OWNED_COUNT_RANGE`. */
export function applyCountDeltas(ownedCounts, deltas) {
    const changedEntries = Object.entries(deltas).map(([code, delta]) => [
        code,
        clampNumber(getOwnedCount(ownedCounts, code) + delta, OWNED_COUNT_RANGE.min, OWNED_COUNT_RANGE.max),
    ]);
    const mergedCounts = { ...ownedCounts, ...Object.fromEntries(changedEntries) };
    return Object.fromEntries(Object.entries(mergedCounts).filter(([, ownedCount]) => ownedCount > 0));
}
