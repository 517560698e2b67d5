import { getColorDifference } from '../../../src/core/color/getColorDifference.js';
import { CIEDE2000_PAIRS } from './ciede2000Pairs.js';

test.each(CIEDE2000_PAIRS)('getColorDifference of %j and %j is %d', (firstLab, secondLab, expectedDifference) => {
    expect(getColorDifference(firstLab, secondLab)).toBeCloseTo(expectedDifference, 4);
    expect(getColorDifference(secondLab, firstLab)).toBeCloseTo(expectedDifference, 4);
});
