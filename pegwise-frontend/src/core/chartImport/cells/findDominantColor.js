import { getRgbDistance } from '../../conversion/sampling/colorGrid.js';
import { findHighestScoring } from '../statistics.js';

// Colors further apart than this sum of channel differences are simply different: a larger distance adds nothing.
const MAX_MISMATCH = 90;

export function getColorMismatch(colorA, colorB) {
    const distance = getRgbDistance(colorA, colorB);
    return distance < MAX_MISMATCH ? distance : MAX_MISMATCH;
}

/** Returns the one of `colors` that most of the others resemble, or `null` when `colors` is empty. */
export function findDominantColor(colors) {
    return findHighestScoring(
        [...new Set(colors)],
        (color) => -colors.reduce((sum, other) => sum + getColorMismatch(color, other), 0),
    );
}
