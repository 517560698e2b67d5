import { measureImage, planImages } from '../../../../src/core/chartExport/png/planImages.js';
import { createDenseProject } from '../../../support/createDenseProject.js';

function measureFirstImage(fields, options) {
    return measureImage(
        planImages(createDenseProject(fields), { style: 'chart', isWholePattern: true, ...options }),
        0,
    );
}

test.each([
    ['chart', 100],
    ['chart', 200],
    ['beads', 600],
])('a %s image of %i cells a side stays within 32 megapixels', (style, size) => {
    const { width, height } = measureFirstImage({ size, colorCount: 291 }, { style });

    expect(width * height).toBeLessThanOrEqual(32_000_000);
});

test.each([
    { style: 'chart', size: 29, expectedPixels: 48 },
    { style: 'chart', size: 100, expectedPixels: 32 },
    { style: 'beads', size: 100, expectedPixels: 20 },
])('a $style image of $size cells a side has $expectedPixels pixels per cell', ({ style, size, expectedPixels }) => {
    expect(measureFirstImage({ size }, { style }).cellPixels).toBe(expectedPixels);
});

test('a whole chart with unreadable labels has no size', () => {
    expect(measureFirstImage({ size: 300 })).toBeNull();
});

test('the largest board of the largest pattern has readable labels', () => {
    const image = measureFirstImage(
        { size: 600, colorCount: 291, boardW: 100, boardH: 100 },
        { isWholePattern: false },
    );

    expect(image.cellPixels).toBe(22);
});

test('a pixel image has one pixel per cell', () => {
    expect(measureFirstImage({ size: 41 }, { style: 'pixels' })).toMatchObject({ width: 41, height: 41 });
});

test('360,000 boards share 256 images', () => {
    const project = createDenseProject({ size: 600, boardW: 1, boardH: 1 });

    expect(planImages(project, { style: 'chart', isWholePattern: false }).regions).toHaveLength(256);
});
