import { computeColorGrid, NO_COLOR } from './colorGrid.js';

const DIRECTIONS = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
    { x: 1, y: 1 },
    { x: 1, y: -1 },
];
const NO_LEVEL = -1;

/** Returns the green channel of a sample, in which lips are dark as well as eyes and nostrils. */
function getLevel({ widthCells, heightCells, colors }, x, y) {
    const isInside = x >= 0 && y >= 0 && x < widthCells && y < heightCells;
    const color = isInside ? colors[y * widthCells + x] : NO_COLOR;
    return color === NO_COLOR ? NO_LEVEL : (color >> 8) & 0xff;
}

function findDarkestSample(detailGrid, left, top, size) {
    let darkestSample = null;
    for (let y = top; y < top + size; y++) {
        for (let x = left; x < left + size; x++) {
            const level = getLevel(detailGrid, x, y);
            if (level !== NO_LEVEL && (!darkestSample || level < darkestSample.level)) {
                darkestSample = { x, y, level };
            }
        }
    }
    return darkestSample;
}

/** Returns how far the level rises within `radius` steps from `sample`, before it falls below the sample's. */
function measureRise(detailGrid, sample, stepX, stepY, radius) {
    let maxLevel = sample.level;
    for (let distance = 1; distance <= radius; distance++) {
        const level = getLevel(detailGrid, sample.x + distance * stepX, sample.y + distance * stepY);
        if (level < sample.level) {
            break;
        }
        maxLevel = level > maxLevel ? level : maxLevel;
    }
    return maxLevel - sample.level;
}

/**
 * Returns how much darker a sample is than both of its sides, averaged over four directions. This is highest in a spot,
 * high in a line, and 0 at the edge of a dark area and beside a darker sample, so that no feature grows wider.
 */
function measureDepth(detailGrid, sample, radius) {
    const depthSum = DIRECTIONS.reduce((sum, { x, y }) => {
        const forwardRise = measureRise(detailGrid, sample, x, y, radius);
        return forwardRise > 0 ? sum + Math.min(forwardRise, measureRise(detailGrid, sample, -x, -y, radius)) : sum;
    }, 0);
    return depthSum / DIRECTIONS.length;
}

/**
 * Finds the darkest sample of each cell, given a `detailGrid` with `scale` × `scale` samples per cell. Returns their
 * colors as `featureGrid`, and as `depths` how far each lies below its surroundings, in 8-bit levels.
 */
export async function findDarkFeatures(detailGrid, scale, scheduler) {
    const widthCells = detailGrid.widthCells / scale;
    const heightCells = detailGrid.heightCells / scale;
    const depths = new Float32Array(widthCells * heightCells);

    function recordFeature(x, y) {
        const sample = findDarkestSample(detailGrid, x * scale, y * scale, scale);
        if (!sample) {
            return NO_COLOR;
        }
        depths[y * widthCells + x] = measureDepth(detailGrid, sample, scale);
        return detailGrid.colors[sample.y * detailGrid.widthCells + sample.x];
    }
    return { featureGrid: await computeColorGrid({ widthCells, heightCells }, recordFeature, scheduler), depths };
}
