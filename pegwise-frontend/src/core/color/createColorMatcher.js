import { CHROMA_BOUNDS, getHalfLightnessScale, ZERO_CHROMA_BOUND } from './differenceBounds.js';
import { getColorDifference } from './getColorDifference.js';
import { COARSE_BIN_COUNT, convertPackedRgbToLab, getCoarseBinIndex } from './packedRgb.js';

function createEntry({ lab }, index) {
    const [lightness, a, b] = lab;
    const chroma = Math.sqrt(a * a + b * b);
    return { lightness, halfScale: getHalfLightnessScale(lightness), a, b, chroma, lab, index };
}

/** Returns the index of the first of `sortedEntries` that is at least as light as `lightness`. */
function findInsertionIndex(sortedEntries, lightness) {
    let lowIndex = 0;
    let highIndex = sortedEntries.length;
    while (lowIndex < highIndex) {
        const middleIndex = (lowIndex + highIndex) >> 1;
        if (sortedEntries[middleIndex].lightness < lightness) {
            lowIndex = middleIndex + 1;
        } else {
            highIndex = middleIndex;
        }
    }
    return lowIndex;
}

/** Scans the lighter entries, then the darker ones, and evaluates only those that no lower bound excludes. */
function findNearestEntry(sortedEntries, lab, initialEntry, getDifference) {
    const lightness = lab[0];
    const a = lab[1];
    const b = lab[2];
    const chroma = Math.sqrt(a * a + b * b);
    const halfScale = getHalfLightnessScale(lightness);
    const insertionIndex = findInsertionIndex(sortedEntries, lightness);
    let nearestEntry = initialEntry;
    let minDifference = getDifference(lab, initialEntry.lab);

    for (let step = 1; step >= -1; step -= 2) {
        const startIndex = step > 0 ? insertionIndex : insertionIndex - 1;
        const endIndex = step > 0 ? sortedEntries.length : -1;
        for (let entryIndex = startIndex; entryIndex !== endIndex; entryIndex += step) {
            const entry = sortedEntries[entryIndex];
            const lightnessTerm = (entry.lightness - lightness) / (entry.halfScale + halfScale);
            const maxChromaTerms = minDifference * minDifference - lightnessTerm * lightnessTerm;
            // lightnessTerm only grows in this direction, so no later entry is nearer.
            if (maxChromaTerms < 0) {
                break;
            }

            const deltaA = entry.a - a;
            const deltaB = entry.b - b;
            const deltaChroma = entry.chroma - chroma;
            const bound = CHROMA_BOUNDS[(entry.chroma + chroma) | 0] ?? ZERO_CHROMA_BOUND;
            const minChromaTerms =
                (b < 0 || entry.b < 0 ? bound.rotationFactor : 1) *
                (bound.aWeight * deltaA * deltaA +
                    bound.bWeight * deltaB * deltaB +
                    bound.chromaWeight * deltaChroma * deltaChroma);
            if (minChromaTerms > maxChromaTerms || entry === initialEntry) {
                continue;
            }

            const difference = getDifference(lab, entry.lab);
            if (difference < minDifference || (difference === minDifference && entry.index < nearestEntry.index)) {
                minDifference = difference;
                nearestEntry = entry;
            }
        }
    }
    return nearestEntry;
}

/**
 * Returns a matcher that finds the index of the nearest of `candidateColors`, exactly as an exhaustive search would.
 * The lower index wins a tie. A custom `getDifference(lab, candidateLab)` must never return less than CIEDE2000.
 */
export function createColorMatcher(candidateColors, getDifference = getColorDifference) {
    if (candidateColors.length === 0) {
        throw new RangeError('candidateColors must contain at least 1 color, received 0');
    }
    const sortedEntries = candidateColors.map(createEntry).sort((first, second) => first.lightness - second.lightness);
    const indicesByRgb = new Map();
    // A search excludes more when it starts from a near entry: the last match in the same RGB bin, or else the last.
    const entriesByBin = new Array(COARSE_BIN_COUNT).fill(null);
    let lastEntry = sortedEntries[0];

    return {
        findNearestIndex(lab) {
            lastEntry = findNearestEntry(sortedEntries, lab, lastEntry, getDifference);
            return lastEntry.index;
        },

        findNearestIndexByRgb(packedRgb) {
            const cachedIndex = indicesByRgb.get(packedRgb);
            if (cachedIndex !== undefined) {
                return cachedIndex;
            }
            const binIndex = getCoarseBinIndex(packedRgb);
            const initialEntry = entriesByBin[binIndex] ?? lastEntry;
            lastEntry = findNearestEntry(sortedEntries, convertPackedRgbToLab(packedRgb), initialEntry, getDifference);
            entriesByBin[binIndex] = lastEntry;
            indicesByRgb.set(packedRgb, lastEntry.index);
            return lastEntry.index;
        },
    };
}
