import { isLightColor } from '../../../src/core/color/isLightColor.js';

test.each([
    ['#767676', true],
    ['#757575', false],
    ['#FF0000', true],
    ['#0000FF', false],
])('isLightColor(%s) is %s', (hex, isLight) => {
    expect(isLightColor(hex)).toBe(isLight);
});
