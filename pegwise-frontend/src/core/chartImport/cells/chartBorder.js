import { listIndices } from '../statistics.js';

const SAMPLES_PER_SIDE = 25;

// Near the corner of a cell, a point misses both the grid lines and a ruler's number.
const PAGE_SAMPLE_OFFSET = 0.2;

/** Returns a sample of the cells `{ x, y }` that lie `distance` cells outside the outermost cells of the grid. */
function listBorderCells({ widthCells, heightCells }, distance) {
    const columns = listIndices(0, widthCells, SAMPLES_PER_SIDE);
    const rows = listIndices(0, heightCells, SAMPLES_PER_SIDE);
    return [
        ...[-distance, heightCells - 1 + distance].flatMap((y) => columns.map((x) => ({ x, y }))),
        ...[-distance, widthCells - 1 + distance].flatMap((x) => rows.map((y) => ({ x, y }))),
    ];
}

/** Returns the indices of a sample of the outermost cells. */
export function listBorderIndices(view) {
    return listBorderCells(view, 0).map(({ x, y }) => y * view.widthCells + x);
}

/** Returns colors from `distance` cells outside the grid. There are none when the grid fills the image. */
export function samplePageColors(view, distance = 1) {
    return listBorderCells(view, distance)
        .map(({ x, y }) => ({ x: x + PAGE_SAMPLE_OFFSET, y: y + PAGE_SAMPLE_OFFSET }))
        .filter(({ x, y }) => view.isInsideImage(x, y))
        .map(({ x, y }) => view.sampleColor(x, y));
}
