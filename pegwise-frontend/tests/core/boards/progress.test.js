import { findUnfinishedBoardIndex } from '../../../src/core/boards/boardProgress.js';
import { countBoardProgress, countProgress } from '../../../src/core/boards/countProgress.js';
import { estimateBuildSeconds } from '../../../src/core/boards/estimateBuildSeconds.js';
import { getProgressPercent } from '../../../src/core/boards/getProgressPercent.js';
import { createTestProject } from '../../support/createTestProject.js';
import { parseMarkRows } from '../../support/markRows.js';

const PROJECT = createTestProject({
    rows: ['111', '1.1', '..2'],
    progress: parseMarkRows(['x..', '...', '..x']),
    boardW: 2,
    boardH: 2,
});

test('countProgress ignores empty cells', () => {
    expect(countProgress(PROJECT)).toEqual({ beadCount: 6, markedCount: 2 });
});

test('countBoardProgress counts each board', () => {
    expect(countBoardProgress(PROJECT)).toEqual({
        beadCounts: Uint16Array.of(3, 2, 0, 1),
        markedCounts: Uint16Array.of(1, 0, 0, 1),
    });
});

test.each([
    [0, 0, 0],
    [0, 1000, 0],
    [1, 1000, 1],
    [341, 897, 38],
    [359_999, 360_000, 99],
    [1000, 1000, 100],
])('%i of %i beads is %i percent', (markedCount, beadCount, expected) => {
    expect(getProgressPercent({ beadCount, markedCount })).toBe(expected);
});

test('the time estimate covers the unmarked beads', () => {
    expect(estimateBuildSeconds({ beadCount: 897, markedCount: 341 }, 4)).toBe(2224);
});

test('findUnfinishedBoardIndex wraps around past empty and finished boards', () => {
    expect(findUnfinishedBoardIndex(countBoardProgress(PROJECT), 2)).toBe(0);
});

test('findUnfinishedBoardIndex returns null for a finished piece', () => {
    expect(findUnfinishedBoardIndex({ beadCounts: [2, 0], markedCounts: [2, 0] }, 0)).toBeNull();
});
