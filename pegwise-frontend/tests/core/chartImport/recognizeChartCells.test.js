import { recognizeChartCells } from '../../../src/core/chartImport/recognizeChartCells.js';
import { convertHexToLab } from '../../../src/core/color/convertHexToLab.js';
import { CHART_COLORS, generateChart, NONWHITE_COLORS } from '../../support/charts/generateChart.js';
import { listCellHexes } from '../../support/charts/scoreChart.js';

function createColors(...hexes) {
    return hexes.map((hex, index) => ({ code: `A${index}`, hex, lab: convertHexToLab(hex) }));
}

async function recognizeHexes({ image, grid }, options) {
    return listCellHexes(await recognizeChartCells(image, grid, { candidateColors: CHART_COLORS, ...options }));
}

test.each([
    ['white beads that only a code tells from empty cells', { codeHeight: 0.3 }],
    ['codes and a peg in each empty cell', { codeHeight: 0.3, emptyStyle: 'dot' }],
    ['codes and no empty cell', { codeHeight: 0.3, figureRadius: 1 }],
    ['codes that fill small cells', { codeHeight: 0.38, pitch: 13, lineStyle: 'black' }],
    ['codes on a dark page', { codeHeight: 0.3, pageColor: '#30303A' }],
    ['ring beads', { beadShape: 'ring' }],
    ['white ring beads among pegs', { beadShape: 'ring', emptyStyle: 'dot' }],
    ['ring beads among light pegs on a dark page', { beadShape: 'ring', emptyStyle: 'dot', pageColor: '#000040' }],
    [
        'ring beads on a tinted pegboard',
        { beadShape: 'ring', emptyStyle: 'dot', lineStyle: 'none', boardColor: '#DFE3E8' },
    ],
    ['round beads with codes', { beadShape: 'disc', codeHeight: 0.28, pitch: 26 }],
    ['plain white beads over a fine checkerboard', { emptyStyle: 'fineCheckerboard' }],
    ['plain white beads on a tinted page', { pageColor: '#F6F3EC' }],
    ['a cross in each empty cell', { emptyStyle: 'cross', pitch: 30 }],
    ['a checkerboard of whole cells', { emptyStyle: 'checkerboard', colors: NONWHITE_COLORS }],
    ['transparent empty cells', { pageColor: '#FFFFFF00' }],
    ['cells of 5.3 pixels', { pitch: 5.3, boldLineInterval: 5, colors: NONWHITE_COLORS }],
])('recognizeChartCells reads every cell of a chart with %s', async (_, style) => {
    const chart = await generateChart(style);

    expect(await recognizeHexes(chart)).toEqual(chart.cellHexes);
});

test('recognizeChartCells tells colors one level apart in a lossless chart', async () => {
    const colors = createColors('#D62839', '#D62939');
    const chart = await generateChart({ colors });

    expect(await recognizeHexes(chart, { candidateColors: colors })).toEqual(chart.cellHexes);
});

test.each([
    [false, '#E03A48'],
    [true, '#D62839'],
])('with shouldMergeIsolatedCells %s, a lone similar bead is %s', async (shouldMergeIsolatedCells, expectedHex) => {
    const candidateColors = createColors('#D62839', '#E03A48');
    const cellColors = Array.from({ length: 25 }, (_, cellIndex) => candidateColors[cellIndex === 12 ? 1 : 0]);
    const chart = await generateChart({ columnCount: 5, rowCount: 5, cellColors });

    const hexes = await recognizeHexes(chart, { candidateColors, shouldMergeIsolatedCells });

    expect(hexes[12]).toBe(expectedHex);
});

test('recognizeChartCells returns an empty palette for a chart without beads', async () => {
    const { image, grid } = await generateChart({ columnCount: 3, rowCount: 2, figureRadius: 0 });

    const pattern = await recognizeChartCells(image, grid, {
        candidateColors: CHART_COLORS,
        shouldMergeIsolatedCells: true,
    });

    expect(pattern).toEqual({ widthCells: 3, heightCells: 2, cells: new Uint16Array(6), palette: [] });
});

test('recognizeChartCells reads a grid of one cell', async () => {
    const chart = await generateChart({ columnCount: 1, rowCount: 1, cellColors: createColors('#D62839') });

    expect(await recognizeHexes(chart)).toEqual(['#D62839']);
});

test('recognizeChartCells reads coded white beads when the chart has no other color', async () => {
    const chart = await generateChart({ codeHeight: 0.3, emptyStyle: 'dot', colors: createColors('#FFFFFF') });

    expect(await recognizeHexes(chart)).toEqual(chart.cellHexes);
});

test('recognizeChartCells rejects more than 600 columns', async () => {
    const { image, grid } = await generateChart();

    await expect(recognizeHexes({ image, grid: { ...grid, columnCount: 601 } })).rejects.toThrow('columnCount');
});

test('recognizeChartCells rejects corners that are not clockwise', async () => {
    const { image, grid } = await generateChart();
    const cornerPoints = [...grid.cornerPoints].reverse();

    await expect(recognizeHexes({ image, grid: { ...grid, cornerPoints } })).rejects.toThrow('clockwise order');
});
