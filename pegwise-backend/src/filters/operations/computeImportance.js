import { convertToPolar, getSquaredDistance } from '../raster/color.js';
import { getGaussianWeight, getQuantiles } from '../raster/math.js';
import { blurRaster, createField, fitSize, getColor, mapValues, resizeRaster } from '../raster/raster.js';

const THUMBNAIL_SIZE = 96;
const CONTRAST_SIGMA = 3;
const MAX_CONTRAST = 16;
const FOCUS = { x: 0.5, y: 0.42, sigma: 0.33 };
const SKIN = { hue: 60, hueSigma: 25, chroma: 22, chromaSigma: 11 };
const FULL_IMPORTANCE_QUANTILE = 0.96;
const MIN_IMPORTANCE = 0.06;

/** Returns a value near 1 for the hue and chroma of skin of any lightness, which most fur shares. */
function getSkinLikelihood(color) {
    const { chroma, hue } = convertToPolar(color);
    return getGaussianWeight(hue - SKIN.hue, SKIN.hueSigma) * getGaussianWeight(chroma - SKIN.chroma, SKIN.chromaSigma);
}

/** Returns a field from 0 to 1 that is high where detail matters: on visible contrast near the center, and on faces. */
export function computeImportance(image, opacity) {
    const thumbnail = resizeRaster(image, fitSize(image, THUMBNAIL_SIZE));
    const surround = blurRaster(thumbnail, CONTRAST_SIGMA);
    const saliency = createField(thumbnail, (pixelIndex, x, y) => {
        const surroundColor = getColor(surround, pixelIndex);
        const contrast = Math.sqrt(getSquaredDistance(getColor(thumbnail, pixelIndex), surroundColor));
        const focusDistance = Math.hypot(x / thumbnail.width - FOCUS.x, y / thumbnail.height - FOCUS.y);
        const weight = getGaussianWeight(focusDistance, FOCUS.sigma) * (1 + getSkinLikelihood(surroundColor));
        return weight * (1 + Math.min(contrast, MAX_CONTRAST));
    });
    const smoothSaliency = blurRaster(saliency, CONTRAST_SIGMA);
    const [fullSaliency] = getQuantiles(smoothSaliency.data, [FULL_IMPORTANCE_QUANTILE]);
    return mapValues(
        resizeRaster(smoothSaliency, image),
        (value, index) => opacity.data[index] * Math.max(MIN_IMPORTANCE, Math.min(value / fullSaliency, 1) ** 2),
    );
}
