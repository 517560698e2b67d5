import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { deleteSelection, flipSelection } from '../../../src/core/editing/selection.js';
import { createTestProject, formatPatternRows } from '../../support/createTestProject.js';
import { drawStroke } from '../../support/drawStroke.js';

/** Selects the first two cells of a one-row pattern. `dragSelection` takes the columns that the finger passes. */
function selectFirstTwoCells(row, fields) {
    const session = createProjectSession(createTestProject({ rows: [row], ...fields }));
    let selection = null;
    function dragSelection(columns, options) {
        selection = drawStroke(
            session,
            'select',
            columns.map((x) => [x, 0]),
            { selection, ...options },
        );
        return selection;
    }
    return {
        session,
        selection: dragSelection([0, 1]),
        dragSelection,
        getRow: () => formatPatternRows(session.getProject())[0],
    };
}

test('a marquee is clipped to the pattern', () => {
    const { dragSelection } = selectFirstTwoCells('12...');

    expect(dragSelection([3, 9]).area).toEqual({ x: 3, y: 0, width: 2, height: 1 });
});

test('a tap beside the selection clears it', () => {
    const { dragSelection } = selectFirstTwoCells('12...');

    expect(dragSelection([4])).toBeNull();
});

test('a drag from inside moves the selected beads', () => {
    const { dragSelection, getRow } = selectFirstTwoCells('12...');

    dragSelection([0, 3, 1]);

    expect(getRow()).toBe('.12..');
});

test('a drag with shouldCopySelection keeps the original', () => {
    const { dragSelection, getRow } = selectFirstTwoCells('12...');

    dragSelection([0, 3], { shouldCopySelection: true });

    expect(getRow()).toBe('12.12');
});

test('empty cells of the selection are transparent', () => {
    const { dragSelection, getRow } = selectFirstTwoCells('1.33');

    dragSelection([0, 2]);

    expect(getRow()).toBe('..13');
});

test('a second move restores the beads that the first one covered', () => {
    const { dragSelection, getRow } = selectFirstTwoCells('1233..');

    dragSelection([0, 2]);
    dragSelection([2, 4]);

    expect(getRow()).toBe('..3312');
});

test('beads moved past the edge return with the selection', () => {
    const { dragSelection, getRow } = selectFirstTwoCells('12..');

    dragSelection([0, 9]);
    dragSelection([3, 1]);

    expect(getRow()).toBe('.12.');
});

test('a move keeps the mark of a cell whose color does not change', () => {
    const { session, dragSelection } = selectFirstTwoCells('11.', { progress: Uint8Array.of(1, 1, 0) });

    dragSelection([0, 1]);

    expect([...session.getProject().progress]).toEqual([0, 1, 0]);
});

test('flipSelection flips only the selected beads', () => {
    const { session, selection, getRow } = selectFirstTwoCells('123');

    flipSelection(session, selection, 'horizontal');

    expect(getRow()).toBe('213');
});

test('deleteSelection empties only the selected cells', () => {
    const { session, selection, getRow } = selectFirstTwoCells('123');

    deleteSelection(session, selection);

    expect(getRow()).toBe('..3');
});
