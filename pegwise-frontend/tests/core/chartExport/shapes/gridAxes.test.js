import { createGridAxes } from '../../../../src/core/chartExport/shapes/gridAxes.js';

function createColumns(boardW, { x, width }, options) {
    return createGridAxes({ boardW, boardH: 29 }, { x, y: 0, width, height: 1 }, options).columns;
}

test('a board counts from 1', () => {
    expect(createColumns(29, { x: 58, width: 3 }).numbers).toEqual([1, 2, 3]);
});

test('a tile continues the numbers of its board', () => {
    expect(createColumns(100, { x: 150, width: 3 }).numbers).toEqual([51, 52, 53]);
});

test('shared boards each count from 1, with an edge between them', () => {
    expect(createColumns(5, { x: 5, width: 7 })).toEqual({ numbers: [1, 2, 3, 4, 5, 1, 2], boardEdges: [5] });
});

test('shared boards under five pegs count along the pattern, without edges', () => {
    expect(createColumns(1, { x: 38, width: 3 })).toEqual({ numbers: [39, 40, 41], boardEdges: [] });
});

test('the whole pattern counts from its first cell across the boards', () => {
    expect(createColumns(5, { x: 3, width: 4 }, { isWholePattern: true })).toEqual({
        numbers: [1, 2, 3, 4],
        boardEdges: [2],
    });
});
