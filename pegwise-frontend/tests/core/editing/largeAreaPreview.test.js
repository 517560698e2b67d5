import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { createSelection } from '../../../src/core/editing/selection.js';
import { createTestProject, formatPatternRows } from '../../support/createTestProject.js';
import { drawStroke } from '../../support/drawStroke.js';

const SIZE = 150;

/** Returns a session with `row` in every row, and the cell count of each change that it emits. */
function createObservedSession(row) {
    const session = createProjectSession(createTestProject({ rows: Array(SIZE).fill(row.padEnd(SIZE, '.')) }));
    const changeSizes = [];
    session.subscribeToCells(({ indices }) => changeSizes.push(indices.length));
    return { session, changeSizes };
}

function dragWholePattern() {
    const { session, changeSizes } = createObservedSession('1');
    const selection = createSelection(session.getProject(), { x: 0, y: 0, width: SIZE, height: SIZE });
    drawStroke(
        session,
        'select',
        [0, 1, 2, 3].map((x) => [x, 0]),
        { selection },
    );
    return { rows: formatPatternRows(session.getProject()), changeSizes };
}

test('a large filled rectangle is previewed as its border, and filled when the finger lifts', () => {
    const { session, changeSizes } = createObservedSession('');

    drawStroke(
        session,
        'rectangle',
        [0, SIZE - 1].map((index) => [index, index]),
        { isShapeFilled: true },
    );

    // Each preview is written, then reverted.
    expect(changeSizes).toEqual([1, 1, 596, 596, 22_500]);
});

test('dragging a large selection changes cells only once', () => {
    expect(dragWholePattern().changeSizes).toEqual([300]);
});

test('a large selection moves to where the finger lifts', () => {
    expect(dragWholePattern().rows[0].slice(0, 5)).toBe('...1.');
});
