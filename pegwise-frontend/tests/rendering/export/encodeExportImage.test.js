import { readFileSync } from 'node:fs';
import { installFallbackFont } from '../../../../dev/browser/installFallbackFont.js';
import { measureChartImage } from '../../../src/core/chartExport/png/chartImage.js';
import { planImages } from '../../../src/core/chartExport/png/planImages.js';
import { encodeExportImage } from '../../../src/rendering/export/encodeExportImage.js';
import { createTestProject } from '../../support/createTestProject.js';
import { renderChartPng } from '../../support/renderChartPng.js';
import { decodePixels } from '../../support/skia.js';

const CELL_PIXELS = 48;
const CHINESE_FONT_PATH =
    require.resolve('@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2');

beforeAll(() => installFallbackFont(globalThis.CanvasKit, readFileSync(CHINESE_FONT_PATH)));

async function renderStyle(project, style, options) {
    return decodePixels(await encodeExportImage(planImages(project, { style, isWholePattern: true }), 0, options));
}

/** Returns `getHex(x, y)` for a coded chart, with the coordinates in cells. */
async function renderChart(project) {
    const pixels = decodePixels(await renderChartPng(project));
    const { gridX, gridY } = measureChartImage(project);
    return (x, y) => pixels.getHex(Math.floor((gridX + x) * CELL_PIXELS), Math.floor((gridY + y) * CELL_PIXELS));
}

describe('a coded chart', () => {
    test('fills each cell with its exact color', async () => {
        const getHex = await renderChart(createTestProject({ rows: ['14'] }));

        expect([getHex(0.2, 0.2), getHex(1.2, 0.2)]).toEqual(['#F77C31', '#0F54C0']);
    });

    test('marks an empty cell with a peg', async () => {
        const getHex = await renderChart(createTestProject({ rows: ['3.'] }));

        expect(getHex(1.5, 0.5)).toBe('#BBBBBB');
    });

    test('has a dark line after the fifth cell', async () => {
        const getHex = await renderChart(createTestProject({ rows: ['333333'] }));

        expect(getHex(5, 0.5)).toBe('#202020');
    });

    test('has a raspberry line between boards', async () => {
        const getHex = await renderChart(createTestProject({ rows: ['3333333'], boardW: 6 }));

        expect(getHex(6, 0.5)).toBe('#DC1262');
    });

    test('draws a different glyph for each Chinese character', async () => {
        const catBytes = await renderChartPng(createTestProject({ name: '猫' }));
        const dogBytes = await renderChartPng(createTestProject({ name: '狗' }));

        expect(Buffer.compare(catBytes, dogBytes)).not.toBe(0);
    });
});

describe('a pixel image', () => {
    test('leaves empty cells transparent', async () => {
        const { data } = await renderStyle(createTestProject({ rows: ['1.'] }), 'pixels');

        expect([...data]).toEqual([247, 124, 49, 255, 0, 0, 0, 0]);
    });

    test('follows the mirror setting without the unused leading pegs', async () => {
        const pixels = await renderStyle(createTestProject({ rows: ['124'], boardW: 2, isMirrored: true }), 'pixels');

        expect([0, 1, 2].map((x) => pixels.getHex(x, 0))).toEqual(['#0F54C0', '#000000', '#F77C31']);
    });
});

test('a bead picture has 48 pixels per cell', async () => {
    expect(await renderStyle(createTestProject({ rows: ['124'] }), 'beads')).toMatchObject({ width: 144, height: 48 });
});

test('longSidePixels scales an image for the preview', async () => {
    const pixels = await renderStyle(createTestProject({ rows: ['12'] }), 'pixels', { longSidePixels: 100 });

    expect(pixels).toMatchObject({ width: 100, height: 50 });
});
