import { EMPTY_CELL } from '../project/cellValue.js';
import { getBoardGridSize } from './boardLayout.js';
import { countBoardProgress } from './countProgress.js';

/** Adds one board's counts to the totals of `buildProgress`, or subtracts them when `sign` is -1. */
function addBoardToTotals(buildProgress, boardIndex, sign) {
    const beadCount = buildProgress.beadCounts[boardIndex];
    if (beadCount > 0) {
        const markedCount = buildProgress.markedCounts[boardIndex];
        buildProgress.beadCount += sign * beadCount;
        buildProgress.markedCount += sign * markedCount;
        buildProgress.usedBoardCount += sign;
        buildProgress.finishedBoardCount += markedCount === beadCount ? sign : 0;
    }
}

// With up to 360,000 boards, local sums are several times faster on Hermes than a call of `addBoardToTotals` for each.
function countBuildProgress(project) {
    const { beadCounts, markedCounts } = countBoardProgress(project);
    const boardCount = beadCounts.length;
    let beadCount = 0;
    let markedCount = 0;
    let usedBoardCount = 0;
    let finishedBoardCount = 0;
    for (let boardIndex = 0; boardIndex < boardCount; boardIndex++) {
        const boardBeadCount = beadCounts[boardIndex];
        if (boardBeadCount > 0) {
            const boardMarkedCount = markedCounts[boardIndex];
            beadCount += boardBeadCount;
            markedCount += boardMarkedCount;
            usedBoardCount++;
            finishedBoardCount += boardMarkedCount === boardBeadCount ? 1 : 0;
        }
    }
    return { beadCount, markedCount, usedBoardCount, finishedBoardCount, beadCounts, markedCounts };
}

function countCellChange(buildProgress, layout, { indices, fromCells, toCells, fromMarks, toMarks }) {
    const { widthCells, boardW, boardH } = layout;
    const { columnCount } = getBoardGridSize(layout);
    const { beadCounts, markedCounts } = buildProgress;
    indices.forEach((cellIndex, offset) => {
        const rowIndex = Math.floor(cellIndex / (widthCells * boardH));
        const boardIndex = rowIndex * columnCount + Math.floor((cellIndex % widthCells) / boardW);
        addBoardToTotals(buildProgress, boardIndex, -1);
        beadCounts[boardIndex] += Number(toCells[offset] !== EMPTY_CELL) - Number(fromCells[offset] !== EMPTY_CELL);
        markedCounts[boardIndex] += toMarks[offset] - fromMarks[offset];
        addBoardToTotals(buildProgress, boardIndex, 1);
    });
}

// The pegs of the largest board. For a larger change, counting the pattern again is about as fast.
const MAX_INCREMENTAL_CELL_COUNT = 10_000;

/**
 * Returns a counter that follows `session` for the session's lifetime, so that a mark costs the same at any pattern
 * size. `getBuildProgress()` returns `{ beadCount, markedCount, usedBoardCount, finishedBoardCount }`, where a used
 * board has beads, and `beadCounts` and `markedCounts` by board index. It returns a new object after each change.
 */
export function createProgressCounter(session) {
    let countedProject = null;
    let buildProgress = null;

    function isStale() {
        const { cells, boardW, boardH } = session.getProject();
        return cells !== countedProject?.cells || boardW !== countedProject.boardW || boardH !== countedProject.boardH;
    }

    session.subscribeToCells((change) => {
        if (isStale() || change.indices.length > MAX_INCREMENTAL_CELL_COUNT) {
            countedProject = null;
        } else {
            buildProgress = { ...buildProgress };
            countCellChange(buildProgress, countedProject, change);
        }
    });

    return {
        getBuildProgress() {
            if (isStale()) {
                countedProject = session.getProject();
                buildProgress = countBuildProgress(countedProject);
            }
            return buildProgress;
        },
    };
}
