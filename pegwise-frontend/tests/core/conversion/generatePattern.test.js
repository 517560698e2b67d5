import { generatePattern } from '../../../src/core/conversion/generatePattern.js';
import { convertImage, convertToRows, getLetterColors, parseImageRows } from './conversionFixtures.js';

function createImageRow(pixels) {
    return { width: pixels.length, height: 1, data: new Uint8Array(pixels.flat()) };
}

describe('sampling', () => {
    test('a cell gets the color nearest to its average', async () => {
        expect(await convertToRows(parseImageRows(['KWRR', 'WKRR']), { widthCells: 2 })).toEqual(['MR']);
    });

    test('a pixel counts by the fraction of it that a cell covers', async () => {
        const image = createImageRow([
            [192, 192, 192, 255],
            [0, 0, 0, 255],
            [204, 204, 204, 255],
        ]);

        expect(await convertToRows(image, { widthCells: 2 })).toEqual(['MN']);
    });

    test('a cell is empty when its mean alpha is under one half', async () => {
        expect(
            await convertToRows(
                createImageRow([
                    [255, 0, 0, 127],
                    [255, 0, 0, 128],
                ]),
            ),
        ).toEqual(['.R']);
    });

    test('transparent pixels do not darken a cell', async () => {
        expect(await convertToRows(parseImageRows(['W.']), { widthCells: 1 })).toEqual(['W']);
    });

    test('a 1×1 image fills a larger grid', async () => {
        expect(await convertToRows(parseImageRows(['B']), { widthCells: 2 })).toEqual(['BB', 'BB']);
    });

    test('image data may start at any byte of its buffer', async () => {
        const data = new Uint8Array([9, 0, 0, 255, 255]).subarray(1);

        expect(await convertToRows({ width: 1, height: 1, data })).toEqual(['B']);
    });

    test.each([
        {},
        { samplingMode: 'dominant' },
        {
            colorLimit: 2,
            shouldSharpenEdges: true,
            shouldPreserveHue: true,
            shouldMergeIsolatedCells: true,
            ditherStrength: 1,
        },
    ])('a transparent image gives an empty pattern with %j', async (options) => {
        expect(await convertToRows(parseImageRows(['....', '....']), { widthCells: 2, ...options })).toEqual(['..']);
    });

    test('the palette has only the used colors, in candidate order', async () => {
        const { palette } = await convertImage(parseImageRows(['BRB']));

        expect(palette.map(({ code }) => code)).toEqual(['R', 'B']);
    });
});

describe('fit modes', () => {
    const strip = { width: 4000, height: 20, data: new Uint8Array(4000 * 20 * 4).fill(255) };

    test("'proportion' derives the height from the image", async () => {
        const pattern = await convertImage(parseImageRows(['RRRR', 'RRRR', 'RRRR']), {
            widthCells: 80,
            heightCells: 80,
        });

        expect(pattern).toMatchObject({ widthCells: 80, heightCells: 60 });
    });

    test("'proportion' limits the height to 600", async () => {
        const pattern = await convertImage({ ...strip, width: 20, height: 4000 }, { widthCells: 10, heightCells: 10 });

        expect(pattern.heightCells).toBe(600);
    });

    test("'fit' centers the image between empty margins", async () => {
        const rows = await convertToRows(parseImageRows(['R', 'B']), { widthCells: 3, heightCells: 2, fitMode: 'fit' });

        expect(rows).toEqual(['.R.', '.B.']);
    });

    test.each([
        ['proportion', ['WWW']],
        ['fit', ['...', 'WWW', '...']],
    ])("'%s' keeps one row of a 4000×20 strip", async (fitMode, expectedRows) => {
        expect(await convertToRows(strip, { widthCells: 3, heightCells: 3, fitMode })).toEqual(expectedRows);
    });
});

describe('reused arguments', () => {
    test('an image that changed since the last call is read again', async () => {
        const image = parseImageRows(['RB']);
        await convertImage(image);

        image.data.set(parseImageRows(['GK']).data);

        expect(await convertToRows(image)).toEqual(['GK']);
    });

    test('a change to the options does not reach a running conversion', async () => {
        const options = {
            widthCells: 3,
            heightCells: 1,
            fitMode: 'fit',
            candidateColors: getLetterColors(),
            colorLimit: 2,
        };
        const conversion = generatePattern(parseImageRows(['RGB']), options);

        options.colorLimit = 3;

        expect((await conversion).palette).toHaveLength(2);
    });
});

test('an option that is null is off', async () => {
    const options = { lockedCodes: null, toneAdjustments: null, subjectMask: null, samplingMode: null };

    expect(await convertToRows(parseImageRows(['MMNR']), { ...options, colorLimit: 2 })).toEqual(['MMMR']);
});

describe('scheduling', () => {
    const options = {
        colorLimit: 2,
        shouldPreserveHue: true,
        shouldSharpenEdges: true,
        shouldMergeIsolatedCells: true,
    };

    // Every step exhausts its time slice.
    beforeEach(() => {
        let time = 0;
        jest.spyOn(Date, 'now').mockImplementation(() => (time += 20));
    });
    afterEach(() => jest.restoreAllMocks());

    test('progress rises to 1', async () => {
        const fractions = [];
        await convertImage(parseImageRows(['RB', 'KW']), {
            ...options,
            onProgress: (fraction) => fractions.push(fraction),
        });

        expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
        expect(fractions[0]).toBeLessThan(0.2);
        expect(fractions.at(-1)).toBe(1);
    });

    test('aborting the signal rejects a running conversion', async () => {
        const controller = new AbortController();
        const conversion = convertImage(parseImageRows(['RB', 'KW']), {
            signal: controller.signal,
            onProgress: () => controller.abort(),
        });

        await expect(conversion).rejects.toMatchObject({ name: 'AbortError' });
    });
});

describe('validation', () => {
    test.each([
        ['widthCells must be an integer from 1 to 600, received 601', { widthCells: 601 }],
        ['heightCells must be an integer from 1 to 600, received 2.5', { heightCells: 2.5 }],
        ['fitMode must be one of proportion, fit, stretch, received cover', { fitMode: 'cover' }],
        ['candidateColors.length must be an integer of at least 1, received 0', { candidateColors: [] }],
        ['colorLimit must be an integer of at least 2, received 1', { colorLimit: 1 }],
        ['samplingMode must be one of average, dominant, received median', { samplingMode: 'median' }],
        ['ditherStrength must be a number from 0 to 1, received 50', { ditherStrength: 50 }],
        [
            'toneAdjustments.contrast must be a number from -1 to 1, received NaN',
            { toneAdjustments: { contrast: NaN } },
        ],
        ['subjectMask.data must have 4 bytes, received 1', { subjectMask: { width: 2, height: 2, data: [0] } }],
    ])('%s', async (message, options) => {
        await expect(convertImage(parseImageRows(['R']), options)).rejects.toMatchObject({
            name: 'RangeError',
            message,
        });
    });

    test('an image without an alpha channel is rejected', async () => {
        const image = { width: 2, height: 1, data: new Uint8Array(6) };

        await expect(convertImage(image)).rejects.toThrow('image.data must have 8 bytes, received 6');
    });
});
