import { getLuma } from '../../color/packedRgb.js';
import { createRamp } from '../../math/createRamp.js';
import { computeLocalMeans } from '../filters/computeLocalMeans.js';

const CONTRAST_RADIUS = 2;
const CONTRAST_WEIGHT = 2;
const CENTER_WEIGHT = 3;
const getDetailLevel = createRamp(0, 20);
// Takes the distance from the center as a fraction of the grid.
const getCentrality = createRamp(0.55, 0.2);

/** Returns each cell's weight, from 1 up. Detailed and central cells weigh more, since the subject tends to be there. */
export async function computeSaliency(colorGrid, scheduler) {
    const { widthCells, heightCells, colors } = colorGrid;
    const meanLumas = await computeLocalMeans(colorGrid, getLuma, CONTRAST_RADIUS, scheduler.createStage(0, 0.6));
    const cellWeights = new Float32Array(colors.length);
    await scheduler.createStage(0.6, 1).runSteps(heightCells, (y) => {
        for (let x = 0; x < widthCells; x++) {
            const cellIndex = y * widthCells + x;
            const contrast = Math.abs(getLuma(colors[cellIndex]) - meanLumas[cellIndex]);
            const centerDistance = Math.hypot((x + 0.5) / widthCells - 0.5, (y + 0.5) / heightCells - 0.5);
            cellWeights[cellIndex] =
                (1 + CONTRAST_WEIGHT * getDetailLevel(contrast)) * (1 + CENTER_WEIGHT * getCentrality(centerDistance));
        }
    });
    return cellWeights;
}
