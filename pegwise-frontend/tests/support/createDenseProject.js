import { getBrandColors } from '../../src/core/catalog/getBrandColors.js';
import { createTestProject } from './createTestProject.js';

/** Returns a square project with a bead in every cell and no two equal neighbors in a row: the largest chart of its size. */
export function createDenseProject({ size, colorCount = 3, brandId = 'mard', ...fields }) {
    const cells = new Uint16Array(size * size).map((_, cellIndex) => 1 + (cellIndex % colorCount));
    const palette = getBrandColors(brandId).slice(0, colorCount);
    return createTestProject({ widthCells: size, heightCells: size, cells, palette, brandId, ...fields });
}
