import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { openPreview } from './openPreview.js';

const RED = [220, 60, 40];
const WHITE = [255, 255, 255];
const MAX_CHANNEL_ERROR = 4;

function createSolidImage(width, height, [red, green, blue]) {
    return sharp({ create: { width, height, channels: 3, background: { r: red, g: green, b: blue } } });
}

function assertColorNear(actualColor, expectedColor) {
    const isNear = expectedColor.every((value, index) => Math.abs(actualColor[index] - value) <= MAX_CHANNEL_ERROR);
    assert.ok(isNear, `expected a color near ${expectedColor}, received ${actualColor}`);
}

/** Imports `bytes`, and returns the stored file and its RGBA pixels at 2 px. */
async function importImage(page, bytes) {
    const { storedBytes, data } = await page.evaluate(async (inputBytes) => {
        const { fileStore, imageDecoder } = globalThis.preview.services;
        const inputUri = `${fileStore.cacheDirectoryUri}${crypto.randomUUID()}`;
        fileStore.writeBytes(inputUri, inputBytes);
        const { uri } = await imageDecoder.importImage(inputUri);
        return {
            storedBytes: await fileStore.readBytes(uri),
            ...(await imageDecoder.decodeImage(uri, { maxDimension: 2 })),
        };
    }, new Uint8Array(bytes));
    return { storedBytes, getPixel: (pixelIndex) => [...data.subarray(pixelIndex * 4, pixelIndex * 4 + 4)] };
}

test('image input', async (testContext) => {
    const { page } = await openPreview(testContext);

    await testContext.test(
        'each EXIF orientation moves the stored top left corner to its upright position',
        async () => {
            const cornerImage = createSolidImage(32, 32, RED).extend({ right: 32, bottom: 32, background: 'white' });
            const redPixelIndices = [];
            for (let orientation = 1; orientation <= 8; orientation++) {
                const { getPixel } = await importImage(
                    page,
                    await cornerImage.withMetadata({ orientation }).jpeg().toBuffer(),
                );
                redPixelIndices.push([0, 1, 2, 3].find((pixelIndex) => getPixel(pixelIndex)[1] < 128));
            }

            assert.deepEqual(redPixelIndices, [0, 1, 3, 2, 0, 1, 3, 2]);
        },
    );

    await testContext.test('the stored photo has no EXIF data', async () => {
        const photoBytes = await createSolidImage(1200, 900, RED)
            .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
            .jpeg()
            .toBuffer();

        const { storedBytes } = await importImage(page, photoBytes);

        assert.equal((await sharp(storedBytes).metadata()).exif, undefined);
    });

    await testContext.test('a photo over 4,096 px is stored reduced', async () => {
        const { storedBytes } = await importImage(page, await createSolidImage(6000, 60, RED).jpeg().toBuffer());

        assert.equal((await sharp(storedBytes).metadata()).width, 3000);
    });

    await testContext.test('transparent black pixels do not darken their neighbors', async () => {
        const image = createSolidImage(16, 64, WHITE).ensureAlpha().extend({ right: 48, background: '#00000000' });

        const { getPixel } = await importImage(page, await image.png().toBuffer());

        assertColorNear(getPixel(0), [...WHITE, 128]);
    });

    await testContext.test('a Display P3 image is imported in sRGB', async () => {
        const displayP3Bytes = await createSolidImage(64, 64, RED).withIccProfile('p3').png().toBuffer();

        assertColorNear((await importImage(page, displayP3Bytes)).getPixel(0), RED);
    });
});
