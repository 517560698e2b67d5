import { matchChartColors } from '../../../src/core/chartImport/matchChartColors.js';
import { convertHexToLab } from '../../../src/core/color/convertHexToLab.js';
import { CHART_COLORS } from '../../support/charts/generateChart.js';

const NEARLY_RED = 0xd02a3a;

function matchCorrectedColor(correctedColor) {
    return matchChartColors([NEARLY_RED], CHART_COLORS, new Map([[NEARLY_RED, correctedColor]]))[0];
}

test('matchChartColors returns the nearest candidate of each chart color', () => {
    expect(matchChartColors([NEARLY_RED, 0x000000], CHART_COLORS).map(({ code }) => code)).toEqual(['F5', 'H7']);
});

test('a correction to null empties a chart color', () => {
    expect(matchCorrectedColor(null)).toBeNull();
});

test('a correction to a bead of the same brand applies even when it is no candidate', () => {
    expect(matchCorrectedColor({ brandId: 'test', code: 'Glow' }).code).toBe('Glow');
});

test('a correction to a bead of another brand becomes the nearest candidate to that bead', () => {
    expect(matchCorrectedColor({ brandId: 'other', lab: convertHexToLab('#3070D0') }).code).toBe('C8');
});
