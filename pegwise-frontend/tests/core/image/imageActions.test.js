import { getAdjustmentActions, getDecodeDimension, getReductionActions } from '../../../src/core/image/imageActions.js';
import { DEFAULT_ADJUSTMENTS } from '../../../src/core/image/imageAdjustments.js';

function getReductionSizes(width, height, maxDimension) {
    return getReductionActions({ width, height }, maxDimension).map(({ value }) => [value.width, value.height]);
}

test('getReductionActions never enlarges an image that fits', () => {
    expect(getReductionSizes(100, 50, 1024)).toEqual([]);
});

test('getReductionActions reduces only by exact halves', () => {
    expect(getReductionSizes(3000, 1500, 1000)).toEqual([
        [4000, 2000],
        [2000, 1000],
        [1000, 500],
    ]);
});

test('getReductionActions keeps one row of a thin strip', () => {
    expect(getReductionSizes(4000, 1, 1000).at(-1)).toEqual([1000, 1]);
});

test('getAdjustmentActions crops at least one pixel inside the image', () => {
    const adjustments = { ...DEFAULT_ADJUSTMENTS, cropRect: { x: 0.9, y: 0.9, width: 0.1, height: 0.1 } };

    expect(getAdjustmentActions({ width: 1, height: 1 }, adjustments)).toEqual([
        { type: 'crop', value: { originX: 0, originY: 0, width: 1, height: 1 } },
    ]);
});

test.each([
    ['jpeg', 4032, null],
    ['jpeg', 5712, 4096],
    ['jpeg', 8000, 4000],
    ['jpeg', 16320, 4080],
    ['png', 8000, 4096],
])('getDecodeDimension of a %s of %i px is %s', (format, width, expectedDimension) => {
    expect(getDecodeDimension({ width, height: 3000, format }, 4096)).toBe(expectedDimension);
});
