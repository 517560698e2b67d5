import { matchChartColors } from '../../../src/core/chartImport/matchChartColors.js';
import { convertHexToLab } from '../../../src/core/color/convertHexToLab.js';
import { CHART_COLORS } from '../../support/charts/generateChart.js';

const NEARLY_RED = 0xd02a3a;

async function matchCorrectedColor(correctedColor) {
    const corrections = new Map([[NEARLY_RED, correctedColor]]);
    const [color] = await matchChartColors([NEARLY_RED], CHART_COLORS, { corrections });
    return color;
}

test('matchChartColors returns the nearest candidate of each chart color', async () => {
    const colors = await matchChartColors([NEARLY_RED, 0x000000], CHART_COLORS);

    expect(colors.map(({ code }) => code)).toEqual(['F5', 'H7']);
});

test('a gray with chroma noise matches the candidate of its own luma', async () => {
    const candidateColors = ['#EDEDED', '#EEE9EA'].map((hex) => ({ hex, lab: convertHexToLab(hex) }));

    const [color] = await matchChartColors([0xefeced], candidateColors);

    expect(color.hex).toBe('#EDEDED');
});

test('a correction to null empties a chart color', async () => {
    expect(await matchCorrectedColor(null)).toBeNull();
});

test('a correction to a bead of the same brand applies even when it is no candidate', async () => {
    expect(await matchCorrectedColor({ brandId: 'test', code: 'Glow' })).toMatchObject({ code: 'Glow' });
});

test('a correction to a bead of another brand becomes the nearest candidate to that bead', async () => {
    expect(await matchCorrectedColor({ brandId: 'other', lab: convertHexToLab('#3070D0') })).toMatchObject({
        code: 'C8',
    });
});
