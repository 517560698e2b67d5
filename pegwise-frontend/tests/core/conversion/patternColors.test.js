import { convertPatternColors } from '../../../src/core/conversion/convertPatternColors.js';
import { simplifyPattern } from '../../../src/core/conversion/simplifyPattern.js';
import { convertImage, formatCodeRows, getLetterColors, parseImageRows } from './conversionFixtures.js';

function createPattern(row) {
    return convertImage(parseImageRows([row]));
}

describe('convertPatternColors', () => {
    test('replaces each color with its nearest candidate', async () => {
        const pattern = convertPatternColors(await createPattern('RD.NK'), getLetterColors('KMR'));

        expect(formatCodeRows(pattern)).toEqual(['RR.MK']);
    });

    test('keeps a candidate that looks the same as an earlier one', async () => {
        const [white] = getLetterColors('W');

        expect(
            formatCodeRows(convertPatternColors(await createPattern('W'), [{ ...white, code: 'X' }, white])),
        ).toEqual(['W']);
    });

    test('converts no other color to one of keptColors', async () => {
        const pattern = convertPatternColors(await createPattern('RD'), getLetterColors('K'), getLetterColors('R'));

        expect(formatCodeRows(pattern)).toEqual(['RK']);
    });
});

describe('simplifyPattern', () => {
    test.each([
        [{}, 'RRD.MMNMM'],
        [{ colorLimit: 2 }, 'RRR.MMMMM'],
        [{ colorLimit: 2, lockedCodes: ['D'] }, 'DDD.MMMMM'],
        [{ excludedCodes: ['M'] }, 'RRD.NNNNN'],
        [{ shouldMergeIsolatedCells: true }, 'RRR.MMMMM'],
    ])('applies %j', async (options, expectedRow) => {
        expect(formatCodeRows(await simplifyPattern(await createPattern('RRD.MMNMM'), options))).toEqual([expectedRow]);
    });

    test('leaves its input unchanged', async () => {
        const pattern = await createPattern('MMNMM');
        await simplifyPattern(pattern, { shouldMergeIsolatedCells: true });

        expect(formatCodeRows(pattern)).toEqual(['MMNMM']);
    });
});
