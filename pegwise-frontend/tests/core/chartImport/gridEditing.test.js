import { createManualGrid, moveCorner } from '../../../src/core/chartImport/gridEditing.js';
import { getRectangleCorners } from '../../../src/core/chartImport/quadrilateral.js';

const CORNER_POINTS = getRectangleCorners({ left: 10, top: 10, right: 90, bottom: 90 });

function moveTopLeftCorner(point) {
    return moveCorner(CORNER_POINTS, { cornerIndex: 0, point, imageSize: { width: 100, height: 100 } });
}

test('createManualGrid has square cells, one board across', () => {
    expect(createManualGrid({ width: 500, height: 1000 })).toMatchObject({ columnCount: 29, rowCount: 58 });
});

test('moveCorner leaves the other corners where they are', () => {
    expect(moveTopLeftCorner({ x: 20, y: 5 })).toEqual([{ x: 20, y: 5 }, ...CORNER_POINTS.slice(1)]);
});

test('moveCorner keeps the corner inside the image', () => {
    expect(moveTopLeftCorner({ x: -30, y: 5 })[0]).toEqual({ x: 0, y: 5 });
});

test('moveCorner ignores a move that folds the grid', () => {
    expect(moveTopLeftCorner({ x: 70, y: 70 })[0]).toEqual({ x: 10, y: 10 });
});
