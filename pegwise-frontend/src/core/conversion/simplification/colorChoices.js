import { getBrandColors } from '../../catalog/getBrandColors.js';
import { countBeads } from '../../inventory/countBeads.js';

function toggleCode(codes, code) {
    return codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code];
}

/** Locks or unlocks a color. Locking ends its exclusion, and raises a color limit that has no room for it. */
export function toggleColorLock({ lockedCodes = [], excludedCodes = [], ...options }, code) {
    const nextLockedCodes = toggleCode(lockedCodes, code);
    return {
        ...options,
        colorLimit: options.colorLimit && Math.max(options.colorLimit, nextLockedCodes.length),
        lockedCodes: nextLockedCodes,
        excludedCodes: excludedCodes.filter((other) => other !== code),
    };
}

/** Excludes a color or allows it again. Excluding unlocks it. */
export function toggleColorExclusion({ lockedCodes = [], excludedCodes = [], ...options }, code) {
    return {
        ...options,
        lockedCodes: lockedCodes.filter((other) => other !== code),
        excludedCodes: toggleCode(excludedCodes, code),
    };
}

export function countBeadsByCode(pattern) {
    return new Map(countBeads(pattern).map(({ color, beadCount }) => [color.code, beadCount]));
}

/**
 * Returns `{ color, beadCount }` for each color of a preview that can be locked or excluded. The order follows
 * `savedCounts`, the bead counts before simplification, so that it does not change with the options.
 */
export function listColorChoices({ options, pattern, availableColors }, brandId, savedCounts) {
    const chosenCodes = [...(options.lockedCodes ?? []), ...(options.excludedCodes ?? [])];
    const chosenColors = getBrandColors(brandId).filter(({ code }) => chosenCodes.includes(code));
    const colorsByCode = new Map([...chosenColors, ...availableColors].map((color) => [color.code, color]));
    const beadCounts = countBeadsByCode(pattern);
    const getSavedCount = ({ code }) => savedCounts.get(code) ?? 0;

    return [...colorsByCode.values()]
        .sort((first, second) => getSavedCount(second) - getSavedCount(first) || (first.code < second.code ? -1 : 1))
        .map((color) => ({ color, beadCount: beadCounts.get(color.code) ?? 0 }));
}
