import { suggestSubstitutes } from '../../../src/core/inventory/suggestSubstitutes.js';

const createGray = (lightness) => ({ brandId: 'test', code: `L${lightness}`, lab: [lightness, 0, 0] });
const CANDIDATE_COLORS = [52, 58, 95].map(createGray);

function createMaterial(lightness, beadCount, fields) {
    return { color: createGray(lightness), beadCount, markedCount: 0, shortageCount: beadCount, ...fields };
}

function suggestCodes(materials, ownedCounts) {
    return suggestSubstitutes(materials, CANDIDATE_COLORS, ownedCounts).map(({ toColor }) => toColor?.code ?? null);
}

test('the nearest color with enough stock is suggested', () => {
    expect(suggestCodes([createMaterial(50, 100)], { L52: 99, L58: 100 })).toEqual(['L58']);
});

test('beads that the pattern already uses are not spare', () => {
    const materials = [createMaterial(50, 100), createMaterial(52, 1, { shortageCount: 0 })];

    expect(suggestCodes(materials, { L52: 100, L58: 100 })).toEqual(['L58']);
});

test('spare beads are assigned once', () => {
    const materials = [createMaterial(50, 100), createMaterial(51, 90)];

    expect(suggestCodes(materials, { L52: 150, L58: 150 })).toEqual(['L52', 'L58']);
});

test('marked beads need no substitute', () => {
    expect(suggestCodes([createMaterial(50, 100, { markedCount: 60 })], { L52: 40 })).toEqual(['L52']);
});

test('a color at ΔE 20 or more is not suggested', () => {
    expect(suggestCodes([createMaterial(50, 100)], { L95: 500 })).toEqual([null]);
});
