import { DEGREES_PER_QUARTER_TURN, getPixelCrop } from './imageAdjustments.js';

// Below this factor, the aliases of a bilinear reduction are at most 4 px long, and later reductions remove them.
const MAX_BILINEAR_FACTOR = 1.5;

// An action is `{ type, value }`: a method of expo-image-manipulator's context and its argument.

/** Returns the actions that rotate, flip and crop an image of `imageSize`. */
export function getAdjustmentActions(imageSize, adjustments) {
    const { quarterTurnCount, isFlippedHorizontally, isFlippedVertically } = adjustments;
    return [
        quarterTurnCount > 0 && { type: 'rotate', value: quarterTurnCount * DEGREES_PER_QUARTER_TURN },
        isFlippedHorizontally && { type: 'flip', value: 'horizontal' },
        isFlippedVertically && { type: 'flip', value: 'vertical' },
        { type: 'crop', value: getPixelCrop(imageSize, adjustments) },
    ].filter(Boolean);
}

/**
 * Returns the actions that reduce the longer side of an image to `maxDimension`, or none when it already fits.
 *
 * Android resizes bilinearly, which is an area average at a factor of exactly 2 and aliases at other reductions. The
 * first action therefore enlarges the image to the target size times a power of two, and each later one halves it.
 */
export function getReductionActions({ width, height }, maxDimension) {
    const reductionFactor = Math.max(width, height) / maxDimension;
    if (reductionFactor <= 1) {
        return [];
    }
    const targetWidth = Math.max(1, Math.round(width / reductionFactor));
    const targetHeight = Math.max(1, Math.round(height / reductionFactor));
    const halvingCount = Math.ceil(Math.log2(reductionFactor));
    return Array.from({ length: halvingCount + 1 }, (_, stepIndex) => 2 ** (halvingCount - stepIndex))
        .map((multiple) => ({ width: targetWidth * multiple, height: targetHeight * multiple }))
        .filter((size) => size.width !== width || size.height !== height)
        .map((size) => ({ type: 'resize', value: size }));
}

/**
 * Returns the longer side at which the platform should decode an image, or `null` when it fits `maxDimension`.
 *
 * A JPEG decoder reduces by a power of two without aliasing, and Android then resizes bilinearly by the remaining
 * factor. Where that factor would alias, the next power of two replaces it.
 */
export function getDecodeDimension({ width, height, format }, maxDimension) {
    const longerSide = Math.max(width, height);
    if (longerSide <= maxDimension) {
        return null;
    }
    const halvedSide = Math.floor(longerSide / 2 ** Math.ceil(Math.log2(longerSide / maxDimension)));
    const bilinearFactor = (2 * halvedSide) / maxDimension;
    return format === 'jpeg' && bilinearFactor >= MAX_BILINEAR_FACTOR ? halvedSide : maxDimension;
}
