import { findSimilarColors } from '../color/findSimilarColors.js';
import { getOwnedCount } from './ownedCounts.js';

/**
 * Returns `{ fromColor, toColor, beadCount, difference }` for each of `materials` (see shortages.js) that is short.
 * `beadCount` is its number of unmarked beads, and `toColor` is the most similar of `candidateColors` whose spare stock
 * covers them, or `null`. The most used colors choose first, and no spare bead is assigned twice.
 */
export function suggestSubstitutes(materials, candidateColors, ownedCounts) {
    const usedCounts = new Map(materials.map(({ color, beadCount }) => [color.code, beadCount]));
    const getUsedCount = ({ code }) => usedCounts.get(code) ?? 0;
    const getSpareCount = (color) => getOwnedCount(ownedCounts, color.code) - getUsedCount(color);
    const shortMaterials = materials
        .filter(({ shortageCount, beadCount, markedCount }) => shortageCount > 0 && markedCount < beadCount)
        .sort((first, second) => second.beadCount - first.beadCount);

    const substitutes = [];
    for (const material of shortMaterials) {
        const beadCount = material.beadCount - material.markedCount;
        const availableColors = candidateColors.filter((color) => getSpareCount(color) >= beadCount);
        const [match] = findSimilarColors(material.color, availableColors);
        if (match) {
            usedCounts.set(match.color.code, getUsedCount(match.color) + beadCount);
        }
        substitutes.push({
            fromColor: material.color,
            toColor: match?.color ?? null,
            beadCount,
            difference: match?.difference ?? null,
        });
    }
    return substitutes;
}
