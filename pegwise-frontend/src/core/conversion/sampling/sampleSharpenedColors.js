import { packRgb, unpackRgb } from '../../color/packedRgb.js';
import { clampNumber } from '../../math/clampNumber.js';
import { createRamp } from '../../math/createRamp.js';
import { computeLocalMeans } from '../filters/computeLocalMeans.js';
import { enhanceEdges } from '../filters/enhanceEdges.js';
import { mapColorGrid } from './colorGrid.js';
import { findDarkFeatures } from './findDarkFeatures.js';
import { sampleAverageColors } from './sampleAverageColors.js';

const MAX_SAMPLES_PER_SIDE = 4;
// A grid this fine already shows an eye in several cells.
const MAX_DETAIL_GRID_SIZE = 400;

// Fur and foliage have dark features in most cells, so a feature counts by how far it exceeds those around it.
const TEXTURE_RADIUS = 4;
const TEXTURE_DISCOUNT = 0.8;
const getFeatureWeight = createRamp(12, 46);

function interpolateColor(fromColor, toColor, fraction) {
    const toChannels = unpackRgb(toColor);
    return packRgb(...unpackRgb(fromColor).map((channel, index) => channel + fraction * (toChannels[index] - channel)));
}

/**
 * Returns a color grid that preserves dark features smaller than a cell. An average would blend an eye or a mouth
 * into the skin around it, so the cell that holds the feature's darkest point takes that point's color instead.
 */
export async function sampleSharpenedColors(image, gridSize, scheduler) {
    const { widthCells, heightCells } = gridSize;
    const maxScale = Math.min(image.width / widthCells, MAX_DETAIL_GRID_SIZE / Math.max(widthCells, heightCells));
    const scale = clampNumber(Math.round(maxScale), 1, MAX_SAMPLES_PER_SIDE);

    const averageGrid = await sampleAverageColors(image, gridSize, scheduler.createStage(0, 0.35));
    const enhancedGrid = await enhanceEdges(averageGrid, scheduler.createStage(0.35, 0.5));
    if (scale === 1) {
        return enhancedGrid;
    }
    const detailSize = { widthCells: widthCells * scale, heightCells: heightCells * scale };
    const detailGrid = await sampleAverageColors(image, detailSize, scheduler.createStage(0.5, 0.8));
    const { featureGrid, depths } = await findDarkFeatures(detailGrid, scale, scheduler.createStage(0.8, 0.9));
    const getDepth = (_color, cellIndex) => depths[cellIndex];
    const meanDepths = await computeLocalMeans(featureGrid, getDepth, TEXTURE_RADIUS, scheduler.createStage(0.9, 0.95));

    function getCellColor(color, cellIndex) {
        const featureWeight = getFeatureWeight(depths[cellIndex] - TEXTURE_DISCOUNT * meanDepths[cellIndex]);
        return featureWeight === 0 ? color : interpolateColor(color, featureGrid.colors[cellIndex], featureWeight);
    }
    return mapColorGrid(enhancedGrid, getCellColor, scheduler.createStage(0.95, 1));
}
