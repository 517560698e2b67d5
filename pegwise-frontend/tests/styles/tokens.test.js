import { wcagContrast } from 'culori';
import { colors } from '../../src/styles/tokens.js';

const WCAG_AA_TEXT_CONTRAST = 4.5;
const WCAG_AA_CONTROL_CONTRAST = 3;
const LIGHT_BACKGROUNDS = [
    'surface',
    'background',
    'canvasBackground',
    'primaryTint',
    'accentSoft',
    'accentTint',
    'warningTint',
    'errorTint',
];

test.each([
    ['textPrimary', [...LIGHT_BACKGROUNDS, 'accent', 'pointBalanceBackground']],
    ['textSecondary', LIGHT_BACKGROUNDS],
    ['primaryText', LIGHT_BACKGROUNDS],
    ['warning', LIGHT_BACKGROUNDS],
    ['error', LIGHT_BACKGROUNDS],
    ['successText', LIGHT_BACKGROUNDS],
    ['success', ['surface', 'background', 'accentTint']],
    ['primary', ['surface']],
    ['accent', ['surfaceInverse']],
    ['textInverse', ['primary', 'primaryDark', 'success', 'surfaceInverse']],
])('%s text meets WCAG AA on its backgrounds', (textColor, backgrounds) => {
    const failingBackgrounds = backgrounds.filter(
        (background) => wcagContrast(colors[textColor], colors[background]) < WCAG_AA_TEXT_CONTRAST,
    );

    expect(failingBackgrounds).toEqual([]);
});

test('the track of a switch that is off meets WCAG AA', () => {
    expect(wcagContrast(colors.switchTrack, colors.background)).toBeGreaterThanOrEqual(WCAG_AA_CONTROL_CONTRAST);
});
