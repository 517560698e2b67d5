import { resolveAppearance } from '../../src/rendering/appearance.js';
import { createPatternRecorder } from '../../src/rendering/canvas/createPatternRecorder.js';
import { skiaRenderer } from '../../src/rendering/canvas/skiaRenderer.js';
import { parsePatternRows } from '../support/createTestProject.js';
import { getMaxChannelDifference, loadTestTypeface, renderPixels } from '../support/skia.js';

const ORANGE = '#F77C31';

const typeface = loadTestTypeface();

/** Returns the pixels of one row in the chart view, as the interactive canvas records it. */
function renderLabeledRow(row, { cellSize = 40, fields, ...options } = {}) {
    const pattern = { ...parsePatternRows([row]), ...fields };
    const appearance = resolveAppearance(pattern, { view: 'chart', ...options });
    const recorder = createPatternRecorder({ renderer: skiaRenderer, appearance, typeface, pixelRatio: 1 });
    return renderPixels({ width: row.length * cellSize, height: cellSize }, (canvas) => {
        canvas.scale(cellSize, cellSize);
        canvas.drawPicture(recorder.recordPattern(pattern, { detailArea: appearance.region, cellSize }));
    });
}

test.each([
    ['black on a light bead', '1', '#000000'],
    ['white on a dark bead', '4', '#FFFFFF'],
])('a label is %s', (_, row, expectedHex) => {
    expect(renderLabeledRow(row).getRowHexes(20)).toContain(expectedHex);
});

test('a cell under 16 points has no label', () => {
    expect(renderLabeledRow('1', { cellSize: 15 }).getRowHexes(7)).toEqual(Array(15).fill(ORANGE));
});

test('a faded bead has no label', () => {
    expect(renderLabeledRow('2', { isolatedCellValue: 1 }).getRowHexes(20)).toEqual(Array(40).fill('#D6D6D6'));
});

test('a long label stays inside its cell', () => {
    const pixels = renderLabeledRow('1', { fields: { palette: [{ label: 'WW8888', hex: ORANGE }] } });

    expect([pixels.getHex(1, 20), pixels.getHex(38, 20)]).toEqual([ORANGE, ORANGE]);
});

test('mirroring moves the cells and leaves their labels readable', () => {
    const mirroredPixels = renderLabeledRow('14.', { isMirrored: true });

    expect(getMaxChannelDifference(mirroredPixels, renderLabeledRow('.41'))).toBe(0);
});
