import { resolveAppearance } from '../../../src/rendering/appearance.js';
import { createPatternRecorder } from '../../../src/rendering/canvas/createPatternRecorder.js';
import { skiaRenderer } from '../../../src/rendering/canvas/skiaRenderer.js';
import { parsePatternRows, TEST_PALETTE } from '../../support/createTestProject.js';
import { loadTestTypeface, renderPixels } from '../../support/skia.js';

const WIDTH_CELLS = 200;
const REQUEST = { detailArea: { x: 0, y: 0, width: 32, height: 1 }, cellSize: 8 };

/** Records ten orange rows, four tiles wide. `recordTiles` returns the first column of each tile that it draws. */
function createRecordedPattern(appearanceOptions) {
    const pattern = parsePatternRows(Array(10).fill('1'.repeat(WIDTH_CELLS)));
    const renderer = {
        ...skiaRenderer,
        drawCells: jest.fn(skiaRenderer.drawCells),
        drawLabels: jest.fn(skiaRenderer.drawLabels),
    };
    const appearance = resolveAppearance(pattern, { view: 'chart', ...appearanceOptions });
    const recorder = createPatternRecorder({ renderer, appearance, typeface: loadTestTypeface(), pixelRatio: 1 });
    const getDrawnColumns = (drawTile) => drawTile.mock.calls.map(([, , { area }]) => area.x);

    function recordTiles({ fields, ...request } = {}) {
        jest.clearAllMocks();
        const picture = recorder.recordPattern({ ...pattern, ...fields }, { ...REQUEST, ...request });
        const pixels = renderPixels({ width: WIDTH_CELLS, height: 1 }, (canvas) => canvas.drawPicture(picture));
        return {
            pixels,
            cellTiles: getDrawnColumns(renderer.drawCells),
            labelTiles: getDrawnColumns(renderer.drawLabels),
        };
    }

    function paintBlue(...cellIndices) {
        cellIndices.forEach((cellIndex) => (pattern.cells[cellIndex] = 4));
        recorder.invalidateCells(pattern, cellIndices);
    }

    recordTiles();
    return { recordTiles, paintBlue };
}

test.each([
    ['inside a tile rebuilds that tile', 70, [64]],
    ["at a tile's edge also rebuilds its neighbor", 64, [0, 64]],
])('an edit %s', (_, cellIndex, expectedTiles) => {
    const { recordTiles, paintBlue } = createRecordedPattern();

    paintBlue(cellIndex);

    expect(recordTiles().cellTiles).toEqual(expectedTiles);
});

test('an edit of over a thousand cells rebuilds only the tiles under it', () => {
    const { recordTiles, paintBlue } = createRecordedPattern();

    // Columns 70 to 179 of every row.
    paintBlue(...Array.from({ length: 1100 }, (_, index) => (index % 10) * WIDTH_CELLS + 70 + Math.floor(index / 10)));

    expect(recordTiles().cellTiles).toEqual([64, 128]);
});

test('an edit of a mirrored pattern shows at the mirrored column', () => {
    const { recordTiles, paintBlue } = createRecordedPattern({ isMirrored: true });

    paintBlue(10);

    expect(recordTiles().pixels.getHex(189, 0)).toBe('#0F54C0');
});

test('a zoom rebuilds and labels only the tiles in view', () => {
    const { cellTiles, labelTiles } = createRecordedPattern().recordTiles({ cellSize: 20 });

    expect({ cellTiles, labelTiles }).toEqual({ cellTiles: [0], labelTiles: [0, 16] });
});

test('an appended palette color rebuilds no tile', () => {
    const palette = [...TEST_PALETTE, { ...TEST_PALETTE[0], code: 'A11' }];

    expect(createRecordedPattern().recordTiles({ fields: { palette } }).cellTiles).toEqual([]);
});

test('a replaced palette color recolors cells whose values are unchanged', () => {
    const { pixels } = createRecordedPattern().recordTiles({ fields: { palette: [TEST_PALETTE[3]] } });

    expect(pixels.getHex(150, 0)).toBe('#0F54C0');
});
