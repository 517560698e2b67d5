import { detectPixelGrid } from '../../../src/core/conversion/detectPixelGrid.js';
import { applyPreset, PRESET_IDS } from '../../../src/core/conversion/presets.js';
import {
    addJpegArtifacts,
    convertToRows,
    enlargeImage,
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

    test.each([
        ['a photo', renderPhoto],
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

    test('reproduces every pixel from a JPEG', async () => {
        const image = await addJpegArtifacts(await enlargeImage(sprite, 7.5));

        expect(await convertToRows(image, options)).toEqual(SPRITE_ROWS.map((row) => row.replaceAll('.', 'W')));
    });
});
