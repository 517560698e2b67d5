import { getChromaFactor } from './getColorDifference.js';

// Lower bounds of CIEDE2000 that need no trigonometry. Symbols are those of the paper cited in getColorDifference.js.

// No sRGB color has a chroma above 134.
const MAX_CHROMA_SUM = 268;
// T peaks at 1.573.
const MAX_HUE_WEIGHT = 1.58;
// Covers rounding errors, and R_T for mean hues from 0° to 180°, where it is under 0.00001.
const SAFETY_FACTOR = 0.9999;

/** S_L is at most 1 + 0.015 |mean L - 50|, and so at most the sum of this value for the two colors. */
export function getHalfLightnessScale(lightness) {
    return 0.5 + 0.0075 * Math.abs(lightness - 50);
}

// ΔC'² + ΔH'² equals Δa'² + Δb², and scaling a by 1 + G never reduces ΔH² = Δa² + Δb² - ΔC². Each factor below takes
// its least favorable value between chromaSum and chromaSum + 1.
function createChromaBound(chromaSum) {
    const minAScale = 1.5 - 0.5 * getChromaFactor((chromaSum + 1) / 2);
    const maxAScale = 1.5 - 0.5 * getChromaFactor(chromaSum / 2);
    const maxMeanChroma = (maxAScale * (chromaSum + 1)) / 2;
    const chromaWeight = SAFETY_FACTOR / (1 + 0.045 * maxMeanChroma) ** 2;
    const hueWeight = SAFETY_FACTOR / (1 + 0.015 * maxMeanChroma * MAX_HUE_WEIGHT) ** 2;
    return {
        aWeight: hueWeight + (minAScale ** 2 - 1) * chromaWeight,
        bWeight: hueWeight,
        chromaWeight: chromaWeight - hueWeight,
        // x² + y² + R_T x y is at least (1 - |R_T| / 2)(x² + y²), and |R_T| is at most R_C sin 60°.
        rotationFactor: 1 - getChromaFactor(maxMeanChroma) * Math.sin(Math.PI / 3),
    };
}

/**
 * Indexed by the sum of two colors' chromas, rounded down. Their chroma and hue terms add at least
 * `aWeight Δa² + bWeight Δb² + chromaWeight ΔC²` to ΔE², times `rotationFactor` when either color has a negative b.
 */
export const CHROMA_BOUNDS = Array.from({ length: MAX_CHROMA_SUM + 1 }, (_, chromaSum) => createChromaBound(chromaSum));

/** The bound for colors outside sRGB. It excludes nothing. */
export const ZERO_CHROMA_BOUND = { aWeight: 0, bWeight: 0, chromaWeight: 0, rotationFactor: 0 };
