import { drawPattern } from '../../src/rendering/drawPattern.js';
import { drawPatternInSteps } from '../../src/rendering/drawPatternInSteps.js';
import { renderImageAsync } from '../../src/rendering/renderImage.js';
import { parsePatternRows } from '../support/createTestProject.js';
import { getMaxChannelDifference, renderPixels } from '../support/skia.js';

const ROWS = ['11114', '11111', '111.3', '1.121', '.....'];
const SIZE = { width: 80, height: 80 };

test.each([
    ['the beads view', { view: 'beads' }],
    ['the ironed view', { view: 'ironed' }],
    ['the flat view', { view: 'flat' }],
    ['marks', { view: 'chart', hasMarks: true }],
    ['a mirrored region', { isMirrored: true, region: { x: 1, y: 1, width: 5, height: 3 } }],
])('drawPatternInSteps draws %s as drawPattern does, within rounding', async (_, appearanceOptions) => {
    const pattern = { ...parsePatternRows(ROWS), progress: new Uint8Array(25).fill(1, 0, 2) };
    const options = { ...appearanceOptions, cellSize: 16 };
    const expectedPixels = renderPixels(SIZE, (canvas) => drawPattern(canvas, pattern, options));

    const image = await renderImageAsync(SIZE, (canvas) => drawPatternInSteps(canvas, pattern, options));

    const pixels = renderPixels(SIZE, (canvas) => canvas.drawImage(image, 0, 0));
    expect(getMaxChannelDifference(pixels, expectedPixels)).toBeLessThanOrEqual(2);
});
