import * as fc from 'fast-check';
import sharp from 'sharp';
import { inspectImage } from '../../../src/core/image/inspectImage.js';

const FORMATS = ['png', 'jpeg', 'gif', 'webp', 'avif'];

async function encodeImage(format) {
    const pixels = Buffer.from(Array.from({ length: 40 * 30 * 3 }, (_, byteIndex) => (byteIndex * byteIndex) % 251));
    return new Uint8Array(
        await sharp(pixels, { raw: { width: 40, height: 30, channels: 3 } })
            .toFormat(format)
            .toBuffer(),
    );
}

function getErrorCode(bytes) {
    try {
        inspectImage(bytes);
        return null;
    } catch (error) {
        return error.code;
    }
}

test.each(FORMATS)('inspectImage reads the size and format of a %s file', async (format) => {
    expect(inspectImage(await encodeImage(format))).toMatchObject({ width: 40, height: 30, format });
});

test.each(FORMATS)('inspectImage reports a %s file without its last 20 bytes as truncated', async (format) => {
    expect(getErrorCode((await encodeImage(format)).slice(0, -20))).toBe('truncated');
});

test.each(['png', 'jpeg', 'webp'])('inspectImage rejects every prefix of a %s file', async (format) => {
    const bytes = await encodeImage(format);

    const errorCodes = new Set(Array.from(bytes, (_, byteCount) => getErrorCode(bytes.slice(0, byteCount))));

    expect(errorCodes).toEqual(new Set(['undecodable', 'truncated']));
});

test.each(FORMATS)('inspectImage throws nothing but an ImageError for a damaged %s file', async (format) => {
    const bytes = await encodeImage(format);

    fc.assert(
        fc.property(fc.nat(300), fc.nat(255), fc.nat(bytes.length), (byteIndex, value, byteCount) => {
            const damagedBytes = bytes.with(byteIndex, value).slice(0, byteCount);
            expect([null, 'undecodable', 'truncated', 'tooManyPixels']).toContain(getErrorCode(damagedBytes));
        }),
        { seed: 1, numRuns: 300 },
    );
});

test('inspectImage accepts a JPEG with a video after its end marker', async () => {
    expect(getErrorCode(Uint8Array.of(...(await encodeImage('jpeg')), 1, 0xd9, 2))).toBeNull();
});

test('inspectImage does not take the end marker of an EXIF thumbnail for the end of the image', async () => {
    const bytes = await encodeImage('jpeg');
    const thumbnailSegment = [0xff, 0xe1, 0, 6, 0xff, 0xda, 0xff, 0xd9];

    expect(getErrorCode(Uint8Array.of(0xff, 0xd8, ...thumbnailSegment, ...bytes.slice(2, -20)))).toBe('truncated');
});

test('inspectImage rejects text', () => {
    expect(getErrorCode(new TextEncoder().encode('<html>404 Not Found</html>'))).toBe('undecodable');
});

test.each([
    [10_000, null],
    [10_001, 'tooManyPixels'],
])('inspectImage gives a 25,000 x %i image the error %s', async (height, expectedCode) => {
    const bytes = await encodeImage('png');
    new DataView(bytes.buffer).setUint32(16, 25_000);
    new DataView(bytes.buffer).setUint32(20, height);

    expect(getErrorCode(bytes)).toBe(expectedCode);
});
