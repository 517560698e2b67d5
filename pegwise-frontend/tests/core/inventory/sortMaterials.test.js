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
