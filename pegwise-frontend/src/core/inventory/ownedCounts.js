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

/** Returns the deltas that add `quantity` to each of `codes`. None passes the maximum, so negating them is exact. */
export function getKitDeltas(ownedCounts, codes, quantity) {
    return Object.fromEntries(
        codes.map((code) => [code, Math.min(quantity, OWNED_COUNT_RANGE.max - getOwnedCount(ownedCounts, code))]),
    );
}

export function negateCountDeltas(deltas) {
    return Object.fromEntries(Object.entries(deltas).map(([code, delta]) => [code, -delta]));
}
