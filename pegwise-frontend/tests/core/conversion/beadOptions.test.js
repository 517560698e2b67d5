import { assert, asyncProperty, boolean, constantFrom, integer, record, subarray } from 'fast-check';
import {
    convertImage,
    convertToRows,
    getLetterColors,
    MARD_COLORS,
    parseImageRows,
    renderPhoto,
} from './conversionFixtures.js';

const anyOptions = record({
    colorLimit: integer({ min: 2, max: 24 }),
    lockedCodes: subarray(['A10', 'C8', 'H2', 'H7']),
    ditherStrength: constantFrom(0, 0.5, 1),
    shouldMergeIsolatedCells: boolean(),
    shouldPreserveHue: boolean(),
    shouldSharpenEdges: boolean(),
}).map((options) => ({ ...options, widthCells: 16, candidateColors: MARD_COLORS }));

test('the same options always give the same pattern', async () => {
    const image = await renderPhoto();

    await assert(
        asyncProperty(anyOptions, async (options) => {
            expect(await convertImage(image, options)).toEqual(await convertImage(image, options));
        }),
        { seed: 1, numRuns: 8 },
    );
});

describe('colorLimit', () => {
    test('is never exceeded', async () => {
        const image = await renderPhoto();

        await assert(
            asyncProperty(anyOptions, async (options) => {
                expect((await convertImage(image, options)).palette.length).toBeLessThanOrEqual(options.colorLimit);
            }),
            { seed: 1, numRuns: 30 },
        );
    });

    test('gives each cell the nearest of the selected colors', async () => {
        const image = await renderPhoto();

        const pattern = await convertImage(image, { widthCells: 16, candidateColors: MARD_COLORS, colorLimit: 5 });

        expect(pattern).toEqual(await convertImage(image, { widthCells: 16, candidateColors: pattern.palette }));
    });

    test('drops a common color that has a near substitute before a rare one that has none', async () => {
        expect(await convertToRows(parseImageRows(['MMMMNNNR']), { colorLimit: 2 })).toEqual(['MMMMMMMR']);
    });

    test('keeps both colors of a large checkerboard', async () => {
        const rows = Array.from({ length: 200 }, (_, y) => (y % 2 === 0 ? 'RB' : 'BR').repeat(100));

        const { palette } = await convertImage(parseImageRows([...rows, 'K'.repeat(200)]), { colorLimit: 2 });

        expect(palette.map(({ code }) => code)).toEqual(['R', 'B']);
    });

    test('keeps a locked color', async () => {
        expect(await convertToRows(parseImageRows(['MMMMNNNR']), { colorLimit: 2, lockedCodes: ['N'] })).toEqual([
            'NNNNNNNR',
        ]);
    });
});

describe('shouldMergeIsolatedCells', () => {
    const mergeRows = (rows, options) =>
        convertToRows(parseImageRows(rows), { shouldMergeIsolatedCells: true, ...options });

    test('merges a cell into similar neighbors', async () => {
        expect(await mergeRows(['MMM', 'MNM'])).toEqual(['MMM', 'MMM']);
    });

    test('does not treat the ends of two rows as neighbors', async () => {
        expect(await mergeRows(['MMN', 'NMM'])).toEqual(['MMM', 'MMM']);
    });

    test.each([
        ['a contrasting cell', ['MMM', 'MKM']],
        ['a pair of cells', ['MNNM', 'MMMM']],
        ['an empty cell', ['MMM', 'M.M']],
        ['a bead without neighbors', ['.M.', '...']],
    ])('keeps %s', async (_description, rows) => {
        expect(await mergeRows(rows)).toEqual(rows);
    });

    test('keeps a cell of a locked color', async () => {
        expect(await mergeRows(['MMM', 'MNM'], { lockedCodes: ['N'] })).toEqual(['MMM', 'MNM']);
    });
});

test('dithering mixes two beads to show the color between them', async () => {
    const rows = await convertToRows(parseImageRows(['MMMM', 'MMMM']), {
        candidateColors: getLetterColors('KW'),
        ditherStrength: 1,
    });

    expect(rows).toEqual(['WKWK', 'KWKW']);
});
