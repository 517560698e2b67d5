import { getOwnedCount } from './ownedCounts.js';

/** Adds `ownedCount` and `shortageCount` to each entry of `beadCounts` (see countBeads.js). */
export function compareWithInventory(beadCounts, ownedCounts) {
    return beadCounts.map((entry) => {
        const ownedCount = getOwnedCount(ownedCounts, entry.color.code);
        return { ...entry, ownedCount, shortageCount: Math.max(0, entry.beadCount - ownedCount) };
    });
}

/** Returns `{ color, shortageCount, bagCount }` for each of `materials` that is short, rounded up to whole bags. */
export function createShoppingList(materials, bagSize) {
    return materials
        .filter(({ shortageCount }) => shortageCount > 0)
        .map(({ color, shortageCount }) => ({ color, shortageCount, bagCount: Math.ceil(shortageCount / bagSize) }));
}
