import { drawPattern } from '../../../src/rendering/drawPattern.js';
import { drawBeadPicture } from '../../../src/rendering/export/drawBeadPicture.js';
import { encodeDrawing } from '../../../src/rendering/export/encodeDrawing.js';
import { parsePatternRows } from '../../support/createTestProject.js';
import { decodePixels, renderPixels } from '../../support/skia.js';

test('copied sprites match the shader within rounding', async () => {
    const pattern = parsePatternRows(['11114', '11111', '111.3', '1.121']);
    const size = { width: 80, height: 64, backgroundColor: 'white' };
    const expectedPixels = renderPixels(size, (canvas) => drawPattern(canvas, pattern, { cellSize: 16 }));

    const { data } = decodePixels(
        await encodeDrawing(size, (canvas) => drawBeadPicture(canvas, pattern, { cellSize: 16 })),
    );

    const differences = Array.from(data, (value, byteIndex) => Math.abs(value - expectedPixels.data[byteIndex]));
    expect(Math.max(...differences)).toBeLessThanOrEqual(2);
});
