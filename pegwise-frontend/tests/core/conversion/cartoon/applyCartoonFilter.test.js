import { applyCartoonFilter } from '../../../../src/core/conversion/cartoon/applyCartoonFilter.js';

const FACE_SIZE = 64;
const SKY = [90, 150, 220, 255];
const FUR = [225, 170, 110, 255];
const EYE = [35, 25, 20, 255];
const TRANSPARENT = [0, 0, 0, 0];
const EYE_POSITION = [26, 28];

/** Returns a round face with one small eye and a noisy texture, drawn `scale` times as large as `FACE_SIZE`. */
function drawFace({ scale = 1, background = SKY } = {}) {
    const size = FACE_SIZE * scale;
    const data = new Uint8Array(size * size * 4);
    for (let pixelIndex = 0; pixelIndex < size * size; pixelIndex++) {
        const [x, y] = [pixelIndex % size, pixelIndex / size].map((position) => Math.floor(position / scale));
        const faceColor = Math.hypot(x - EYE_POSITION[0], y - EYE_POSITION[1]) < 2 ? EYE : FUR;
        const [red, green, blue, alpha] = Math.hypot(x - 32, y - 32) < 20 ? faceColor : background;
        const noise = (x * 7 + y * 13) % 11;
        data.set([red + noise, green + noise, blue + noise, alpha], pixelIndex * 4);
    }
    return { width: size, height: size, data };
}

const getRed = ({ width, data }, [x, y]) => data[(y * width + x) * 4];
const getAlphas = ({ data }) => data.filter((_, byteIndex) => byteIndex % 4 === 3).join();

function getMeanDifference(imageA, imageB) {
    return (
        imageA.data.reduce((sum, value, index) => sum + Math.abs(value - imageB.data[index]), 0) / imageA.data.length
    );
}

/** Returns the center pixel of each square of 3 × 3. */
function sampleEveryThirdPixel({ width, data }) {
    const isCenter = (pixelIndex) => pixelIndex % 3 === 1 && Math.floor(pixelIndex / width) % 3 === 1;
    return { data: data.filter((_, byteIndex) => isCenter(Math.floor(byteIndex / 4))) };
}

test('strength 0 returns the original', async () => {
    const image = drawFace();

    expect(await applyCartoonFilter(image, { strength: 0 })).toBe(image);
});

test('the lowest strength stays close to the original', async () => {
    const cartoon = await applyCartoonFilter(drawFace(), { strength: 0.05 });

    expect(getMeanDifference(cartoon, drawFace())).toBeLessThan(2);
});

test('flattens texture', async () => {
    const cartoon = await applyCartoonFilter(drawFace(), { strength: 1 });

    const cheekReds = Array.from({ length: 12 }, (_, offset) => getRed(cartoon, [26 + offset, 40]));
    expect(Math.max(...cheekReds) - Math.min(...cheekReds)).toBeLessThanOrEqual(1);
});

test('keeps a small eye dark at full strength', async () => {
    const cartoon = await applyCartoonFilter(drawFace(), { strength: 1 });

    expect(getRed(cartoon, EYE_POSITION)).toBeLessThan(40);
});

test('outlines a subject on a lighter background', async () => {
    const cartoon = await applyCartoonFilter(drawFace({ background: [240, 240, 240, 255] }), { strength: 1 });

    expect(getRed(cartoon, [13, 32])).toBeLessThan(100);
});

test('keeps the alpha channel', async () => {
    const image = drawFace({ background: TRANSPARENT });

    expect(getAlphas(await applyCartoonFilter(image, { strength: 1 }))).toBe(getAlphas(image));
});

test('the result at full size looks like the preview', async () => {
    const options = { strength: 0.6, analysisImage: drawFace() };
    const preview = await applyCartoonFilter(drawFace(), options);

    const result = await applyCartoonFilter(drawFace({ scale: 3 }), options);

    expect(getMeanDifference(sampleEveryThirdPixel(result), preview)).toBeLessThan(0.5);
});

test('accepts one transparent pixel', async () => {
    const image = { width: 1, height: 1, data: Uint8Array.from(TRANSPARENT) };

    expect(await applyCartoonFilter(image, { strength: 1 })).toEqual(image);
});

test('rejects a strength above 1', async () => {
    await expect(applyCartoonFilter(drawFace(), { strength: 60 })).rejects.toThrow(
        'strength must be from 0 to 1, received 60',
    );
});
