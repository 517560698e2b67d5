import { getBrandColors } from '../../../src/core/catalog/getBrandColors.js';
import { detectChartBrand } from '../../../src/core/chartImport/detectChartBrand.js';

const OPTIONS = { defaultBrandId: 'perler-midi' };
const MARD_COLORS = getBrandColors('mard').map(({ hex }) => parseInt(hex.slice(1), 16));

test('detectChartBrand returns the brand whose colors the chart uses', async () => {
    expect(await detectChartBrand(MARD_COLORS.slice(10, 16), OPTIONS)).toBe('mard');
});

test('detectChartBrand returns the default brand for colors of no brand', async () => {
    expect(await detectChartBrand([0x00ff00, 0xff00ff, 0x0000ff], OPTIONS)).toBe('perler-midi');
});

test('detectChartBrand returns the default brand for fewer than three colors', async () => {
    expect(await detectChartBrand(MARD_COLORS.slice(10, 12), OPTIONS)).toBe('perler-midi');
});
