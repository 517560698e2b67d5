import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { flipPattern } from '../../../src/core/editing/flipPattern.js';
import { outlinePattern } from '../../../src/core/editing/outlinePattern.js';
import { createTestProject, formatPatternRows, TEST_PALETTE } from '../../support/createTestProject.js';

test.each([
    ['horizontal', ['.21', '..3']],
    ['vertical', ['3..', '12.']],
])('flipPattern flips in the %s direction', (direction, expectedRows) => {
    const session = createProjectSession(createTestProject({ rows: ['12.', '3..'] }));

    flipPattern(session, direction);

    expect(formatPatternRows(session.getProject())).toEqual(expectedRows);
});

test('flipPattern reports no change for a symmetric pattern', () => {
    expect(flipPattern(createProjectSession(createTestProject({ rows: ['121'] })), 'horizontal')).toBe(false);
});

test.each([
    ['surrounds a bead on four sides', ['...', '.1.', '...'], ['.2.', '212', '.2.']],
    ['does not wrap around the right edge', ['...1', '....'], ['..21', '...2']],
    ['does not wrap around the left edge', ['....', '1...'], ['2...', '12..']],
])('outlinePattern %s', (_, rows, expectedRows) => {
    const session = createProjectSession(createTestProject({ rows }));

    outlinePattern(session, TEST_PALETTE[1]);

    expect(formatPatternRows(session.getProject())).toEqual(expectedRows);
});
