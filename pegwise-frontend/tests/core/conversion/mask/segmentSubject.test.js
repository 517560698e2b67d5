import { segmentSubject } from '../../../../src/core/conversion/mask/segmentSubject.js';

const SIZE = 200;
const WHITE = [255, 255, 255, 255];
const BLACK = [20, 20, 20, 255];
const RED = [220, 40, 30, 255];
const BLUE = [30, 70, 200, 255];
const TRANSPARENT = [0, 0, 0, 0];

/** Returns an image from `getColor(x, y)`, whose coordinates are fractions of the size. */
function drawImage(getColor, width = SIZE, height = SIZE) {
    const data = new Uint8Array(width * height * 4);
    for (let index = 0; index < width * height; index++) {
        data.set(getColor(((index % width) + 0.5) / width, (Math.floor(index / width) + 0.5) / height), index * 4);
    }
    return { width, height, data };
}

const getRadius = (x, y) => Math.hypot(x - 0.5, y - 0.5);
const isKept = ({ width, height, data }, x, y) => data[Math.floor(y * height) * width + Math.floor(x * width)] === 255;
const getKeptFraction = ({ data }) => data.filter(Boolean).length / data.length;
const createTap = (mode, x, y) => ({ mode, radius: 0.025, points: [{ x, y }] });

const discImage = drawImage((x, y) => {
    const isRed = getRadius(x, y) < 0.3 || Math.hypot(x - 0.12, y - 0.15) < 0.04;
    return isRed ? RED : [230 - 70 * y, 230 - 60 * y, 240 - 40 * x, 255];
});
const ringImage = drawImage((x, y) => (Math.abs(getRadius(x, y) - 0.3) < 0.02 ? BLACK : WHITE));
const twoColorImage = drawImage((x, y) => {
    const subjectColor = x < 0.5 ? RED : BLUE;
    return getRadius(x, y) < 0.35 ? subjectColor : WHITE;
});

describe('without strokes', () => {
    test('finds a subject on a gradient', async () => {
        expect(getKeptFraction(await segmentSubject(discImage))).toBeCloseTo(0.283, 2);
    });

    test('removes a small component that is detached from the subject', async () => {
        expect(isKept(await segmentSubject(discImage), 0.12, 0.15)).toBe(false);
    });

    test('keeps white inside an outline on a white background', async () => {
        expect(getKeptFraction(await segmentSubject(ringImage))).toBeCloseTo(0.322, 2);
    });

    test('keeps white inside an outline that has a gap', async () => {
        const isGap = (x, y) => y > 0.5 && Math.abs(x - 0.5) < 0.015;
        const image = drawImage((x, y) => (Math.abs(getRadius(x, y) - 0.3) < 0.02 && !isGap(x, y) ? BLACK : WHITE));

        expect(getKeptFraction(await segmentSubject(image))).toBeCloseTo(0.322, 2);
    });

    test('keeps white inside an outline that the image border cuts open', async () => {
        const image = drawImage((x, y) => (Math.abs(getRadius(x, y - 0.3) - 0.4) < 0.01 ? BLACK : WHITE));

        expect(isKept(await segmentSubject(image), 0.5, 0.9)).toBe(true);
    });

    test('removes the background between two wide parts that touch the top', async () => {
        const image = drawImage((x, y) => (Math.abs(getRadius(x, y + 0.3) - 0.3) < 0.1 ? RED : WHITE));

        expect(isKept(await segmentSubject(image), 0.5, 0.1)).toBe(false);
    });

    test.each([
        ['removes a large hole that shows a colored background', 0.2, BLUE, false],
        ['keeps a small detail in the color of the background', 0.04, BLUE, true],
        ['keeps a large white area on a colored background', 0.2, WHITE, true],
    ])('%s', async (_, centerRadius, centerColor, isCenterKept) => {
        const image = drawImage((x, y) => {
            const subjectColor = getRadius(x, y) < centerRadius ? centerColor : RED;
            return getRadius(x, y) < 0.35 ? subjectColor : BLUE;
        });

        expect(isKept(await segmentSubject(image), 0.5, 0.5)).toBe(isCenterKept);
    });

    test('keeps a subject that touches the top and the bottom', async () => {
        const image = drawImage((x) => (Math.abs(x - 0.5) < 0.2 ? BLACK : WHITE));

        expect(getKeptFraction(await segmentSubject(image))).toBeCloseTo(0.4, 2);
    });

    test('keeps the opaque pixels of a cutout, also in a corner', async () => {
        const image = drawImage((x, y) => (x < 0.4 && y < 0.5 ? WHITE : TRANSPARENT));

        expect(getKeptFraction(await segmentSubject(image))).toBeCloseTo(0.2, 2);
    });

    test.each([
        [1, 1],
        [1000, 1],
        [1, 1000],
    ])('keeps all of a uniform image of %i × %i pixels', async (width, height) => {
        expect(getKeptFraction(await segmentSubject(drawImage(() => RED, width, height)))).toBe(1);
    });
});

describe('with strokes', () => {
    test('a Remove tap spreads to the edges of the tapped part', async () => {
        const mask = await segmentSubject(twoColorImage, { maskStrokes: [createTap('remove', 0.68, 0.5)] });

        expect([isKept(mask, 0.47, 0.25), isKept(mask, 0.53, 0.25)]).toEqual([true, false]);
    });

    test('a Remove tap opens an enclosed area', async () => {
        const mask = await segmentSubject(ringImage, { maskStrokes: [createTap('remove', 0.5, 0.5)] });

        expect([isKept(mask, 0.5, 0.2), isKept(mask, 0.5, 0.25)]).toEqual([true, false]);
    });

    test('a Keep tap keeps a small detached part', async () => {
        const mask = await segmentSubject(discImage, { maskStrokes: [createTap('keep', 0.12, 0.15)] });

        expect(isKept(mask, 0.12, 0.183)).toBe(true);
    });

    test('removing the only subject does not bring the background back', async () => {
        expect(
            getKeptFraction(await segmentSubject(discImage, { maskStrokes: [createTap('remove', 0.5, 0.5)] })),
        ).toBeLessThan(0.01);
    });

    test('a later stroke overrides an earlier one', async () => {
        const maskStrokes = [createTap('remove', 0.68, 0.5), createTap('keep', 0.68, 0.5)];

        expect(getKeptFraction(await segmentSubject(twoColorImage, { maskStrokes }))).toBeCloseTo(0.385, 2);
    });
});

test('the mask does not depend on earlier calls', async () => {
    const maskStrokes = [createTap('keep', 0.1, 0.8)];
    await segmentSubject(discImage, { maskStrokes: [createTap('remove', 0.5, 0.5)] });

    const cachedMask = await segmentSubject(discImage, { maskStrokes });
    const uncachedMask = await segmentSubject({ ...discImage }, { maskStrokes });

    expect(Buffer.compare(cachedMask.data, uncachedMask.data)).toBe(0);
});

test('an abort during the work rejects with an AbortError', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(segmentSubject({ ...discImage }, options)).rejects.toMatchObject({ name: 'AbortError' });
});
