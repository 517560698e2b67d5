import { createGridHomography, invertHomography, projectPoint } from '../../../src/core/chartImport/homography.js';

const TRAPEZOID = [
    { x: 20, y: 0 },
    { x: 80, y: 0 },
    { x: 100, y: 80 },
    { x: 0, y: 80 },
];
const homography = createGridHomography({ columnCount: 10, rowCount: 4, cornerPoints: TRAPEZOID });

test('createGridHomography maps the last column and row to the bottom right corner', () => {
    expect(projectPoint(homography, 10, 4)).toEqual({ x: expect.closeTo(100), y: expect.closeTo(80) });
});

test('createGridHomography maps the center of the grid to where the diagonals cross', () => {
    expect(projectPoint(homography, 5, 2)).toEqual({ x: expect.closeTo(50), y: expect.closeTo(30) });
});

test('invertHomography maps a pixel back to its cell coordinates', () => {
    expect(projectPoint(invertHomography(homography), 50, 30)).toEqual({ x: expect.closeTo(5), y: expect.closeTo(2) });
});
