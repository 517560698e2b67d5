import { getCandidateColors } from '../../../src/core/catalog/getCandidateColors.js';
import { getKit, getKits, isCatalogKit } from '../../../src/core/catalog/kits.js';

test('a brand without retail kits has only "All colors"', () => {
    expect(getKits('nabbi').map((kit) => kit.names.en)).toEqual(['All colors']);
});

test.each([
    ...[24, 48, 72, 96, 120, 144, 168, 216, 221, 264, 291].map((count) => ['mard', `mard-${count}`, count]),
    ['artkal-c', 'artkal-c-48', 48],
    ['perler-midi', 'perler-multi-mix-24', 24],
])('the %s kit %s has %i colors of its brand', (brandId, kitId, expectedCount) => {
    const brandCodes = getKit({ brandId, kitId: 'all' }).codes;
    const { codes } = getKit({ brandId, kitId });

    expect(brandCodes.filter((code) => codes.includes(code))).toHaveLength(expectedCount);
});

test('a kit belongs to one brand', () => {
    expect(isCatalogKit({ brandId: 'mard', kitId: 'mard-24' })).toBe(true);
    expect(isCatalogKit({ brandId: 'coco', kitId: 'mard-24' })).toBe(false);
});

test('getKit rejects an unknown kitId', () => {
    expect(() => getKit({ brandId: 'mard', kitId: 'mard-7' })).toThrow('received mard and mard-7');
});

test('getCandidateColors omits the clear bead of a kit', () => {
    const codes = getCandidateColors({ brandId: 'mard', kitId: 'mard-24' }).map((color) => color.code);

    expect(codes).toHaveLength(23);
    expect(codes).not.toContain('H1');
});

test('MARD has 220 candidate colors', () => {
    expect(getCandidateColors({ brandId: 'mard', kitId: 'all' })).toHaveLength(220);
});
