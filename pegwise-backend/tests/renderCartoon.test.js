import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { DEFAULT_OPTIONS, STYLES } from '../src/config/cartoonOptions.js';
import { renderCartoon } from '../src/filters/renderCartoon.js';
import { createPlainPng, drawFace, FACE_PNG, FACE_POINTS } from './support/testImages.js';

const MAX_DARK_CHANNEL = 110;

function renderJob({ imageBytes = FACE_PNG, ...parameters }) {
    return renderCartoon({
        imageBytes,
        parameters: { ...DEFAULT_OPTIONS, style: 'cute', tier: 'basic', ...parameters },
    });
}

async function renderPixels(job) {
    const { resultBytes } = await renderJob(job);
    const { data, info } = await sharp(resultBytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const readPixel = (pixelIndex) => [...data.subarray(pixelIndex * 4, pixelIndex * 4 + 4)];
    return {
        size: [width, height],
        getPixel: ([x, y]) => readPixel(Math.floor(y * height) * width + Math.floor(x * width)),
        getPixels: () => Array.from({ length: width * height }, (_, pixelIndex) => readPixel(pixelIndex)),
    };
}

function isDark([red, green, blue]) {
    return Math.max(red, green, blue) <= MAX_DARK_CHANNEL;
}

function getAlphas({ getPixel }) {
    return { cheek: getPixel(FACE_POINTS.cheek)[3], background: getPixel(FACE_POINTS.background)[3] };
}

for (const style of STYLES) {
    describe(style, () => {
        test('keeps dark eyes on a light face', async () => {
            const { getPixel } = await renderPixels({ style });

            assert.deepEqual([FACE_POINTS.eye, FACE_POINTS.cheek].map(getPixel).map(isDark), [true, false]);
        });

        test('keeps a transparent background', async () => {
            const result = await renderPixels({ style, imageBytes: await drawFace('none').png().toBuffer() });

            assert.deepEqual(getAlphas(result), { cheek: 255, background: 0 });
        });

        test('renders a plain image that is one pixel high', async () => {
            const { size } = await renderPixels({ style, imageBytes: await createPlainPng(900, 1) });

            assert.deepEqual(size, [512, 1]);
        });
    });
}

for (const [tier, expectedSize] of [
    ['basic', [512, 256]],
    ['standard', [1024, 512]],
    ['premium', [1536, 768]],
]) {
    test(`the ${tier} tier delivers ${expectedSize[0]} pixels`, async () => {
        assert.deepEqual((await renderPixels({ style: 'pixelArt', tier })).size, expectedSize);
    });
}

test('applies the EXIF orientation', async () => {
    const imageBytes = await drawFace().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    assert.deepEqual((await renderPixels({ style: 'pixelArt', imageBytes })).size, [256, 512]);
});

test('a translucent area is not filled with ink', async () => {
    const { getPixel } = await renderPixels({ imageBytes: await createPlainPng(200, 20, '#E8A45CB0') });

    assert.equal(isDark(getPixel([0.5, 0.5])), false);
});

test('equal jobs have equal results', async () => {
    assert.deepEqual(await renderJob({ style: 'stainedGlass' }), await renderJob({ style: 'stainedGlass' }));
});

test('each step of outlines adds ink', async () => {
    const countInkPixels = async (outlines) => (await renderPixels({ outlines })).getPixels().filter(isDark).length;

    const [none, normal, bold] = await Promise.all(['none', 'normal', 'bold'].map(countInkPixels));

    assert.ok(none < normal && normal < bold, `ink pixel counts are ${none}, ${normal}, ${bold}`);
});

test('high detail draws finer lines than low detail', async () => {
    const countInkPixels = async (detail) => (await renderPixels({ detail })).getPixels().filter(isDark).length;

    assert.ok((await countInkPixels('high')) < (await countInkPixels('low')));
});

for (const [gridSize, cellSize] of [
    [32, 16],
    [256, 2],
]) {
    test(`pixel art changes color only at the cell borders of gridSize ${gridSize}`, async () => {
        const pixels = (await renderPixels({ style: 'pixelArt', gridSize })).getPixels().map(String);

        const offsetsInCell = pixels.flatMap((pixel, index) => (pixel === pixels[index - 1] ? [] : [index % cellSize]));

        assert.deepEqual([...new Set(offsetsInCell)], [0]);
    });
}

test('a faint green reflection on the subject is not painted green', async () => {
    const muzzle = { input: await createPlainPng(24, 14, '#7E8068'), left: 88, top: 51 };
    const { getPixel } = await renderPixels({ imageBytes: await drawFace().composite([muzzle]).png().toBuffer() });

    const [red, green] = getPixel([0.5, 0.58]);

    assert.ok(red > green, `red is ${red} and green is ${green}`);
});

test('the cut-out keeps the subject and removes the background', async () => {
    assert.deepEqual(getAlphas(await renderPixels({ shouldCutOutSubject: true })), { cheek: 255, background: 0 });
});

test('the cut-out fails on an image without a subject', async () => {
    const outcome = await renderJob({ shouldCutOutSubject: true, imageBytes: await createPlainPng(64, 32) });

    assert.deepEqual(outcome, { error: 'subjectNotFound' });
});
