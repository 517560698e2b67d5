import { findSimilarColors } from '../../../src/core/color/findSimilarColors.js';

function createGray(lightness) {
    return { brandId: 'test', code: `L${lightness}`, lab: [lightness, 0, 0] };
}

function findCodesSimilarToMidGray(lightnesses) {
    return findSimilarColors(createGray(50), lightnesses.map(createGray)).map(({ color }) => color.code);
}

test('findSimilarColors returns the 8 nearest colors, nearest first', () => {
    const codes = findCodesSimilarToMidGray([59, 58, 57, 56, 55, 54, 53, 52, 51]);

    expect(codes).toEqual(['L51', 'L52', 'L53', 'L54', 'L55', 'L56', 'L57', 'L58']);
});

test('findSimilarColors omits the color itself', () => {
    expect(findCodesSimilarToMidGray([50, 55])).toEqual(['L55']);
});

test('findSimilarColors omits colors from ΔE 20', () => {
    expect(findCodesSimilarToMidGray([73, 74])).toEqual(['L73']);
});
