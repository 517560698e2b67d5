import { Skia } from '@shopify/react-native-skia';
import { drawPattern, drawPatternInSteps } from '../../src/rendering/drawPattern.js';
import { parsePatternRows } from '../support/createTestProject.js';
import { loadTestTypeface, renderPixels } from '../support/skia.js';

const ORANGE = '#F77C31';
const BLACK = '#000000';
const BLUE = '#0F54C0';
const BACKGROUND = '#FFFFFF';

const typeface = loadTestTypeface();

function renderRows(rows, { cellSize = 40, fields, ...options } = {}) {
    const pattern = { ...parsePatternRows(rows), ...fields };
    const { width, height } = options.region ?? { width: pattern.widthCells, height: pattern.heightCells };
    return renderPixels({ width: Math.ceil(width * cellSize), height: Math.ceil(height * cellSize) }, (canvas) =>
        drawPattern(canvas, pattern, { cellSize, view: 'chart', ...options }),
    );
}

const getRowHexes = (pixels, y) => Array.from({ length: pixels.width }, (_, x) => pixels.getHex(x, y));

function getMaxChannelDifference(first, second) {
    return first.data.reduce((max, value, index) => Math.max(max, Math.abs(value - second.data[index])), 0);
}

describe('views', () => {
    test('the chart fills a cell with its exact color', () => {
        const pixels = renderRows(['14']);

        expect([pixels.getHex(0, 0), pixels.getHex(39, 39), pixels.getHex(40, 0)]).toEqual([ORANGE, ORANGE, BLUE]);
    });

    test('an empty cell is a gray peg', () => {
        const pixels = renderRows(['.']);

        expect([pixels.getHex(20, 20), pixels.getHex(8, 8)]).toEqual(['#D2D1D3', BACKGROUND]);
    });

    test('a bead is a ring with an open hole', () => {
        const pixels = renderRows(['2'], { view: 'beads' });

        expect([pixels.getHex(0, 0), pixels.getHex(33, 20)]).toEqual([BACKGROUND, BLACK]);
        expect(pixels.getRgba(20, 20)[0]).toBeGreaterThan(190);
    });

    test('ironed beads leave no gap where four meet', () => {
        expect(renderRows(['22', '22'], { view: 'ironed' }).getHex(40, 40)).toBe(BLACK);
    });

    test('beads under 3 points are flat squares', () => {
        const pixels = renderRows(['14'], { view: 'beads', cellSize: 2 });

        expect(getRowHexes(pixels, 1)).toEqual([ORANGE, ORANGE, BLUE, BLUE]);
    });

    test.each(['chart', 'beads', 'ironed'].flatMap((view) => [2, 9, 40].map((cellSize) => [view, cellSize])))(
        'a white bead differs from an empty cell in the %s view at %d pixels',
        (view, cellSize) => {
            const [bead, empty] = ['3', '.'].map((row) => renderRows([row], { view, cellSize }));

            expect(getMaxChannelDifference(bead, empty)).toBeGreaterThan(12);
        },
    );

    test.each([6.1, 8.1, 9.05, 12.1])('beads of %d pixels show no moire', (cellSize) => {
        const pixels = renderRows(Array(3).fill('4'.repeat(42)), { view: 'beads', cellSize });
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
    });
});

describe('labels', () => {
    test.each([
        ['black on a light bead', '1', BLACK],
        ['white on a dark bead', '4', BACKGROUND],
    ])('a label is %s', (_, row, expectedHex) => {
        expect(getRowHexes(renderRows([row], { typeface }), 20)).toContain(expectedHex);
    });

    test('a cell under 16 points has no label', () => {
        expect(getRowHexes(renderRows(['1'], { typeface, cellSize: 15 }), 7)).toEqual(Array(15).fill(ORANGE));
    });

    test('a long label stays inside its cell', () => {
        const pixels = renderRows(['1'], { typeface, fields: { palette: [{ label: 'WW8888', hex: ORANGE }] } });

        expect([pixels.getHex(1, 20), pixels.getHex(38, 20)]).toEqual([ORANGE, ORANGE]);
    });

    test('mirroring moves the cells and leaves their labels readable', () => {
        const mirrored = renderRows(['14.'], { typeface, isMirrored: true });

        expect(getMaxChannelDifference(mirrored, renderRows(['.41'], { typeface }))).toBe(0);
    });
});

describe('states', () => {
    test('a marked bead has a green check', () => {
        const pixels = renderRows(['11'], { hasMarks: true, fields: { progress: Uint8Array.of(1, 0) } });

        expect([pixels.getHex(17, 26), pixels.getHex(57, 26)]).toEqual(['#0A7A6B', ORANGE]);
    });

    test('isolation fades the other colors and hides their labels', () => {
        const pixels = renderRows(['2', '1'], { typeface, isolatedCellValue: 1 });

        expect([...new Set(getRowHexes(pixels, 20)), pixels.getHex(1, 41)]).toEqual(['#D6D6D6', ORANGE]);
    });

    test('a flagged bead has a red border', () => {
        const pixels = renderRows(['4'], { flaggedCells: Uint8Array.of(1) });

        expect([pixels.getHex(1, 20), pixels.getHex(20, 20)]).toEqual(['#B3261E', BLUE]);
    });
});

describe('geometry', () => {
    const findColumns = (pixels, isMatch) => getRowHexes(pixels, 2).flatMap((hex, x) => (isMatch(hex) ? [x] : []));

    test('a mirrored region that extends past the pattern starts with empty cells', () => {
        const region = { x: 1, y: 0, width: 3, height: 1 };
        const pixels = renderRows(['214', '222'], { region, isMirrored: true, cellSize: 1, hasPegs: false });

        expect(getRowHexes(pixels, 0)).toEqual([BACKGROUND, BLUE, ORANGE]);
    });

    test('the grid has a line between adjacent cells', () => {
        expect(findColumns(renderRows(['...'], { hasGrid: true }), (hex) => hex !== BACKGROUND)).toEqual([40, 80]);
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

test('drawPatternInSteps leaves no seams between its blocks', async () => {
    const rows = ['124', '1.4', '221'];
    const options = { cellSize: 128, view: 'ironed' };
    const recorder = Skia.PictureRecorder();

    await drawPatternInSteps(recorder.beginRecording(), parsePatternRows(rows), options);

    const pixels = renderPixels({ width: 384, height: 384 }, (canvas) =>
        canvas.drawPicture(recorder.finishRecordingAsPicture()),
    );
    expect(getMaxChannelDifference(pixels, renderRows(rows, options))).toBe(0);
});
