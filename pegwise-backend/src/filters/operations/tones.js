import { clampNumber, getQuantiles } from '../raster/math.js';
import { getLightnessField, mapColors } from '../raster/raster.js';
import { flattenTexture } from './flattenTexture.js';

const LEVEL_QUANTILES = [0.005, 0.995];
// These bounds keep an image of low contrast, such as fog, from being stretched into noise.
const MAX_BLACK_LEVEL = 15;
const MIN_WHITE_LEVEL = 82;
const TARGET_WHITE_LEVEL = 97;

const BASE_LAYER_SMOOTHING = { spatialSigma: 24, colorSigma: 70, textureSigma: 1.5 };

/** Stretches the lightness of the visible pixels to the full range, and their chroma with it. */
export function normalizeLevels(image, opacity) {
    const visibleLightness = getLightnessField(image).data.filter((_, index) => opacity.data[index] > 0);
    const [darkLevel = 0, lightLevel = 100] = getQuantiles(visibleLightness, LEVEL_QUANTILES);
    const blackLevel = Math.min(darkLevel, MAX_BLACK_LEVEL);
    const gain = Math.max(1, TARGET_WHITE_LEVEL / (Math.max(lightLevel, MIN_WHITE_LEVEL) - blackLevel));
    const chromaGain = Math.sqrt(gain);
    return mapColors(image, ([lightness, a, b]) => [(lightness - blackLevel) * gain, a * chromaGain, b * chromaGain]);
}

/** Multiplies the local contrast of lightness by `gain`. The base layer keeps edges, so they get no halo. */
export function boostLocalContrast(image, gain) {
    const baseLayer = getLightnessField(flattenTexture(image, BASE_LAYER_SMOOTHING)).data;
    return mapColors(image, ([lightness, a, b], pixelIndex) => {
        const baseLightness = baseLayer[pixelIndex];
        return [clampNumber(baseLightness + (lightness - baseLightness) * gain, 0, 100), a, b];
    });
}
