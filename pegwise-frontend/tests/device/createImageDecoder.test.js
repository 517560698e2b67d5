import sharp from 'sharp';
import {
    DEFAULT_ADJUSTMENTS,
    flipHorizontally,
    flipVertically,
    rotateClockwise,
} from '../../src/core/image/imageAdjustments.js';
import { createTestServices } from '../support/createTestServices.js';
import { createTestImage, encodeTestImage } from '../support/testImages.js';

const INPUT_URI = 'file:///input';

function createDecoderWithInput(bytes) {
    const { fileStore, imageDecoder } = createTestServices();
    fileStore.writeBytes(INPUT_URI, bytes);
    return { fileStore, ...imageDecoder };
}

function getRedRows({ width, height, data }) {
    return Array.from({ length: height }, (_, y) =>
        Array.from({ length: width }, (_, x) => data[(y * width + x) * 4]).join(''),
    );
}

describe('importImage', () => {
    async function encodeSidewaysPhoto() {
        const photo = sharp(Buffer.from(encodeTestImage({ width: 1200, height: 30 })));
        return photo
            .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
            .withMetadata({ orientation: 6 })
            .jpeg()
            .toBuffer();
    }

    test('applies the EXIF orientation', async () => {
        const { importImage } = createDecoderWithInput(await encodeSidewaysPhoto());

        expect(await importImage(INPUT_URI)).toMatchObject({ width: 30, height: 1200 });
    });

    test.each([
        ['a large photo', 'jpg', { width: 1200, format: 'jpeg' }],
        ['a small JPEG', 'png', { width: 100, format: 'jpeg' }],
        ['a large WebP', 'png', { width: 1200, format: 'webp' }],
    ])('stores %s as .%s', async (_, expectedExtension, imageOptions) => {
        const { importImage } = createDecoderWithInput(encodeTestImage(imageOptions));

        expect((await importImage(INPUT_URI)).uri.split('.').at(-1)).toBe(expectedExtension);
    });

    test('reduces an image over 4,096 px', async () => {
        const { importImage } = createDecoderWithInput(encodeTestImage({ width: 5000, height: 20 }));

        expect(await importImage(INPUT_URI)).toMatchObject({ width: 2500, height: 10 });
    });

    test('refuses a file over 100 MB without reading it', async () => {
        const { fileStore, importImage } = createDecoderWithInput(encodeTestImage());
        jest.spyOn(fileStore, 'getFileSize').mockReturnValue(100_000_001);
        const readSpy = jest.spyOn(fileStore, 'readBytes');

        await expect(importImage(INPUT_URI)).rejects.toMatchObject({ code: 'fileTooLarge' });
        expect(readSpy).not.toHaveBeenCalled();
    });

    test('reports a format that the platform cannot decode', async () => {
        const { importImage } = createDecoderWithInput(await sharp(Buffer.from(encodeTestImage())).avif().toBuffer());

        await expect(importImage(INPUT_URI)).rejects.toMatchObject({ code: 'undecodable' });
    });
});

describe('transformImage', () => {
    const cropRightColumns = (adjustments) => ({
        ...adjustments,
        cropRect: { x: 1 / 3, y: 0, width: 2 / 3, height: 1 },
    });

    test.each([
        ['a rotation', [rotateClockwise], ['41', '52', '63']],
        ['a horizontal flip', [flipHorizontally], ['321', '654']],
        ['a vertical flip', [flipVertically], ['456', '123']],
        ['a flip, then a rotation', [flipHorizontally, rotateClockwise], ['63', '52', '41']],
        ['a rotation, then a flip', [rotateClockwise, flipHorizontally], ['14', '25', '36']],
        ['a crop, then a rotation', [cropRightColumns, rotateClockwise], ['52', '63']],
        ['a crop, then a flip', [cropRightColumns, flipHorizontally], ['32', '65']],
    ])('applies %s to the rows 123 and 456', async (_, steps, expectedRows) => {
        const getPixel = (x, y) => [y * 3 + x + 1, 0, 0, 255];
        const { transformImage, decodeImage } = createDecoderWithInput(
            encodeTestImage({ width: 3, height: 2, getPixel }),
        );
        const adjustments = steps.reduce((current, applyStep) => applyStep(current), DEFAULT_ADJUSTMENTS);

        const { uri } = await transformImage(INPUT_URI, { adjustments });

        expect(getRedRows(await decodeImage(uri, { maxDimension: 10 }))).toEqual(expectedRows);
    });

    describe('with a result over maxByteCount', () => {
        const limits = { maxDimension: 64, maxByteCount: 1500 };
        const getPixel = (x, y) => [(x * x * y) % 251, (x * y * y) % 241, (x * x + y * y * y) % 239, 255];

        test('halves the image until it fits', async () => {
            const { transformImage } = createDecoderWithInput(encodeTestImage({ width: 64, height: 64, getPixel }));

            expect(await transformImage(INPUT_URI, { limits })).toMatchObject({ width: 16, height: 16 });
        });

        test('deletes the intermediate files', async () => {
            const { fileStore, transformImage } = createDecoderWithInput(
                encodeTestImage({ width: 64, height: 64, getPixel }),
            );

            const { uri } = await transformImage(INPUT_URI, { limits });

            expect([...fileStore.files.keys()]).toEqual([INPUT_URI, uri]);
        });
    });
});

describe('decodeImage', () => {
    test.each([1010, 1300, 1990])('reduces %i one-pixel stripes to an even gray', async (width) => {
        const getPixel = (x) => [(x % 2) * 255, 0, 0, 255];
        const { decodeImage } = createDecoderWithInput(encodeTestImage({ width, height: 8, getPixel }));

        const { data } = await decodeImage(INPUT_URI, { maxDimension: 250 });

        const deviations = Array.from({ length: 250 }, (_, x) => Math.abs(data[x * 4] - 128));
        expect(Math.max(...deviations)).toBeLessThan(32);
    });

    test('leaves no dark fringe beside transparent black pixels', async () => {
        const getPixel = (x) => (x === 0 ? [255, 255, 0, 255] : [0, 0, 0, 0]);
        const { decodeImage } = createDecoderWithInput(encodeTestImage({ width: 2, height: 2, getPixel }));

        const { data } = await decodeImage(INPUT_URI, { maxDimension: 1 });

        expect([...data.subarray(0, 3)]).toEqual([255, 255, 0]);
    });

    test('deletes its reduced copy', async () => {
        const { fileStore, decodeImage } = createDecoderWithInput(encodeTestImage());

        await decodeImage(INPUT_URI, { maxDimension: 10 });

        expect([...fileStore.files.keys()]).toEqual([INPUT_URI]);
    });

    test('rejects a truncated file', async () => {
        const { decodeImage } = createDecoderWithInput(encodeTestImage().slice(0, -20));

        await expect(decodeImage(INPUT_URI, { maxDimension: 100 })).rejects.toMatchObject({ code: 'truncated' });
    });
});

test('encodeImage is lossless', async () => {
    const { imageDecoder } = createTestServices();
    const image = createTestImage({ width: 2, height: 1 });

    const { uri } = await imageDecoder.encodeImage(image);

    expect([...(await imageDecoder.decodeImage(uri, { maxDimension: 2 })).data]).toEqual([
        247, 124, 49, 255, 15, 84, 192, 255,
    ]);
});
