import { getLuma, unpackRgb } from '../../color/packedRgb.js';
import { createRamp } from '../../math/createRamp.js';
import { NO_COLOR } from '../sampling/colorGrid.js';

const CONTRAST_RADIUS = 2;
const CONTRAST_WEIGHT = 2;
const CENTER_WEIGHT = 3;
const VIVID_WEIGHT = 1.5;
// Takes the difference between the highest and the lowest channel.
const getVividness = createRamp(90, 150);
const getDetailLevel = createRamp(0, 20);
// Takes the distance from the center as a fraction of the grid.
const getCentrality = createRamp(0.55, 0.2);

/** Returns how far the luma of a cell is from the mean of nine cells around it, itself included. */
function getLocalContrast({ widthCells, heightCells, colors }, x, y) {
    let lumaSum = 0;
    let colorCount = 0;
    for (let row = y - CONTRAST_RADIUS; row <= y + CONTRAST_RADIUS; row += CONTRAST_RADIUS) {
        for (let column = x - CONTRAST_RADIUS; column <= x + CONTRAST_RADIUS; column += CONTRAST_RADIUS) {
            const isInside = row >= 0 && row < heightCells && column >= 0 && column < widthCells;
            const color = isInside ? colors[row * widthCells + column] : NO_COLOR;
            if (color !== NO_COLOR) {
                lumaSum += getLuma(color);
                colorCount++;
            }
        }
    }
    return Math.abs(getLuma(colors[y * widthCells + x]) - lumaSum / colorCount);
}

/** Returns the weight of a colored cell, from 1 up. The subject tends to be where cells are detailed, central and vivid. */
export function getSaliency(colorGrid, x, y) {
    const detailLevel = getDetailLevel(getLocalContrast(colorGrid, x, y));
    const centerDistance = Math.hypot((x + 0.5) / colorGrid.widthCells - 0.5, (y + 0.5) / colorGrid.heightCells - 0.5);
    const channels = unpackRgb(colorGrid.colors[y * colorGrid.widthCells + x]);
    const vividness = getVividness(Math.max(...channels) - Math.min(...channels));
    return (
        (1 + CONTRAST_WEIGHT * detailLevel + VIVID_WEIGHT * vividness) *
        (1 + CENTER_WEIGHT * getCentrality(centerDistance))
    );
}
