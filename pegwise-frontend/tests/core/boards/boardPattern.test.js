import { getBoard } from '../../../src/core/boards/boardLayout.js';
import { extractBoardPattern } from '../../../src/core/boards/boardPattern.js';
import { createTestProject, formatPatternRows } from '../../support/createTestProject.js';
import { formatMarkRows, parseMarkRows } from '../../support/markRows.js';

const PROJECT = createTestProject({ rows: ['12341', '2.143'], progress: parseMarkRows(['x....', '..xx.']), boardW: 3 });
const MIRRORED_PROJECT = { ...PROJECT, isMirrored: true };

function extractBoard(project, boardIndex) {
    return extractBoardPattern(project, getBoard(project, boardIndex));
}

test('a board pattern has the cells of its rectangle', () => {
    expect(formatPatternRows(extractBoard(PROJECT, 1))).toEqual(['41', '43']);
});

test('the beads of a mirrored partial board touch its right edge', () => {
    expect(formatPatternRows(extractBoard(MIRRORED_PROJECT, 1))).toEqual(['.14', '.34']);
});

test('marks are mirrored with their beads', () => {
    expect(formatMarkRows(extractBoard(MIRRORED_PROJECT, 0))).toEqual(['..x', 'x..']);
});
