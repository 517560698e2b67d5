import { drawPattern } from '../../src/rendering/drawPattern.js';
import { parsePatternRows } from '../support/createTestProject.js';
import { getMaxChannelDifference, renderPixels } from '../support/skia.js';

const ORANGE = '#F77C31';
const BLACK = '#000000';
const BLUE = '#0F54C0';
const BACKGROUND = '#FFFFFF';

function renderRows(rows, { cellSize = 40, fields, ...options } = {}) {
    const pattern = { ...parsePatternRows(rows), ...fields };
    const { width, height } = options.region ?? { width: pattern.widthCells, height: pattern.heightCells };
    return renderPixels({ width: Math.ceil(width * cellSize), height: Math.ceil(height * cellSize) }, (canvas) =>
        drawPattern(canvas, pattern, { cellSize, view: 'chart', ...options }),
    );
}

describe('views', () => {
    test('the chart fills a cell with its exact color', () => {
        const pixels = renderRows(['14']);

        expect([pixels.getHex(0, 0), pixels.getHex(39, 39), pixels.getHex(40, 0)]).toEqual([ORANGE, ORANGE, BLUE]);
    });

    test.each([
        ['beads', ['#D2D1D3', BACKGROUND]],
        ['chart', ['#AAA7AB', '#E9E8E9']],
        ['ironed', [BACKGROUND, BACKGROUND]],
    ])('in the %s view, the center and the corner of an empty cell are %j', (view, expectedHexes) => {
        const pixels = renderRows(['.'], { view });

        expect([pixels.getHex(20, 20), pixels.getHex(2, 2)]).toEqual(expectedHexes);
    });

    test('the chart draws a contour where an empty cell touches a bead', () => {
        const pixels = renderRows(['3.']);

        expect([pixels.getHex(41, 20), pixels.getHex(78, 20)]).toEqual(['#AAA7AB', '#E9E8E9']);
    });

    test('a bead is a ring with an open hole', () => {
        const pixels = renderRows(['2'], { view: 'beads' });

        expect([pixels.getHex(0, 0), pixels.getHex(33, 20)]).toEqual([BACKGROUND, BLACK]);
        expect(pixels.getRgba(20, 20)[0]).toBeGreaterThan(190);
    });

    test('ironed beads leave no gap where four meet', () => {
        expect(renderRows(['22', '22'], { view: 'ironed' }).getHex(39, 39)).toBe(BLACK);
    });

    test('an ironed piece casts its shadow to the right only', () => {
        const pixels = renderRows(['.3.'], { view: 'ironed' });

        expect(pixels.getHex(30, 25)).toBe(BACKGROUND);
        expect(pixels.getRgba(89, 25)[0]).toBeLessThan(230);
    });

    test('beads under 3 points are flat squares', () => {
        const pixels = renderRows(['14'], { view: 'beads', cellSize: 2 });

        expect(pixels.getRowHexes(1)).toEqual([ORANGE, ORANGE, BLUE, BLUE]);
    });

    test.each(['chart', 'beads', 'ironed'].flatMap((view) => [2, 9, 40].map((cellSize) => [view, cellSize])))(
        'a white bead differs from an empty cell in the %s view at %d pixels',
        (view, cellSize) => {
            const [bead, empty] = ['3', '.'].map((row) => renderRows([row], { view, cellSize }));

            expect(getMaxChannelDifference(bead, empty)).toBeGreaterThan(12);
        },
    );

    test.each(['beads', 'ironed'].flatMap((view) => [6.1, 8.1, 9.05, 12.1].map((cellSize) => [view, cellSize])))(
        'the %s view shows no moire at %d pixels',
        (view, cellSize) => {
            const pixels = renderRows(Array(3).fill('4'.repeat(42)), { view, cellSize });
            // A triangular window two cells wide cancels the bead pattern itself, and leaves any beat with the pixel grid.
            const brightnesses = Array.from({ length: 38 }, (_, index) => {
                let weightedSum = 0;
                let totalWeight = 0;
                for (let x = 0; x < pixels.width; x++) {
                    const weight = Math.max(0, 1 - Math.abs((x + 0.5) / cellSize - index - 2));
                    for (let y = Math.round(cellSize); y < 2 * Math.round(cellSize); y++) {
                        weightedSum += weight * pixels.data[(y * pixels.width + x) * 4 + 1];
                        totalWeight += weight;
                    }
                }
                return weightedSum / totalWeight;
            });

            expect(Math.max(...brightnesses) - Math.min(...brightnesses)).toBeLessThan(2);
        },
    );
});

describe('states', () => {
    test('a marked bead has a green check', () => {
        const pixels = renderRows(['11'], { hasMarks: true, fields: { progress: Uint8Array.of(1, 0) } });

        expect([pixels.getHex(17, 26), pixels.getHex(57, 26)]).toEqual(['#0A7A6B', ORANGE]);
    });

    test('isolation fades the other colors', () => {
        const pixels = renderRows(['21'], { isolatedCellValue: 1 });

        expect([pixels.getHex(20, 20), pixels.getHex(60, 20)]).toEqual(['#D6D6D6', ORANGE]);
    });

    test('a flagged bead is solid red where other cells are flat', () => {
        expect(renderRows(['3'], { flaggedCells: Uint8Array.of(1), cellSize: 2 }).getHex(0, 0)).toBe('#B3261E');
    });

    test('a flagged bead has a red border', () => {
        const pixels = renderRows(['4'], { flaggedCells: Uint8Array.of(1) });

        expect([pixels.getHex(1, 20), pixels.getHex(20, 20)]).toEqual(['#B3261E', BLUE]);
    });
});

describe('geometry', () => {
    const findColumns = (pixels, isMatch) => pixels.getRowHexes(2).flatMap((hex, x) => (isMatch(hex) ? [x] : []));

    test('a mirrored region that extends past the pattern starts with empty cells', () => {
        const region = { x: 1, y: 0, width: 3, height: 1 };
        const pixels = renderRows(['214', '222'], { region, isMirrored: true, cellSize: 1, hasPegs: false });

        expect(pixels.getRowHexes(0)).toEqual([BACKGROUND, BLUE, ORANGE]);
    });

    test('the grid has a line between adjacent cells', () => {
        expect(findColumns(renderRows(['111'], { hasGrid: true }), (hex) => hex !== ORANGE)).toEqual([40, 80]);
    });

    test('every fifth grid line is darker', () => {
        const pixels = renderRows(['......'], { hasGrid: true });

        expect(pixels.getRgba(200, 2)[0]).toBeLessThan(pixels.getRgba(160, 2)[0] - 30);
    });

    test.each([
        [false, [119, 120]],
        [true, [39, 40]],
    ])('board lines follow the stored split when isMirrored is %s', (isMirrored, expectedColumns) => {
        const pixels = renderRows(['....'], { hasBoardLines: true, isMirrored, fields: { boardW: 3, boardH: 3 } });

        expect(findColumns(pixels, (hex) => hex === '#DC1262')).toEqual(expectedColumns);
    });
});
