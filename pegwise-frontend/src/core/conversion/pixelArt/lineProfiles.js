import { getRgbDistance, NO_COLOR } from '../sampling/colorGrid.js';

// Both profiles sum squares over the rows of a color grid, so that edges outweigh JPEG noise.

// Over fewer pixels than this fraction of a line, the curvature of a large block is smaller than a rounding error.
const CURVATURE_OFFSET_FRACTION = 1 / 300;

/** Returns the color change at each boundary between two pixels. An RGB distance counts up to `maxDistance`. */
export async function computeEdgeProfile({ widthCells, heightCells, colors }, { maxDistance }, scheduler) {
    const profile = new Float64Array(widthCells + 1);
    await scheduler.runSteps(heightCells, (y) => {
        const rowOffset = y * widthCells;
        for (let x = 1; x < widthCells; x++) {
            const distance = getRgbDistance(colors[rowOffset + x], colors[rowOffset + x - 1]);
            profile[x] += distance < maxDistance ? distance * distance : maxDistance * maxDistance;
        }
    });
    return profile;
}

/** Returns the curvature of the green channel at each pixel. Interpolation bends it most at the center of a block. */
export async function computeCurvatureProfile({ widthCells, heightCells, colors }, scheduler) {
    const profile = new Float64Array(widthCells);
    const offset = Math.ceil(CURVATURE_OFFSET_FRACTION * widthCells);
    await scheduler.runSteps(heightCells, (y) => {
        const rowOffset = y * widthCells;
        for (let x = offset; x < widthCells - offset; x++) {
            const previousColor = colors[rowOffset + x - offset];
            const color = colors[rowOffset + x];
            const nextColor = colors[rowOffset + x + offset];
            if (previousColor !== NO_COLOR && color !== NO_COLOR && nextColor !== NO_COLOR) {
                const curvature = ((previousColor & 0xff00) - 2 * (color & 0xff00) + (nextColor & 0xff00)) >> 8;
                profile[x] += curvature * curvature;
            }
        }
    });
    return profile;
}
