/** Returns the time needed to place the unmarked beads. */
export function estimateBuildSeconds({ beadCount, markedCount = 0 }, secondsPerBead) {
    return (beadCount - markedCount) * secondsPerBead;
}
