import { findNextColumnIndex, findSelectedRows, getRowRuns } from '../../../src/core/boards/boardRows.js';
import { createTestProject } from '../../support/createTestProject.js';
import { parseMarkRows } from '../../support/markRows.js';

const PATTERN = createTestProject({
    rows: ['..2112.11.', '2222222222', '1.........'],
    progress: parseMarkRows(['...xx..x..', '..........', 'x.........']),
});

function formatRuns(runs) {
    return runs.map(({ cellValue, length }) => `${cellValue || 'skip'}×${length}`).join(' ');
}

test('a row is read as runs of each color, without the trailing pegs', () => {
    expect(formatRuns(getRowRuns(PATTERN, 0, null))).toBe('skip×2 2×1 1×2 2×1 skip×1 1×2');
});

test('with an isolated color, other colors are pegs to skip', () => {
    expect(formatRuns(getRowRuns(PATTERN, 0, 1))).toBe('skip×3 1×2 skip×2 1×2');
});

test('a run is marked only when all of its beads are', () => {
    expect(getRowRuns(PATTERN, 0, 1).map(({ isMarked }) => isMarked)).toEqual([false, true, false, false]);
});

test('a row without the isolated color has no runs', () => {
    expect(getRowRuns(PATTERN, 1, 1)).toEqual([]);
});

test('findSelectedRows lists the rows of the isolated color', () => {
    expect(findSelectedRows(PATTERN, 1)).toEqual({ rowIndices: [0, 2], unfinishedRowIndices: [0] });
});

test.each([
    ['the first unmarked bead of the isolated color', 0, 8],
    ['0 in a row without that color', 1, 0],
])('findNextColumnIndex returns %s', (_, rowIndex, expectedColumnIndex) => {
    expect(findNextColumnIndex(PATTERN, rowIndex, 1)).toBe(expectedColumnIndex);
});
