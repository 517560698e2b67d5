import { lab65 } from 'culori';
import { assert, integer, property } from 'fast-check';
import { convertHexToRgb } from '../../../src/core/color/convertHexToRgb.js';
import { convertLabToPackedRgb } from '../../../src/core/color/convertLabToPackedRgb.js';
import { convertRgbToHex } from '../../../src/core/color/convertRgbToHex.js';
import { convertRgbToLab } from '../../../src/core/color/convertRgbToLab.js';
import { unpackRgb } from '../../../src/core/color/packedRgb.js';

const channel = integer({ min: 0, max: 255 });

test('convertRgbToLab agrees with culori under D65', () => {
    assert(
        property(channel, channel, channel, (red, green, blue) => {
            const expected = lab65({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 });

            expect(convertRgbToLab(red, green, blue)).toEqual(
                [expected.l, expected.a, expected.b].map((value) => expect.closeTo(value, 9)),
            );
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('convertHexToRgb reads lowercase digits', () => {
    expect(convertHexToRgb('#0a80ff')).toEqual([10, 128, 255]);
});

test('convertRgbToHex rounds and clamps each channel', () => {
    expect(convertRgbToHex(-4, 127.5, 300)).toBe('#0080FF');
});

test('convertLabToPackedRgb reverses convertRgbToLab', () => {
    assert(
        property(channel, channel, channel, (red, green, blue) => {
            expect(unpackRgb(convertLabToPackedRgb(convertRgbToLab(red, green, blue)))).toEqual([red, green, blue]);
        }),
        { seed: 1, numRuns: 500 },
    );
});
