import { flattenTexture } from './flattenTexture.js';
import { enhanceCoherence } from './flow.js';
import { boostLocalContrast } from './tones.js';

/** Repaints `image` with brush strokes that follow its edges, without the noise and fine texture of a photo. */
export function paintStrokes(image, { contrastGain, spatialSigma, colorSigma, iterationCount, strokeSigma }) {
    const smoothImage = flattenTexture(boostLocalContrast(image, contrastGain), { spatialSigma, colorSigma });
    return enhanceCoherence(smoothImage, { iterationCount, strokeSigma });
}
