import { generateProjectPattern } from './generateProjectPattern.js';

const MAX_SMALL_CELL_COUNT = 120 * 120;
const COARSE_GRID_SIZE = 87;

/** Returns whether a grid converts so slowly that it gets a coarse preview first. */
export function isLargeGrid({ widthCells, heightCells }) {
    return widthCells * heightCells > MAX_SMALL_CELL_COUNT;
}

/** Converts `image` as `generateProjectPattern` does, but reduces a large grid to a small one of the same shape. */
export function generateCoarsePattern(image, project, taskOptions) {
    const { widthCells, heightCells } = project;
    const scale = isLargeGrid(project) ? COARSE_GRID_SIZE / Math.max(widthCells, heightCells) : 1;
    const gridSize = { widthCells: Math.round(widthCells * scale), heightCells: Math.round(heightCells * scale) };
    return generateProjectPattern(image, { ...project, ...gridSize }, taskOptions);
}
