import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { replaceColors } from '../../../src/core/editing/replaceColors.js';
import { createTestProject, formatPatternRows, TEST_PALETTE } from '../../support/createTestProject.js';

const [ORANGE, BLACK] = TEST_PALETTE;

function getReplacedRows(replacements, options) {
    const session = createProjectSession(createTestProject({ rows: ['112.'], progress: Uint8Array.of(1, 0, 0, 0) }));
    replaceColors(session, replacements, options);
    return formatPatternRows(session.getProject());
}

test('replaceColors changes every cell of fromColor', () => {
    expect(getReplacedRows([{ fromColor: ORANGE, toColor: BLACK }])).toEqual(['222.']);
});

test('a toColor of null empties the cells', () => {
    expect(getReplacedRows([{ fromColor: ORANGE, toColor: null }])).toEqual(['..2.']);
});

test('replacements apply at once, so two colors can be swapped', () => {
    const replacements = [
        { fromColor: ORANGE, toColor: BLACK },
        { fromColor: BLACK, toColor: ORANGE },
    ];

    expect(getReplacedRows(replacements)).toEqual(['221.']);
});

test('shouldKeepMarkedCells leaves marked cells unchanged', () => {
    expect(getReplacedRows([{ fromColor: ORANGE, toColor: BLACK }], { shouldKeepMarkedCells: true })).toEqual(['122.']);
});
