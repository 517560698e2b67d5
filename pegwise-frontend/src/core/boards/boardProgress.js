// Queries on the `buildProgress` of createProgressCounter.js.

export function getBoardProgress({ beadCounts, markedCounts }, boardIndex) {
    return { beadCount: beadCounts[boardIndex], markedCount: markedCounts[boardIndex] };
}

/** Returns whether a project, board or color has beads and all of them are marked. */
export function isFinished({ beadCount, markedCount }) {
    return beadCount > 0 && markedCount === beadCount;
}

/** Returns the first board with an unmarked bead, searching from `startIndex` and wrapping around, or `null`. */
export function findUnfinishedBoardIndex({ beadCounts, markedCounts }, startIndex) {
    const boardCount = beadCounts.length;
    for (let offset = 0; offset < boardCount; offset++) {
        const boardIndex = (startIndex + offset) % boardCount;
        if (markedCounts[boardIndex] < beadCounts[boardIndex]) {
            return boardIndex;
        }
    }
    return null;
}
