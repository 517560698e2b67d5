import { differenceCiede2000, lab65 } from 'culori';
import { array, assert, integer, oneof, property } from 'fast-check';
import { getCandidateColors } from '../../../src/core/catalog/getCandidateColors.js';
import { convertHexToLab } from '../../../src/core/color/convertHexToLab.js';
import { createColorMatcher } from '../../../src/core/color/createColorMatcher.js';

const getCuloriDifference = differenceCiede2000();
const anyRgb = integer({ min: 0, max: 0xffffff });
const nearGrayRgb = anyRgb.map((rgb) => ((rgb >> 16) & 0xf0) * 0x010101 + (rgb & 0x0f0f0f));
const packedRgb = oneof(anyRgb, nearGrayRgb);

function formatHex(rgb) {
    return `#${rgb.toString(16).padStart(6, '0')}`;
}

function createColor(hex) {
    return { hex, lab: convertHexToLab(hex) };
}

function searchExhaustively(rgbValues, candidateColors) {
    const candidateLabs = candidateColors.map(({ hex }) => lab65(hex));
    return rgbValues.map((rgb) => {
        const lab = lab65(formatHex(rgb));
        const differences = candidateLabs.map((candidateLab) => getCuloriDifference(lab, candidateLab));
        return differences.indexOf(Math.min(...differences));
    });
}

test.each(['mard', 'perler-midi', 'hama-midi'])(
    "the matcher agrees with culori's exhaustive search of %s",
    (brandId) => {
        const candidateColors = getCandidateColors({ brandId, kitId: 'all' });

        assert(
            property(array(packedRgb, { minLength: 30 }), (rgbValues) => {
                const { findNearestIndexByRgb } = createColorMatcher(candidateColors);

                expect(rgbValues.map(findNearestIndexByRgb)).toEqual(searchExhaustively(rgbValues, candidateColors));
            }),
            { seed: 1, numRuns: 8 },
        );
    },
);

test("the matcher agrees with culori's exhaustive search of any small palette", () => {
    assert(
        property(array(packedRgb, { minLength: 1 }), array(packedRgb), (paletteValues, rgbValues) => {
            const candidateColors = paletteValues.map(formatHex).map(createColor);
            const { findNearestIndexByRgb } = createColorMatcher(candidateColors);

            expect(rgbValues.map(findNearestIndexByRgb)).toEqual(searchExhaustively(rgbValues, candidateColors));
        }),
        { seed: 1, numRuns: 1000 },
    );
});

test('the lower index wins a tie', () => {
    const matcher = createColorMatcher(['#FFFFFF', '#AA2020', '#AA2020'].map(createColor));

    expect(matcher.findNearestIndex(convertHexToLab('#FFFFFF'))).toBe(0);
    expect(matcher.findNearestIndex(convertHexToLab('#CC2020'))).toBe(1);
});

test('createColorMatcher rejects an empty palette', () => {
    expect(() => createColorMatcher([])).toThrow('candidateColors must contain at least 1 color, received 0');
});
