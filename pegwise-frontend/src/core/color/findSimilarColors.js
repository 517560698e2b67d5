import { getColorDifference } from './getColorDifference.js';
import { isSameColor } from './isSameColor.js';

const MAX_SIMILAR_COLOR_COUNT = 8;
const SIMILAR_DIFFERENCE_LIMIT = 20;

/** Returns `{ color, difference }` for the 8 nearest other colors under ΔE 20, nearest first. */
export function findSimilarColors(color, candidateColors) {
    return candidateColors
        .filter((candidate) => !isSameColor(candidate, color))
        .map((candidate) => ({ color: candidate, difference: getColorDifference(color.lab, candidate.lab) }))
        .filter(({ difference }) => difference < SIMILAR_DIFFERENCE_LIMIT)
        .sort((first, second) => first.difference - second.difference)
        .slice(0, MAX_SIMILAR_COLOR_COUNT);
}
