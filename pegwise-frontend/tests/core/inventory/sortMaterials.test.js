import { sortMaterials } from '../../../src/core/inventory/sortMaterials.js';

const MATERIALS = [
    { color: { code: 'A10' }, beadCount: 5 },
    { color: { code: 'B1' }, beadCount: 9 },
    { color: { code: 'A2' }, beadCount: 5 },
];

test.each([
    ['code', ['A2', 'A10', 'B1']],
    ['count', ['B1', 'A2', 'A10']],
])('sorting by %s gives %j', (sortKey, expectedCodes) => {
    expect(sortMaterials(MATERIALS, sortKey).map(({ color }) => color.code)).toEqual(expectedCodes);
});

test('sorting by label ignores the prefix of the code', () => {
    const materials = [{ color: { code: '80-15200', label: '200' } }, { color: { code: '80-19061', label: '61' } }];

    expect(sortMaterials(materials, 'label').map(({ color }) => color.label)).toEqual(['61', '200']);
});
