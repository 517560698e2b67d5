import { hasSpritePalette } from '../detection/hasSpritePalette.js';
import { samplePixelColumns, samplePixelRows } from '../sampling/pixelReaders.js';
import { findLattice } from './findLattice.js';
import { hasPureCenters } from './hasPureCenters.js';
import { isEveryEdgeOnLattice } from './isEveryEdgeOnLattice.js';
import { computeCurvatureProfile, computeEdgeProfile } from './lineProfiles.js';

// Without noise, the faintest edge counts fully. Rounding to whole pixels lowers the coherence to 0.83 just over 3×.
const LOSSLESS_LIMITS = {
    maxDistance: 1,
    minPeriod: 2,
    minPeakCount: 2.2,
    minUsedLineFraction: 0.25,
    minPeakFraction: 0.95,
    minCoherence: 0.75,
    harmonicTolerance: 0.06,
};
// maxDistance keeps the edges of transparent areas from outweighing all others.
const LOSSY_LIMITS = {
    maxDistance: 400,
    minPeriod: 2.5,
    minPeakCount: 3.5,
    minUsedLineFraction: 0.5,
    minPeakFraction: 0.53,
    minCoherence: 0.75,
    harmonicTolerance: 0.16,
};
const INTERPOLATED_LIMITS = { ...LOSSY_LIMITS, minPeakFraction: 0.35, minCoherence: 0.4, harmonicTolerance: 0.3 };

/** Returns the block `size` and the block `centers` along an axis of `pixelCount` pixels, given any one center. */
function createBlockAxis(center, size, pixelCount) {
    const firstCenter = center - size * Math.floor(center / size);
    const blockCount = Math.ceil((pixelCount - firstCenter) / size);
    return { size, centers: Array.from({ length: blockCount }, (_, index) => firstCenter + index * size) };
}

function createBlockAxes(image, [xLines, yLines], getCenter) {
    return {
        columns: createBlockAxis(getCenter(xLines), xLines.period, image.width),
        rows: createBlockAxis(getCenter(yLines), yLines.period, image.height),
    };
}

async function findSharpBlocks({ image, rowGrid, columnGrid, isLossless }, scheduler) {
    const limits = isLossless ? LOSSLESS_LIMITS : LOSSY_LIMITS;
    const profiles = [
        await computeEdgeProfile(rowGrid, limits, scheduler.createStage(0, 0.3)),
        await computeEdgeProfile(columnGrid, limits, scheduler.createStage(0.3, 0.6)),
    ];
    const lattice = await findLattice(profiles, limits, scheduler.createStage(0.6, 1));
    if (!lattice || (isLossless && !isEveryEdgeOnLattice(lattice, profiles))) {
        return null;
    }
    const axes = createBlockAxes(image, lattice, ({ origin, period }) => origin + period / 2);
    return { ...axes, isLossless, isInterpolated: false };
}

async function findInterpolatedBlocks({ image, rowGrid, columnGrid }, scheduler) {
    const profiles = [
        await computeCurvatureProfile(rowGrid, scheduler.createStage(0, 0.3)),
        await computeCurvatureProfile(columnGrid, scheduler.createStage(0.3, 0.6)),
    ];
    const lattice = await findLattice(profiles, INTERPOLATED_LIMITS, scheduler.createStage(0.6, 0.9));
    const axes = lattice && createBlockAxes(image, lattice, ({ origin }) => origin + 0.5);
    const isSprite = axes !== null && (await hasPureCenters(image, axes, scheduler.createStage(0.9, 1)));
    return isSprite ? { ...axes, isLossless: false, isInterpolated: true } : null;
}

/**
 * Finds the blocks that the pixels of an enlarged sprite became. Returns `{ columns, rows, isLossless, isInterpolated }`,
 * where each axis has the `size` and the `centers` of its blocks in pixels, or `null` for any other image.
 */
export async function findPixelBlocks(image, scheduler) {
    const samples = {
        image,
        isLossless: await hasSpritePalette(image, scheduler.createStage(0, 0.1)),
        rowGrid: await samplePixelRows(image, scheduler.createStage(0.1, 0.25)),
        columnGrid: await samplePixelColumns(image, scheduler.createStage(0.25, 0.4)),
    };
    const blocks = await findSharpBlocks(samples, scheduler.createStage(0.4, 0.7));
    const canBeInterpolated = blocks === null && !samples.isLossless;
    return canBeInterpolated ? findInterpolatedBlocks(samples, scheduler.createStage(0.7, 1)) : blocks;
}

export function getBlockGridSize({ columns, rows }) {
    return { widthCells: columns.centers.length, heightCells: rows.centers.length };
}
