import { getColorDifference } from '../../color/getColorDifference.js';
import { getChroma, getHue } from '../../color/polarLab.js';
import { createRamp } from '../../math/createRamp.js';

const GREEN_PENALTY = 14;
const getWarmHueWeight = createRamp(100, 92);
const getVisibleHueWeight = createRamp(4, 10);
const getGreenShiftWeight = createRamp(7, 14);
// A dark bead looks green from a hue of about 88°, and a light one from about 98°.
const MIN_GREEN_HUE = 84;
const MIN_GREEN_HUE_TANGENT = Math.tan((MIN_GREEN_HUE * Math.PI) / 180);
const getGreenHueWeight = createRamp(MIN_GREEN_HUE, 92);
const getLightBeadWeight = createRamp(55, 80);
const LIGHT_BEAD_HUE_OFFSET = 10;
const MAX_GREEN_HUE = 240;
// Beside warm colors, even a gray looks green when its Lab a is negative.
const getGreenTintWeight = createRamp(-1, -3);

// Shading counts only within the lightness range that every brand covers, so that black stays black.
const getShadeLevel = createRamp(22, 92);
const SHADE_WEIGHT = 45;
const HUE_WEIGHT = 0.3;
const CHROMA_LOSS_WEIGHT = 0.3;
const CHROMA_GAIN_WEIGHT = 0.55;
// A slightly more vivid bead suits a light color, such as skin, better than it suits a shadow.
const ALLOWED_CHROMA_GAIN_PER_LIGHTNESS = 0.1;

function getGreenPenalty(lab, beadLab) {
    const cannotBeWarm = lab[2] <= 0;
    const cannotBeGreen = beadLab[1] * MIN_GREEN_HUE_TANGENT > Math.abs(beadLab[2]);
    if (cannotBeWarm || cannotBeGreen) {
        return 0;
    }
    const hue = getHue(lab);
    const beadHue = getHue(beadLab);
    if (beadHue <= hue || beadHue > MAX_GREEN_HUE) {
        return 0;
    }
    const warmWeight = getWarmHueWeight(hue) * getVisibleHueWeight(getChroma(lab));
    const perceivedBeadHue = beadHue - LIGHT_BEAD_HUE_OFFSET * getLightBeadWeight(beadLab[0]);
    const visibility = Math.max(getVisibleHueWeight(getChroma(beadLab)), getGreenTintWeight(beadLab[1]));
    const greenWeight = getGreenHueWeight(perceivedBeadHue) * visibility;
    return GREEN_PENALTY * warmWeight * greenWeight * getGreenShiftWeight(beadHue - hue);
}

/**
 * Returns CIEDE2000 plus the errors that it underrates when the nearest bead is far away, as it often is: a green bead
 * on a warm color, and changes of shade, hue and vividness.
 */
export function getHuePreservingDifference(lab, beadLab) {
    const chroma = getChroma(lab);
    const beadChroma = getChroma(beadLab);
    const chromaTerm = Math.max(
        0,
        CHROMA_LOSS_WEIGHT * (chroma - beadChroma),
        CHROMA_GAIN_WEIGHT * (beadChroma - chroma - ALLOWED_CHROMA_GAIN_PER_LIGHTNESS * lab[0]),
    );
    const shadeTerm = SHADE_WEIGHT * (getShadeLevel(beadLab[0]) - getShadeLevel(lab[0]));
    const squaredHueDelta = Math.max(0, 2 * (chroma * beadChroma - lab[1] * beadLab[1] - lab[2] * beadLab[2]));
    const addedTerms = chromaTerm * chromaTerm + shadeTerm * shadeTerm + HUE_WEIGHT * HUE_WEIGHT * squaredHueDelta;
    const difference = getColorDifference(lab, beadLab);
    return Math.sqrt(difference * difference + addedTerms) + getGreenPenalty(lab, beadLab);
}
