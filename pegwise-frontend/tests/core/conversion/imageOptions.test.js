import { getHue } from '../../../src/core/color/polarLab.js';
import { adjustTone } from '../../../src/core/conversion/filters/adjustTone.js';
import { createScheduler } from '../../../src/core/scheduling/createScheduler.js';
import {
    convertImage,
    convertToRows,
    getCellColor,
    MARD_COLORS,
    parseImageRows,
    renderSvg,
} from './conversionFixtures.js';

/** Returns the center bead of a 20×20 pattern of `elements` on a background. The cell spans pixels 100 to 110. */
async function getCenterBead(backgroundHex, elements, options) {
    const image = await renderSvg(`<rect width="200" height="200" fill="${backgroundHex}"/>${elements}`);
    return getCellColor(
        await convertImage(image, { widthCells: 20, candidateColors: MARD_COLORS, ...options }),
        10,
        10,
    );
}

describe('shouldPreserveHue', () => {
    const OLIVE_BROWN = '#857142';
    const options = { shouldPreserveHue: true };

    test.each([OLIVE_BROWN, '#42351B'])('gives hair of %s a brown bead in place of a green one', async (hex) => {
        expect(getHue((await getCenterBead(hex, '')).lab)).toBeGreaterThan(90);
        expect(getHue((await getCenterBead(hex, '', options)).lab)).toBeLessThan(80);
    });

    test.each([14, 28])('keeps an olive eye of radius %d green in orange fur', async (radius) => {
        const eye = `<circle cx="105" cy="105" r="${radius}" fill="${OLIVE_BROWN}"/>`;

        expect((await getCenterBead('#B07A50', eye, options)).hex).toBe('#8D7A35');
    });

    test('gives a warm gray a bead without a green tint', async () => {
        expect((await getCenterBead('#7C7369', '')).lab[1]).toBeLessThan(-2);
        expect((await getCenterBead('#7C7369', '', options)).lab[1]).toBeGreaterThan(0);
    });

    test('keeps grass green', async () => {
        expect((await getCenterBead('#5F7335', '', options)).hex).toBe('#5D722A');
    });

    test('keeps a bright yellow from turning orange', async () => {
        expect(getHue((await getCenterBead('#F7E03A', '', options)).lab)).toBeGreaterThan(90);
    });
});

describe('shouldSharpenEdges', () => {
    const SKIN = '#F0C8A8';
    const options = { shouldSharpenEdges: true };

    test('keeps a pupil that covers a fifth of its cell', async () => {
        const pupil = '<circle cx="104" cy="104" r="2.5"/>';

        expect((await getCenterBead(SKIN, pupil)).lab[0]).toBeGreaterThan(60);
        expect((await getCenterBead(SKIN, pupil, options)).hex).toBe('#000000');
    });

    test('does not widen a dark area that covers a fifth of a cell', async () => {
        const hair = '<rect width="102" height="200"/>';

        expect((await getCenterBead(SKIN, hair, options)).lab[0]).toBeGreaterThan(60);
    });
});

describe('toneAdjustments', () => {
    test.each([
        [{ brightness: 1 }, 0x404040, 0x888888],
        [{ contrast: 1 }, 0x404040, 0x151515],
        [{ saturation: -1 }, 0xff0000, 0x4c4c4c],
        [{ brightness: -1, contrast: -1 }, 0xffffff, 0xffffff],
    ])('%j maps %d to %d', async (toneAdjustments, color, expectedColor) => {
        const colorGrid = { widthCells: 1, heightCells: 1, colors: Int32Array.of(color) };

        expect((await adjustTone(colorGrid, toneAdjustments, createScheduler())).colors[0]).toBe(expectedColor);
    });

    test('apply before beads are chosen', async () => {
        expect(await convertToRows(parseImageRows(['G.']), { toneAdjustments: { saturation: -1 } })).toEqual(['M.']);
    });
});

describe('subjectMask', () => {
    const subjectMask = { width: 2, height: 1, data: new Uint8Array([255, 0]) };

    test('empties the background before the color limit applies', async () => {
        expect(await convertToRows(parseImageRows(['RDBB']), { subjectMask, colorLimit: 2 })).toEqual(['RD..']);
    });

    test('keeps the background color out of an edge cell', async () => {
        expect(await convertToRows(parseImageRows(['WK']), { subjectMask, widthCells: 1 })).toEqual(['W']);
    });

    test('leaves no detached cell', async () => {
        const data = new Uint8Array(20 * 20).fill(255, 200);
        data[5] = 255;

        const rows = await convertToRows(parseImageRows(Array(20).fill('R'.repeat(20))), {
            subjectMask: { width: 20, height: 20, data },
        });

        expect(rows.join('')).toBe('.'.repeat(200) + 'R'.repeat(200));
    });
});
