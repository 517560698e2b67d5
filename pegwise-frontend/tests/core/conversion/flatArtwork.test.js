import { detectFlatArtwork } from '../../../src/core/conversion/detectFlatArtwork.js';
import {
    addJpegArtifacts,
    convertImage,
    convertToRows,
    enlargeImage,
    getCellColor,
    MARD_COLORS,
    renderPhoto,
    renderSvg,
} from './conversionFixtures.js';

function renderOutlinedDisc(outlineWidth) {
    return renderSvg(`<rect width="200" height="200" fill="white"/>
        <circle cx="100" cy="100" r="77" fill="red" stroke="black" stroke-width="${outlineWidth}"/>`);
}

describe("samplingMode 'dominant'", () => {
    const options = { samplingMode: 'dominant', candidateColors: MARD_COLORS };

    test.each([20, 58, 150])('adds no fringe color at %d cells', async (widthCells) => {
        const { palette } = await convertImage(await renderOutlinedDisc(6), { ...options, widthCells });

        expect(palette).toHaveLength(3);
    });

    test('adds no color for JPEG artifacts', async () => {
        const image = await addJpegArtifacts(await renderOutlinedDisc(6));

        expect((await convertImage(image, { ...options, widthCells: 29 })).palette).toHaveLength(3);
    });

    test('keeps the light center of a large photo in the center', async () => {
        const image = await addJpegArtifacts(await enlargeImage(await renderPhoto(), 2));

        const pattern = await convertImage(image, { ...options, widthCells: 9 });

        const cornerLightness = getCellColor(pattern, 8, 8).lab[0];
        expect(cornerLightness).toBeGreaterThan(30);
        expect(getCellColor(pattern, 4, 4).lab[0]).toBeGreaterThan(cornerLightness);
    });

    test('keeps an outline of a fifth of a cell closed', async () => {
        const rows = await convertToRows(await renderOutlinedDisc(2), { samplingMode: 'dominant', widthCells: 20 });
        const columns = rows.map((_, x) => rows.map((row) => row[x]).join(''));

        expect(rows[10]).toBe('WWKRRRRRRRRRRRRRRKWW');
        expect([...rows, ...columns].filter((line) => /WR|RW/.test(line))).toEqual([]);
    });
});

describe('detectFlatArtwork', () => {
    test('accepts a drawing', async () => {
        expect(await detectFlatArtwork(await renderOutlinedDisc(6))).toBe(true);
    });

    test('accepts a drawing saved as JPEG', async () => {
        expect(await detectFlatArtwork(await addJpegArtifacts(await renderOutlinedDisc(6)))).toBe(true);
    });

    test('rejects a photo', async () => {
        expect(await detectFlatArtwork(await renderPhoto())).toBe(false);
    });
});
