import { getRegionPaperSize } from '../../../../src/core/chartExport/pdf/paper.js';

test.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['CN', 'a4'],
    ['GB', 'a4'],
    [null, 'a4'],
])('the paper size of region %s is %s', (regionCode, expectedSize) => {
    expect(getRegionPaperSize(regionCode)).toBe(expectedSize);
});
