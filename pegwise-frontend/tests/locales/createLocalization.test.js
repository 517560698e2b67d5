import { createLocalization } from '../../src/locales/createLocalization.js';

test.each([
    ['en', 1, '1 bead'],
    ['en', 3364, '3,364 beads'],
    ['zh-Hans', 3364, '3,364 颗'],
])('in %s, a count of %i reads %s', (language, count, expectedText) => {
    expect(createLocalization(language).getText('common.beadCount', { count })).toBe(expectedText);
});

test('placeholder syntax in a parameter stays literal', () => {
    const text = createLocalization('en').getText('common.gridSize', { width: '%{height} $&', height: 2 });

    expect(text).toBe('%{height} $& × 2');
});
