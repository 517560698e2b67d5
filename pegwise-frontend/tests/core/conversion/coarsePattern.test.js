import { generateCoarsePattern } from '../../../src/core/conversion/coarsePattern.js';
import { parseImageRows } from './conversionFixtures.js';

const PROJECT_FIELDS = { fitMode: 'proportion', brandId: 'mard', kitId: 'all', conversionOptions: {} };

function convertAtSize(widthCells, heightCells) {
    return generateCoarsePattern(parseImageRows(['RB']), { ...PROJECT_FIELDS, widthCells, heightCells });
}

test('a large grid is reduced to one of the same shape', async () => {
    expect(await convertAtSize(600, 400)).toMatchObject({ widthCells: 87, heightCells: 58 });
});

test('a grid of few cells keeps its size', async () => {
    expect(await convertAtSize(600, 1)).toMatchObject({ widthCells: 600, heightCells: 1 });
});
