import * as fc from 'fast-check';
import { dragCropRect, findCropHandle, fitCropRect } from '../../../src/core/image/cropRect.js';

const IMAGE_SIZE = { width: 400, height: 200 };
const FREE = { imageSize: IMAGE_SIZE, aspectRatio: null };
const SQUARE = { imageSize: IMAGE_SIZE, aspectRatio: 1 };
const WHOLE_IMAGE = { x: 0, y: 0, width: 1, height: 1 };
const CENTER_SQUARE = { x: 0.25, y: 0, width: 0.5, height: 1 };

test('fitCropRect centers the largest crop of the ratio', () => {
    expect(fitCropRect(WHOLE_IMAGE, 1, IMAGE_SIZE)).toEqual(CENTER_SQUARE);
});

test('fitCropRect keeps a close crop on its subject', () => {
    const closeCrop = { x: 0.5, y: 0.25, width: 0.25, height: 0.25 };

    expect(fitCropRect(closeCrop, 1, IMAGE_SIZE)).toEqual({ x: 0.5625, y: 0.25, width: 0.125, height: 0.25 });
});

test.each([
    ['a corner', { x: 90, y: -10 }, { x: -1, y: -1 }],
    ['an edge', { x: 305, y: 100 }, { x: 1, y: 0 }],
    ['the middle', { x: 200, y: 100 }, { x: 0, y: 0 }],
    ['the outside', { x: 20, y: 100 }, null],
])('findCropHandle recognizes %s', (_, point, expectedHandle) => {
    expect(findCropHandle(CENTER_SQUARE, point, FREE)).toEqual(expectedHandle);
});

test('findCropHandle moves a crop of fixed ratio by its edge', () => {
    expect(findCropHandle(CENTER_SQUARE, { x: 300, y: 100 }, SQUARE)).toEqual({ x: 0, y: 0 });
});

test('dragCropRect keeps the opposite corner in place', () => {
    expect(dragCropRect(WHOLE_IMAGE, { x: -1, y: -1 }, { x: 100, y: 100 }, FREE)).toEqual({
        x: 0.25,
        y: 0.5,
        width: 0.75,
        height: 0.5,
    });
});

test('dragCropRect stops a moved crop at the edge of the image', () => {
    expect(dragCropRect(CENTER_SQUARE, { x: 0, y: 0 }, { x: 999, y: 999 }, FREE)).toEqual({ ...CENTER_SQUARE, x: 0.5 });
});

test('dragCropRect stops a corner before it crosses the opposite one', () => {
    expect(dragCropRect(WHOLE_IMAGE, { x: 1, y: 1 }, { x: -999, y: -999 }, FREE)).toEqual({
        x: 0,
        y: 0,
        width: 0.08,
        height: 0.16,
    });
});

describe('after any sequence of drags', () => {
    const createPointArbitrary = (max) =>
        fc.record({ x: fc.integer({ min: -max, max }), y: fc.integer({ min: -max, max }) });
    const dragsArbitrary = fc.array(
        fc.record({ handle: createPointArbitrary(1), translation: createPointArbitrary(500) }),
    );

    function applyDrags(drags, aspectRatio) {
        return drags.reduce(
            (cropRect, { handle, translation }) =>
                dragCropRect(cropRect, handle, translation, { imageSize: IMAGE_SIZE, aspectRatio }),
            fitCropRect(WHOLE_IMAGE, 4 / 3, IMAGE_SIZE),
        );
    }

    test('every value of the crop is a fraction that the project schema accepts', () => {
        fc.assert(
            fc.property(dragsArbitrary, fc.constantFrom(null, 4 / 3), (drags, aspectRatio) => {
                expect(
                    Object.values(applyDrags(drags, aspectRatio)).filter((value) => !(value >= 0 && value <= 1)),
                ).toEqual([]);
            }),
            { seed: 1, numRuns: 1000 },
        );
    });

    test('a fixed ratio is kept', () => {
        fc.assert(
            fc.property(dragsArbitrary, (drags) => {
                const { width, height } = applyDrags(drags, 4 / 3);
                expect((width * 400) / (height * 200)).toBeCloseTo(4 / 3);
            }),
            { seed: 1 },
        );
    });
});
