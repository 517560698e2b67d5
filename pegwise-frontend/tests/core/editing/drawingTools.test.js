import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { createTestProject, formatPatternRows, TEST_PALETTE } from '../../support/createTestProject.js';
import { drawStroke } from '../../support/drawStroke.js';

const createEmptyRows = (width, height) => Array(height).fill('.'.repeat(width));

function getRowsAfterStroke({ rows, toolId, from, via = from, to = via, ...options }) {
    const session = createProjectSession(createTestProject({ rows }));
    drawStroke(session, toolId, [from, via, to], options);
    return formatPatternRows(session.getProject());
}

describe('paint', () => {
    test('colors each cell of the path', () => {
        const rows = getRowsAfterStroke({
            rows: ['....', '1...'],
            toolId: 'paint',
            from: [0, 1],
            via: [2, 1],
            to: [3, 0],
        });

        expect(rows).toEqual(['...4', '444.']);
    });

    test('has a round brush', () => {
        const rows = getRowsAfterStroke({ rows: createEmptyRows(5, 5), toolId: 'paint', from: [2, 2], brushSize: 5 });

        expect(rows).toEqual(['.444.', '44444', '44444', '44444', '.444.']);
    });

    test('does not wrap a wide brush around the edge', () => {
        const rows = getRowsAfterStroke({ rows: createEmptyRows(4, 3), toolId: 'paint', from: [3, 0], brushSize: 3 });

        expect(rows).toEqual(['..44', '..44', '....']);
    });

    test.each([
        [{ isLeftRight: true, isTopBottom: false }, ['4..4', '....', '....']],
        [{ isLeftRight: false, isTopBottom: true }, ['4...', '....', '4...']],
        [{ isLeftRight: true, isTopBottom: true }, ['4..4', '....', '4..4']],
    ])('reflects the stroke with symmetry %j', (symmetry, expectedRows) => {
        const rows = getRowsAfterStroke({ rows: createEmptyRows(4, 3), toolId: 'paint', from: [0, 0], symmetry });

        expect(rows).toEqual(expectedRows);
    });
});

test('erase empties each cell of the path', () => {
    expect(getRowsAfterStroke({ rows: ['1234'], toolId: 'erase', from: [1, 0], to: [2, 0] })).toEqual(['1..4']);
});

describe('fill', () => {
    test('follows a region around obstacles', () => {
        const rows = getRowsAfterStroke({ rows: ['12111', '12121', '11121'], toolId: 'fill', from: [0, 0] });

        expect(rows).toEqual(['42444', '42424', '44424']);
    });

    test('does not pass a diagonal line', () => {
        expect(getRowsAfterStroke({ rows: ['..2', '.2.', '2..'], toolId: 'fill', from: [0, 0] })).toEqual([
            '442',
            '42.',
            '2..',
        ]);
    });

    test('also fills from the reflected cell with symmetry', () => {
        const symmetry = { isLeftRight: true, isTopBottom: false };

        expect(getRowsAfterStroke({ rows: ['12333'], toolId: 'fill', from: [0, 0], symmetry })).toEqual(['42444']);
    });

    test('ignores a tap outside the pattern', () => {
        expect(getRowsAfterStroke({ rows: ['11', '11'], toolId: 'fill', from: [2, 0] })).toEqual(['11', '11']);
    });
});

describe('pick', () => {
    function pickCell(point) {
        const onColorPick = jest.fn();
        drawStroke(createProjectSession(createTestProject({ rows: ['2.'] })), 'pick', [point], { onColorPick });
        return onColorPick;
    }

    test("reports a bead's color", () => {
        expect(pickCell([0, 0])).toHaveBeenCalledWith(TEST_PALETTE[1]);
    });

    test('reports nothing for an empty cell', () => {
        expect(pickCell([1, 0])).not.toHaveBeenCalled();
    });
});

describe('shapes', () => {
    test('a line leaves nothing of its earlier previews', () => {
        const rows = getRowsAfterStroke({
            rows: ['.11', '...', '...'],
            toolId: 'line',
            from: [0, 0],
            via: [2, 0],
            to: [2, 2],
        });

        expect(rows).toEqual(['411', '.4.', '..4']);
    });

    test.each([
        ['rectangle', false, ['44444', '4...4', '4...4', '4...4', '44444']],
        ['rectangle', true, ['44444', '44444', '44444', '44444', '44444']],
        ['ellipse', false, ['.444.', '4...4', '4...4', '4...4', '.444.']],
        ['ellipse', true, ['.444.', '44444', '44444', '44444', '.444.']],
    ])('%s with isShapeFilled %s spans the dragged corners', (toolId, isShapeFilled, expectedRows) => {
        const rows = getRowsAfterStroke({
            rows: createEmptyRows(5, 5),
            toolId,
            from: [4, 4],
            to: [0, 0],
            isShapeFilled,
        });

        expect(rows).toEqual(expectedRows);
    });

    test('a wide ellipse has a closed border', () => {
        const rows = getRowsAfterStroke({ rows: createEmptyRows(12, 4), toolId: 'ellipse', from: [0, 0], to: [11, 3] });

        expect(rows).toEqual(['..44444444..', '44........44', '44........44', '..44444444..']);
    });

    test('a shape is clipped to the pattern', () => {
        const rows = getRowsAfterStroke({
            rows: createEmptyRows(3, 3),
            toolId: 'rectangle',
            from: [1, 1],
            to: [7, -4],
        });

        expect(rows).toEqual(['.4.', '.44', '...']);
    });
});
