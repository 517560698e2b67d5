import sharp from 'sharp';
import { decodePixels, encodePixels } from '../../src/device/pixelCodec.js';
import { createTestImage } from '../support/testImages.js';

test('decodePixels returns unpremultiplied colors', async () => {
    const image = createTestImage({ width: 1, height: 1, getPixel: () => [255, 0, 255, 128] });

    expect([...(await decodePixels(encodePixels(image))).data]).toEqual([255, 0, 255, 128]);
});

test('decodePixels keeps every row of an image that is larger than one shader tile', async () => {
    const size = 2100;
    const data = new Uint8Array(size * size * 4);
    const rowAlphas = Array.from({ length: size }, (_, y) => (y % 2) * 255);
    rowAlphas.forEach((alpha, y) => data.fill(alpha, y * size * 4, (y + 1) * size * 4));

    const decodedImage = await decodePixels(encodePixels({ width: size, height: size, data }));

    expect(rowAlphas.map((_, y) => decodedImage.data[y * size * 4 + 3])).toEqual(rowAlphas);
});

test('decodePixels converts Display P3 to sRGB', async () => {
    const image = sharp({ create: { width: 1, height: 1, channels: 3, background: 'rgb(220, 59, 40)' } });
    const bytes = new Uint8Array(await image.withIccProfile('p3').png().toBuffer());

    expect([...(await decodePixels(bytes)).data]).toEqual([220, 59, 40, 255]);
});

test('decodePixels yields to the event loop while it converts a large image', async () => {
    const size = 2100;
    const bytes = encodePixels({ width: size, height: size, data: new Uint8Array(size * size * 4) });
    const handleTimeout = jest.fn();
    setTimeout(handleTimeout, 0);

    await decodePixels(bytes);

    expect(handleTimeout).toHaveBeenCalled();
});
