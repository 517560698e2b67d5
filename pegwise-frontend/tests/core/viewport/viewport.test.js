import { createCanvasLayout } from '../../../src/core/viewport/canvasLayout.js';
import {
    centerViewport,
    FITTED_VIEWPORT,
    followCell,
    getGridPoint,
    getTransform,
    getVisibleArea,
    panViewport,
    zoomViewport,
} from '../../../src/core/viewport/viewport.js';

const GRID_SIZE = { width: 100, height: 100 };
const PORTRAIT = createCanvasLayout({ width: 436, height: 692 }, GRID_SIZE);
const LANDSCAPE = createCanvasLayout({ width: 692, height: 336 }, GRID_SIZE);
const ZOOMED_VIEWPORT = centerViewport(PORTRAIT, { x: 30, y: 60 }, 20);
const FOCAL_POINT = { x: 104, y: 224 };

test('a fitted grid fills the width beside the ruler and is centered above the toolbar', () => {
    expect(getTransform(PORTRAIT, FITTED_VIEWPORT)).toEqual({ x: 24, y: 124, cellSize: 4 });
});

test('the toolbar takes the edge with spare room', () => {
    expect([PORTRAIT.isToolbarVertical, LANDSCAPE.isToolbarVertical]).toEqual([false, true]);
});

test('zoomViewport keeps the cell at the focal point stationary', () => {
    const viewport = zoomViewport(PORTRAIT, FITTED_VIEWPORT, { focalPoint: FOCAL_POINT, factor: 3 });

    expect(getGridPoint(getTransform(PORTRAIT, viewport), FOCAL_POINT)).toEqual({ x: 20, y: 25 });
});

test('zoomViewport stops at 64 points per cell', () => {
    expect(zoomViewport(PORTRAIT, FITTED_VIEWPORT, { focalPoint: FOCAL_POINT, factor: 99 }).cellSize).toBe(64);
});

test('zooming out past the fit stays fitted in another layout', () => {
    const viewport = zoomViewport(PORTRAIT, ZOOMED_VIEWPORT, { focalPoint: FOCAL_POINT, factor: 0.1 });

    expect(getTransform(LANDSCAPE, viewport).cellSize).toBe(3);
});

test('panViewport stops 96 points past the edge of the grid', () => {
    const viewport = panViewport(PORTRAIT, ZOOMED_VIEWPORT, { x: 9999, y: 9999 });

    expect(getTransform(PORTRAIT, viewport)).toEqual({ x: 120, y: 120, cellSize: 20 });
});

test('a rotation keeps the zoom and the centered cell', () => {
    const transform = getTransform(LANDSCAPE, ZOOMED_VIEWPORT);

    expect([transform.cellSize, getGridPoint(transform, { x: 324, y: 174 })]).toEqual([20, { x: 30, y: 60 }]);
});

test('getVisibleArea includes partly visible cells and excludes those under the rulers', () => {
    expect(getVisibleArea(PORTRAIT, getTransform(PORTRAIT, ZOOMED_VIEWPORT))).toEqual({
        x: 20,
        y: 45,
        width: 21,
        height: 34,
    });
});

describe('followCell', () => {
    function getFollowedArea(cell) {
        return getVisibleArea(PORTRAIT, getTransform(PORTRAIT, followCell(PORTRAIT, ZOOMED_VIEWPORT, cell)));
    }

    test.each([
        ['centers a row', 40, 25],
        ['stops at the top edge', 3, 0],
    ])('%s', (_, y, expectedTopRow) => {
        expect(getFollowedArea({ x: 25, y }).y).toBe(expectedTopRow);
    });

    test.each([
        ['keeps the columns while the cell is well in view', 30, 20],
        ['pans a cell near the right edge of the view to its left', 38, 37],
        ['returns to a cell left of the view', 5, 4],
        ['stops at the right edge', 95, 80],
    ])('%s', (_, x, expectedLeftColumn) => {
        expect(getFollowedArea({ x, y: 60 }).x).toBe(expectedLeftColumn);
    });

    test('leaves a fitted viewport fitted', () => {
        expect(followCell(PORTRAIT, FITTED_VIEWPORT, { x: 95, y: 95 })).toEqual(FITTED_VIEWPORT);
    });
});
