import { detectPixelGrid } from '../../../src/core/conversion/detectPixelGrid.js';
import { applyPreset, PRESET_IDS } from '../../../src/core/conversion/presets.js';
import {
    addJpegArtifacts,
    convertImage,
    convertToRows,
    cropImage,
    enlargeImage,
    MARD_COLORS,
    parseImageRows,
    renderPhoto,
    renderSvg,
} from './conversionFixtures.js';

const SPRITE_ROWS = [
    '.....KKKK.....',
    '...KKRRRDKK...',
    '..KRWWRRRRDK..',
    '.KRRWRRRWRRDK.',
    '.KRRRRRRRRDDK.',
    '..KKKKKKKKKK..',
    '....KWBWBK....',
    '....KWWWMK....',
    '.G..KWWMMK.G..',
    'GGGGGKKKKGGGG.',
];
const sprite = parseImageRows(SPRITE_ROWS);
const SPRITE_SIZE = { widthCells: 14, heightCells: 10 };

describe('detectPixelGrid', () => {
    test.each([1, 2, 3, 3.3, 7.5, 16, 41.7])('finds the size of a sprite at %d×', async (factor) => {
        expect(await detectPixelGrid(await enlargeImage(sprite, factor))).toEqual(SPRITE_SIZE);
    });

    test.each([3, 4, 7.5, 16])('finds the size of a sprite at %d× saved as JPEG', async (factor) => {
        expect(await detectPixelGrid(await addJpegArtifacts(await enlargeImage(sprite, factor)))).toEqual(SPRITE_SIZE);
    });

    test('keeps the native size of a sprite whose few edges are evenly spaced', async () => {
        const rows = ['RBBBBBRRRRRBBBBBR', 'BRRRRRBBBBBRRRRRB'];
        const image = parseImageRows(Array.from('01111100000111110', (rowIndex) => rows[rowIndex]));

        expect(await detectPixelGrid(image)).toEqual({ widthCells: 17, heightCells: 17 });
    });

    test.each(['linear', 'cubic'])('finds the size of a sprite enlarged with %s interpolation', async (kernel) => {
        expect(await detectPixelGrid(await enlargeImage(sprite, 7.5, kernel))).toEqual(SPRITE_SIZE);
    });

    test.each([
        ['a photo', renderPhoto],
        ['an interpolated photo', async () => enlargeImage(await enlargeImage(await renderPhoto(), 0.2), 4, 'cubic')],
        ['a flag without antialiasing', () => enlargeImage(parseImageRows(['RB']), 100)],
        ['a photo saved as JPEG', async () => addJpegArtifacts(await renderPhoto())],
        ['an antialiased drawing', () => renderSvg('<circle cx="100" cy="100" r="77" fill="red"/>')],
        ['a single color', () => parseImageRows(['RR', 'RR'])],
        ['a transparent image', () => parseImageRows(['..', '..'])],
    ])('returns null for %s', async (_description, createImage) => {
        expect(await detectPixelGrid(await createImage())).toBeNull();
    });
});

describe('the pixel-for-pixel preset', () => {
    const options = { ...applyPreset({}, PRESET_IDS.pixelForPixel), ...SPRITE_SIZE };

    test.each([1, 3, 3.3, 7.5])('reproduces every pixel from %d×', async (factor) => {
        expect(await convertToRows(await enlargeImage(sprite, factor), options)).toEqual(SPRITE_ROWS);
    });

    test('reproduces every pixel from a crop that cuts the outer blocks', async () => {
        const image = await cropImage(await enlargeImage(sprite, 10), { left: 4, top: 4, width: 132, height: 92 });

        const rows = await convertToRows(image, { ...options, ...(await detectPixelGrid(image)) });

        expect(rows).toEqual(SPRITE_ROWS);
    });

    test.each([3, 4, 5.3])('adds no color from a JPEG at %d×', async (factor) => {
        const image = await addJpegArtifacts(await enlargeImage(sprite, factor));

        const { palette } = await convertImage(image, { ...options, candidateColors: MARD_COLORS });

        expect(palette.length).toBeLessThanOrEqual(7);
    });

    test('reproduces every pixel from a JPEG', async () => {
        const image = await addJpegArtifacts(await enlargeImage(sprite, 7.5));

        expect(await convertToRows(image, options)).toEqual(SPRITE_ROWS.map((row) => row.replaceAll('.', 'W')));
    });
});
