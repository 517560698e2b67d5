import { computeColorGrid, getRgbDistance } from '../colorGrid.js';

const MAX_BLEND_WIDTH = 3;
// The distances from an exact blend to its two colors add up to the distance between those. Noise adds a little.
const MAX_DISTANCE_RATIO = 1.2;

/** Returns the step to the more similar neighbor when a pixel is a blend of its two neighbors on an axis, or else 0. */
function getBlendStep(colors, index, stride) {
    const color = colors[index];
    const previousColor = colors[index - stride];
    const nextColor = colors[index + stride];
    if (color === previousColor || color === nextColor) {
        return 0;
    }
    const previousDistance = getRgbDistance(color, previousColor);
    const nextDistance = getRgbDistance(color, nextColor);
    const outerDistance = getRgbDistance(previousColor, nextColor);
    const isBetween = outerDistance > previousDistance && outerDistance > nextDistance;
    if (!isBetween || previousDistance + nextDistance > MAX_DISTANCE_RATIO * outerDistance) {
        return 0;
    }
    return previousDistance <= nextDistance ? -1 : 1;
}

/** Returns a pixel grid in which each blend of two colors is replaced by the color that it has more of. */
export function removeAntialiasing(pixelGrid, scheduler) {
    const { widthCells, heightCells, colors } = pixelGrid;

    function getUnblendedColor(startX, startY) {
        const startIndex = startY * widthCells + startX;
        const color = colors[startIndex];
        if (color === colors[startIndex + 1] && color === colors[startIndex + widthCells]) {
            return color;
        }
        let x = startX;
        let y = startY;
        for (let stepCount = 0; stepCount < MAX_BLEND_WIDTH; stepCount++) {
            const stepX = x > 0 && x < widthCells - 1 ? getBlendStep(colors, y * widthCells + x, 1) : 0;
            x += stepX;
            const stepY = y > 0 && y < heightCells - 1 ? getBlendStep(colors, y * widthCells + x, widthCells) : 0;
            y += stepY;
            if (stepX === 0 && stepY === 0) {
                break;
            }
        }
        return colors[y * widthCells + x];
    }
    return computeColorGrid(pixelGrid, getUnblendedColor, scheduler);
}
