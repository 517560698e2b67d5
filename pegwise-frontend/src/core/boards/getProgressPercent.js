import { clampNumber } from '../math/clampNumber.js';

/** Returns an integer percentage that is 100 only when every bead is marked, and 0 only when none is. */
export function getProgressPercent({ beadCount, markedCount }) {
    if (markedCount === 0) {
        return 0;
    }
    if (markedCount === beadCount) {
        return 100;
    }
    return clampNumber(Math.round((100 * markedCount) / beadCount), 1, 99);
}
