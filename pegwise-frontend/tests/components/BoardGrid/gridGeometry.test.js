import * as fc from 'fast-check';
import { createGridGeometry } from '../../../src/components/BoardGrid/gridGeometry.js';

const VIEWPORT = { width: 358, height: 410 };

function createColumnAxis(gridSize, isMirrored = false) {
    const layout = { widthCells: gridSize, heightCells: gridSize, boardW: 29, boardH: 29, isMirrored };
    return createGridGeometry(layout, VIEWPORT, 1).columnAxis;
}

test('a few boards fill the width of the viewport', () => {
    expect(createColumnAxis(41).contentSize).toBe(358);
});

test('a board one peg wide keeps a tile that can be tapped', () => {
    expect(createColumnAxis(30).getTileSize(1)).toBe(57);
});

test('mirroring puts the narrow tile first', () => {
    const { getTileSize } = createColumnAxis(41, true);

    expect([getTileSize(0), getTileSize(1)]).toEqual([108, 244]);
});

test('the rendered tiles cover the viewport at every scroll offset', () => {
    const property = fc.property(fc.boolean(), fc.nat(100), (isMirrored, scrollPercent) => {
        const axis = createColumnAxis(600, isMirrored);
        const offset = ((axis.contentSize - VIEWPORT.width) * scrollPercent) / 100;

        const indices = axis.getRenderedIndices(Math.round(offset / axis.stride));

        const lastIndex = indices.at(-1);
        expect(axis.getTileOffset(indices[0])).toBeLessThanOrEqual(offset);
        expect(axis.getTileOffset(lastIndex) + axis.getTileSize(lastIndex)).toBeGreaterThanOrEqual(
            offset + VIEWPORT.width,
        );
    });
    fc.assert(property, { seed: 1 });
});
