import { resizeGrid } from '../../../src/core/editing/resizeGrid.js';
import { createTestProject, formatPatternRows } from '../../support/createTestProject.js';

const CENTER = { x: 0.5, y: 0.5 };

test.each([
    [{ x: 0, y: 0 }, ['12..', '....', '....']],
    [CENTER, ['....', '.12.', '....']],
    [{ x: 1, y: 1 }, ['....', '....', '..12']],
])('a larger grid with anchor %j adds empty cells', (anchor, expectedRows) => {
    const grid = resizeGrid(createTestProject({ rows: ['12'] }), { widthCells: 4, heightCells: 3, anchor });

    expect(formatPatternRows(grid)).toEqual(expectedRows);
});

test('one axis can shrink while the other grows', () => {
    const project = createTestProject({ rows: ['123', '341'] });

    const grid = resizeGrid(project, { widthCells: 1, heightCells: 4, anchor: CENTER });

    expect(formatPatternRows(grid)).toEqual(['.', '2', '4', '.']);
});

test('marks move with their beads', () => {
    const project = createTestProject({ rows: ['12'], progress: Uint8Array.of(0, 1) });

    const { progress } = resizeGrid(project, { widthCells: 4, heightCells: 1, anchor: CENTER });

    expect(progress).toEqual(Uint8Array.of(0, 0, 1, 0));
});

test('the inverse of a resize by an odd number of cells restores the pattern', () => {
    const grid = resizeGrid(createTestProject({ rows: ['12'] }), { widthCells: 5, heightCells: 2, anchor: CENTER });

    expect(formatPatternRows(resizeGrid(grid, { widthCells: 2, heightCells: 1, anchor: CENTER }))).toEqual(['12']);
});
