import { readChartColors } from '../../../src/core/chartImport/readChartColors.js';
import { compressChart, coverChart } from '../../support/charts/distortChart.js';
import { generateChart, NONWHITE_COLORS } from '../../support/charts/generateChart.js';

test('readChartColors finds one color for each printed color after compression', async () => {
    const chart = await generateChart({ codeHeight: 0.3, pitch: 27.3, colors: NONWHITE_COLORS.slice(0, 4) });
    const { image, grid } = await compressChart(chart, 70);

    const { chartColors } = await readChartColors(image, grid);

    expect(chartColors).toHaveLength(4);
});

test('readChartColors doubts no cell of a clean chart', async () => {
    const { image, grid } = await generateChart({ codeHeight: 0.3 });

    const { doubtfulCellIndices } = await readChartColors(image, grid);

    expect(doubtfulCellIndices).toEqual([]);
});

test('readChartColors doubts a cell that is half covered', async () => {
    const chart = await generateChart({ pitch: 20, figureRadius: 1 });
    const { image, grid } = await coverChart(chart, { left: 74, top: 28, width: 10, height: 20 }, '#20FFFF');

    const { doubtfulCellIndices } = await readChartColors(image, grid);

    expect(doubtfulCellIndices).toEqual([2]);
});
