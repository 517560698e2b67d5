import { detectChartGrid } from '../../../src/core/chartImport/detectChartGrid.js';
import { recognizeChartCells } from '../../../src/core/chartImport/recognizeChartCells.js';
import {
    addChartNoise,
    compressChart,
    photographChart,
    rescaleChart,
    shadeChart,
    warpChart,
} from '../../support/charts/distortChart.js';
import { CHART_COLORS, generateChart } from '../../support/charts/generateChart.js';
import { describeGrid, getCellAccuracy } from '../../support/charts/scoreChart.js';

const STYLE = {
    columnCount: 24,
    rowCount: 20,
    codeHeight: 0.3,
    boldLineInterval: 5,
    rulerStyle: 'full',
    legendPosition: 'below',
};

describe.each([
    ['reduced to 65%', (chart) => rescaleChart(chart, 0.65)],
    ['compressed to JPEG quality 50', (chart) => compressChart(chart, 50)],
    ['with sensor noise', (chart) => addChartNoise(chart, 16)],
    ['rotated by 9 degrees', (chart) => warpChart(chart, { rotationDegrees: 9 })],
    ['in perspective', (chart) => warpChart(chart, { taperX: 0.18, taperY: 0.08 })],
    ['in uneven light', (chart) => shadeChart(chart, 0.45)],
    ['photographed', photographChart],
])('a chart %s', (_, distortChart) => {
    let chart;
    beforeAll(async () => {
        chart = await distortChart(await generateChart(STYLE));
    });

    test('has its exact grid detected', async () => {
        const grid = await detectChartGrid(chart.image);

        expect(describeGrid(grid, chart.grid)).toEqual({ columnCount: 24, rowCount: 20, isAligned: true });
    });

    test('has at least 99% of its cells recognized', async () => {
        const pattern = await recognizeChartCells(chart.image, chart.grid, { candidateColors: CHART_COLORS });

        expect(getCellAccuracy(pattern, chart.cellHexes)).toBeGreaterThanOrEqual(0.99);
    });
});
