import { z } from 'zod';
import { assertValidImage } from '../conversion/assertValidInput.js';
import { createRangeSchema } from '../project/createRangeSchema.js';
import { GRID_SIZE_RANGE } from '../project/limits.js';
import { createScheduler } from '../scheduling/createScheduler.js';
import { clearEmptyCells } from './cells/clearEmptyCells.js';
import { clusterColors } from './cells/clusterColors.js';
import { correctLighting } from './cells/correctLighting.js';
import { estimateNoiseRadius } from './cells/estimateNoiseRadius.js';
import { findDoubtfulCells } from './cells/findDoubtfulCells.js';
import { sampleCellColors } from './cells/sampleCellColors.js';
import { selectSamplePoints } from './cells/selectSamplePoints.js';
import { createGridHomography } from './homography.js';
import { createBoundsTest, createColorSampler, createLumaSampler } from './pixelSamplers.js';
import { getQuadrilateralSize, isConvexQuadrilateral } from './quadrilateral.js';

const gridSchema = z.object({
    columnCount: createRangeSchema(GRID_SIZE_RANGE),
    rowCount: createRangeSchema(GRID_SIZE_RANGE),
    cornerPoints: z
        .array(z.object({ x: z.number(), y: z.number() }))
        .length(4, { abort: true })
        .refine(isConvexQuadrilateral, 'cornerPoints must form a convex quadrilateral in clockwise order'),
});

function createChartView(image, grid) {
    const homography = createGridHomography(grid);
    const { width, height } = getQuadrilateralSize(grid.cornerPoints);
    return {
        widthCells: grid.columnCount,
        heightCells: grid.rowCount,
        pitch: Math.min(width / grid.columnCount, height / grid.rowCount),
        isInsideImage: createBoundsTest(image, homography),
        sampleColor: createColorSampler(image, homography),
        sampleLuma: createLumaSampler(image, homography),
    };
}

/**
 * Reads the cells of `grid` in the chart's own colors, before any bead brand is chosen. Returns `{ widthCells,
 * heightCells, cells, chartColors, doubtfulCellIndices }`, where a cell value `n` means the 0xRRGGBB `chartColors[n - 1]`.
 */
export async function readChartColors(image, grid, { signal, onProgress } = {}) {
    assertValidImage(image);
    const view = createChartView(image, gridSchema.parse(grid));
    const scheduler = createScheduler({ signal, onProgress });

    const samplePoints = await selectSamplePoints(view, scheduler.createStage(0, 0.1));
    const rawSamples = await sampleCellColors(view, samplePoints, scheduler.createStage(0.1, 0.55));
    const samples = await correctLighting(view, rawSamples, scheduler.createStage(0.55, 0.6));
    const { beadGrid, ambiguousFlags } = await clearEmptyCells(view, samples, scheduler.createStage(0.6, 0.8));
    const noiseRadius = estimateNoiseRadius(beadGrid, samples);
    const clusters = await clusterColors(beadGrid, noiseRadius, scheduler.createStage(0.8, 0.95));
    const doubtfulCellIndices = await findDoubtfulCells(
        { beadGrid, spreads: samples.spreads, ambiguousFlags, noiseRadius, clusters },
        scheduler.createStage(0.95, 1),
    );
    const { widthCells, heightCells } = view;
    return { widthCells, heightCells, cells: clusters.cells, chartColors: clusters.chartColors, doubtfulCellIndices };
}
