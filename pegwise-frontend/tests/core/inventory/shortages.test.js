import { compareWithInventory, createShoppingList } from '../../../src/core/inventory/shortages.js';
import { TEST_PALETTE } from '../../support/createTestProject.js';

const [color] = TEST_PALETTE;

test.each([
    [{ A10: 50 }, 70],
    [{ A10: 500 }, 0],
    [{}, 120],
])('120 beads with a stock of %j are %i short', (ownedCounts, shortageCount) => {
    expect(compareWithInventory([{ color, beadCount: 120 }], ownedCounts)).toMatchObject([{ shortageCount }]);
});

test.each([
    [1, 1],
    [1000, 1],
    [1001, 2],
])('a shortage of %i needs %i bags of 1,000', (shortageCount, bagCount) => {
    expect(createShoppingList([{ color, shortageCount }], 1000)).toMatchObject([{ bagCount }]);
});

test('createShoppingList omits a color that is in stock', () => {
    expect(createShoppingList([{ color, shortageCount: 0 }], 1000)).toEqual([]);
});
