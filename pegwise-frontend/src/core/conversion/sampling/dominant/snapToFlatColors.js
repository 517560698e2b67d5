import { getRgbDistance, mapColorGrid } from '../colorGrid.js';
import { findFlatColors } from './findFlatColors.js';
import { getYuvDistance } from './getYuvDistance.js';

// Colors that are equal under the bin mask share one search.
const DEFAULT_BIN_MASK = 0xf8f8f8;

function findNearestColor(color, flatColors, getDistance) {
    let nearestColor = color;
    let minDistance = Infinity;
    for (let index = 0; index < flatColors.length; index++) {
        const distance = getDistance(color, flatColors[index]);
        if (distance < minDistance) {
            minDistance = distance;
            nearestColor = flatColors[index];
        }
    }
    return nearestColor;
}

/** Returns the grid with each color replaced by the nearest of those that `findFlatColors` finds with `options`. */
export async function snapToFlatColors(colorGrid, options, scheduler) {
    const flatColors = await findFlatColors(colorGrid, options, scheduler.createStage(0, 0.5));
    const getDistance = options.noiseModel ? getYuvDistance : getRgbDistance;
    const binMask = options.noiseModel?.binMask ?? DEFAULT_BIN_MASK;
    const flatColorSet = new Set(flatColors);
    const nearestColors = new Map();
    function getFlatColor(color) {
        if (flatColorSet.has(color)) {
            return color;
        }
        const bin = color & binMask;
        if (!nearestColors.has(bin)) {
            nearestColors.set(bin, findNearestColor(color, flatColors, getDistance));
        }
        return nearestColors.get(bin);
    }
    return mapColorGrid(colorGrid, getFlatColor, scheduler.createStage(0.5, 1));
}
