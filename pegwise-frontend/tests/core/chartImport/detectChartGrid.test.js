import { detectChartGrid } from '../../../src/core/chartImport/detectChartGrid.js';
import { addChartNoise, coverChart, cropChart } from '../../support/charts/distortChart.js';
import { generateChart, NONWHITE_COLORS } from '../../support/charts/generateChart.js';
import { describeGrid } from '../../support/charts/scoreChart.js';

const DARK_COLORS = ['#323234', '#392928', '#4F595A'].map((hex) => ({ code: 'H7', hex }));
const UNMARKED_STYLE = { lineStyle: 'none', colors: NONWHITE_COLORS };

test.each([
    ['codes, faint lines and a legend below', { codeHeight: 0.32, lineStyle: 'faint', legendPosition: 'below' }],
    ['a legend at the side', { legendPosition: 'side', rulerStyle: 'sparse' }],
    ['a number beside every row and column', { rulerStyle: 'full', codeHeight: 0.3, figureRadius: 1 }],
    ['rulers in colored cells', { rulerStyle: 'cells', rulerColor: '#8890DD' }],
    ['rulers in white cells', { rulerStyle: 'cells', codeHeight: 0.3 }],
    ['dashed lines around an empty margin', { lineStyle: 'dashed' }],
    ['a wide empty margin', { figureRadius: 0.2, lineStyle: 'faint' }],
    ['a checkerboard of four squares per cell', { emptyStyle: 'fineCheckerboard', lineStyle: 'none' }],
    ['a checkerboard of whole cells', { emptyStyle: 'checkerboard', lineStyle: 'none' }],
    ['ring beads and no lines', { beadShape: 'ring', lineStyle: 'none', figureRadius: 1 }],
    ['round beads among pegs', { beadShape: 'disc', lineStyle: 'none', emptyStyle: 'dot' }],
    ['cells of 5.3 pixels', { pitch: 5.3, boldLineInterval: 5 }],
    ['bold lines over faint ones', { lineStyle: 'faint', boldLineInterval: 5, figureRadius: 0.25 }],
    ['faint lines on dark beads', { lineStyle: 'faint', colors: DARK_COLORS, figureRadius: 1 }],
    ['a dark page', { pageColor: '#1E1E24', rulerStyle: 'full' }],
])('detectChartGrid finds the exact grid of a chart with %s', async (_, style) => {
    const chart = await generateChart({ columnCount: 24, rowCount: 20, ...style });

    const grid = await detectChartGrid(chart.image);

    expect(describeGrid(grid, chart.grid)).toEqual({ columnCount: 24, rowCount: 20, isAligned: true });
});

test('detectChartGrid keeps an outer row of one coded color, which resembles a ruler', async () => {
    const { image } = await generateChart({
        codeHeight: 0.3,
        figureRadius: 1,
        colors: [{ code: 'A14', hex: '#F7C948' }],
    });

    expect(await detectChartGrid(image)).toMatchObject({ columnCount: 24, rowCount: 20 });
});

test('detectChartGrid leaves out rulers of single digits', async () => {
    const { image } = await generateChart({ columnCount: 9, rowCount: 8, pitch: 32, rulerStyle: 'cells' });

    expect(await detectChartGrid(image)).toMatchObject({ columnCount: 9, rowCount: 8 });
});

test('detectChartGrid trims to the beads when nothing marks the empty cells', async () => {
    const { image } = await generateChart(UNMARKED_STYLE);

    expect(await detectChartGrid(image)).toMatchObject({ columnCount: 20, rowCount: 16 });
});

test('detectChartGrid leaves out a ruled legend below an unmarked figure', async () => {
    const chart = await generateChart({
        ...UNMARKED_STYLE,
        columnCount: 30,
        rowCount: 30,
        figureRadius: 0.3,
        pitch: 20,
    });
    const chartWithSwatch = await coverChart(chart, { left: 154, top: 568, width: 60, height: 40 }, '#D62839');
    const { image } = await coverChart(chartWithSwatch, { left: 214, top: 577, width: 300, height: 2 }, '#888888');

    expect(await detectChartGrid(image)).toMatchObject({ columnCount: 18, rowCount: 18 });
});

test('detectChartGrid keeps unmarked margins when the image is a whole number of cells', async () => {
    const chart = await generateChart({ ...UNMARKED_STYLE, pitch: 20 });
    const { image } = await cropChart(chart, { left: 34, top: 28, width: 480, height: 400 });

    expect(await detectChartGrid(image)).toMatchObject({ columnCount: 24, rowCount: 20 });
});

test('detectChartGrid leaves out the cells that a screenshot cuts in half', async () => {
    const { image } = await cropChart(await generateChart({ pitch: 20 }), {
        left: 44,
        top: 38,
        width: 400,
        height: 300,
    });

    expect(await detectChartGrid(image)).toMatchObject({ columnCount: 19, rowCount: 14 });
});

test.each([
    ['a blank page', 0],
    ['noise', 120],
])('detectChartGrid returns null for %s', async (_, noiseAmplitude) => {
    const page = await generateChart({ lineStyle: 'none', figureRadius: 0, pageColor: '#808080' });

    expect(await detectChartGrid(addChartNoise(page, noiseAmplitude).image)).toBeNull();
});

test('detectChartGrid returns null for an image of one pixel', async () => {
    expect(await detectChartGrid({ width: 1, height: 1, data: new Uint8Array(4) })).toBeNull();
});

test('detectChartGrid rejects an image whose data has the wrong length', async () => {
    await expect(detectChartGrid({ width: 2, height: 2, data: new Uint8Array(4) })).rejects.toThrow(
        'image.data must have 16 bytes, received 4',
    );
});

test('detectChartGrid rejects when its signal is aborted', async () => {
    const { image } = await generateChart();

    await expect(detectChartGrid(image, { signal: AbortSignal.abort() })).rejects.toMatchObject({ name: 'AbortError' });
});
