import { createStageCache } from '../../../src/core/conversion/createStageCache.js';
import {
    convertImage,
    convertToRows,
    getLetterColors,
    MARD_COLORS,
    parseImageRows,
    renderPhoto,
} from './conversionFixtures.js';

const candidateColors = getLetterColors();

test('a result is reused for the same source and keys', async () => {
    const stageCache = createStageCache();
    const source = {};
    await stageCache.getResult(source, ['stage'], async () => 'first');

    expect(await stageCache.getResult(source, ['stage'], async () => 'second')).toBe('first');
});

test('a change to a pattern does not reach the next pattern', async () => {
    const image = parseImageRows(['RB']);
    const options = { candidateColors, stageCache: createStageCache() };
    (await convertImage(image, options)).cells.fill(0);

    expect(await convertToRows(image, options)).toEqual(['RB']);
});

test.each(
    Object.entries({
        widthCells: 9,
        candidateColors,
        colorLimit: 3,
        lockedCodes: ['H7'],
        ditherStrength: 1,
        samplingMode: 'dominant',
        shouldPreserveHue: true,
        shouldSharpenEdges: true,
        toneAdjustments: { brightness: 0.5 },
        subjectMask: { width: 2, height: 1, data: new Uint8Array([255, 0]) },
    }),
)('a change of %s gives the same pattern as without the cache', async (name, value) => {
    const image = await renderPhoto();
    const stageCache = createStageCache();
    const options = { widthCells: 12, candidateColors: MARD_COLORS, colorLimit: 6 };
    await convertImage(image, { ...options, stageCache });

    const pattern = await convertImage(image, { ...options, [name]: value, stageCache });

    expect(pattern).toEqual(await convertImage(image, { ...options, [name]: value }));
});
