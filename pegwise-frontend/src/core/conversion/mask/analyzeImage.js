import { createColorModel } from './createColorModel.js';
import { createLabImage, TRANSPARENT_LIGHTNESS } from './createLabImage.js';
import { createRegionGraph } from './createRegionGraph.js';
import { findChromaKeyRegions } from './findChromaKeyRegions.js';
import { findSuperpixels } from './findSuperpixels.js';
import { getBorderWeights, getCenterWeights } from './positionWeights.js';

// The mask has twice this resolution, which is one pixel per cell of the largest pattern.
const ANALYSIS_SIZE = 300;
// Contrast under this value is noise, even in flat artwork.
const NOISE_CONTRAST = 2;
// The cost of one pixel of outline through an area without contrast.
const FLAT_CUT_COST = 40;
// An image with this fraction of its border transparent has already been cut out.
const CUTOUT_BORDER_FRACTION = 0.5;
const OPAQUE_CUTOUT_SCORE = 1;
const TRANSPARENT_SCORE = -20;

/** Returns two costs per arc: cutting it, which is cheap on an edge, and crossing it, which is expensive there. */
function getArcCosts({ contrasts, lengths }) {
    const medianContrast = Float32Array.from(contrasts).sort()[contrasts.length >> 1];
    const textureContrast = Math.max(NOISE_CONTRAST, medianContrast);
    const edgeContrast = textureContrast + NOISE_CONTRAST;
    return {
        cutCosts: contrasts.map(
            (contrast, arc) => (lengths[arc] * FLAT_CUT_COST) / (1 + (contrast / edgeContrast) ** 2),
        ),
        crossingCosts: contrasts.map((contrast) => Math.max(0, contrast - textureContrast)),
    };
}

/** Returns a score per region for its transparency, and `borderWeights` without the opaque regions of a cutout. */
function getAlphaEvidence(regions, borderWeights) {
    const isTransparent = (region) => region.lightness < TRANSPARENT_LIGHTNESS / 2;
    const borderRegions = regions.filter((_, regionIndex) => borderWeights[regionIndex] > 0);
    const isCutout = borderRegions.filter(isTransparent).length > CUTOUT_BORDER_FRACTION * borderRegions.length;
    const opaqueScore = isCutout ? OPAQUE_CUTOUT_SCORE : 0;
    return {
        borderWeights: regions.map((region, index) => (isCutout && !isTransparent(region) ? 0 : borderWeights[index])),
        alphaScores: regions.map((region) => (isTransparent(region) ? TRANSPARENT_SCORE : opaqueScore)),
    };
}

/** Returns the part of the segmentation that no stroke affects: the regions, their graph and their fixed evidence. */
export async function analyzeImage(image, scheduler) {
    const labImage = await createLabImage(image, ANALYSIS_SIZE, scheduler.createStage(0, 0.25));
    const superpixels = await findSuperpixels(labImage, scheduler.createStage(0.25, 0.8));
    const graph = await createRegionGraph(labImage, superpixels, scheduler.createStage(0.8, 1));
    const borderWeights = getBorderWeights(labImage, superpixels);
    return {
        labImage,
        ...superpixels,
        graph,
        ...getArcCosts(graph),
        colorModel: createColorModel(superpixels.regions),
        centerWeights: getCenterWeights(labImage, superpixels),
        chromaKeyIndices: findChromaKeyRegions(superpixels, borderWeights),
        ...getAlphaEvidence(superpixels.regions, borderWeights),
    };
}
