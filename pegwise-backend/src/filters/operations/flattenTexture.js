import { getSquaredDistance } from '../raster/color.js';
import { blurRaster, createField, getColor } from '../raster/raster.js';

const PASS_COUNT = 3;

/** Returns how strongly each pixel is blended with the pixel `stride` before it: near 0 across an edge of `guide`. */
function computeFeedback(guide, stride, { spatialSigma, colorSigma }) {
    return createField(guide, (pixelIndex) => {
        const previousColor = getColor(guide, Math.max(pixelIndex - stride, 0));
        const colorDistance = Math.sqrt(getSquaredDistance(getColor(guide, pixelIndex), previousColor));
        return Math.exp(-Math.SQRT2 * (1 / spatialSigma + colorDistance / colorSigma));
    }).data;
}

function blendPixel(data, pixelIndex, sourceIndex, weight) {
    for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
        const offset = pixelIndex * 3 + channelIndex;
        data[offset] += weight * (data[sourceIndex * 3 + channelIndex] - data[offset]);
    }
}

function filterLine(data, feedback, firstIndex, stride, pixelCount) {
    const lastIndex = firstIndex + (pixelCount - 1) * stride;
    for (let pixelIndex = firstIndex + stride; pixelIndex <= lastIndex; pixelIndex += stride) {
        blendPixel(data, pixelIndex, pixelIndex - stride, feedback[pixelIndex]);
    }
    for (let pixelIndex = lastIndex; pixelIndex > firstIndex; pixelIndex -= stride) {
        blendPixel(data, pixelIndex - stride, pixelIndex, feedback[pixelIndex]);
    }
}

/**
 * Smooths `image` over `spatialSigma` pixels without crossing edges stronger than `colorSigma`. Texture finer than
 * `textureSigma` does not count as an edge. This is the recursive form of a joint bilateral filter from Gastal and
 * Oliveira, "Domain Transform for Edge-Aware Image and Video Processing" (2011).
 */
export function flattenTexture(image, { spatialSigma, colorSigma, textureSigma = 0.7 }) {
    const { width, height } = image;
    const guide = blurRaster(image, textureSigma);
    let rowFeedback = computeFeedback(guide, 1, { spatialSigma, colorSigma });
    let columnFeedback = computeFeedback(guide, width, { spatialSigma, colorSigma });
    const data = image.data.slice();
    for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
        for (let y = 0; y < height; y++) {
            filterLine(data, rowFeedback, y * width, 1, width);
        }
        for (let x = 0; x < width; x++) {
            filterLine(data, columnFeedback, x, width, height);
        }
        // Squaring halves the reach of the next pass, which removes the stripes of this one.
        rowFeedback = rowFeedback.map((weight) => weight * weight);
        columnFeedback = columnFeedback.map((weight) => weight * weight);
    }
    return { ...image, data };
}
