import { convertLabToPackedRgb } from '../../color/convertLabToPackedRgb.js';
import { convertPackedRgbToLab } from '../../color/packedRgb.js';
import { convertPolarToLab, getChroma, getHue } from '../../color/polarLab.js';
import { createRamp } from '../../math/createRamp.js';
import { mapColorGrid } from '../sampling/colorGrid.js';
import { computeLocalMeans } from './computeLocalMeans.js';

// A cell's surround is the mean hue of the orange to green cells near it. Hues are Lab angles in degrees.
const SURROUND_RADIUS_FRACTION = 0.2;
const SURROUND_HUE_RANGE = { min: 45, max: 150 };
const MIN_SURROUND_CHROMA = 7;

// Olive lies between brown and green in hue, and is darker and duller than yellow.
const BROWN_HUE = 72;
const getOliveHueWeight = createRamp(104, 97);
const getDullWeight = createRamp(55, 42);
const getDarkWeight = createRamp(88, 72);

// Olive turns green when it is vivid and its hue exceeds an orange surround's, and brown in any other warm surround.
const getHueContrastWeight = createRamp(8, 12);
const getGreenishWeight = createRamp(77, 81);
const getVividWeight = createRamp(19, 23);
const getOrangeSurroundWeight = createRamp(77, 72);
const getWarmSurroundWeight = createRamp(116, 106);
const BROWN_SHIFT_FRACTION = 0.8;
const GREEN_SHIFT_DEGREES = 10;

// These three take a chroma.
const getGrayWeight = createRamp(7, 4.5);
const getTintWeight = createRamp(7, 12);
const getPaleWeight = createRamp(28, 16);
const GRAY_CHROMA_REDUCTION = 0.45;
const TINT_CHROMA_GAIN = 0.2;
// Shadows and clouds are bluish, and would get vivid blue beads.
const MAX_TINT_HUE = 180;

// Colors that are equal in their upper 6 bits per channel share one result, which also leaves fewer colors to match.
const BIN_MASK = 0xfcfcfc;

function getChromaScale(chroma, hue) {
    const tintWeight = hue <= MAX_TINT_HUE ? getTintWeight(chroma) * getPaleWeight(chroma) : 0;
    return 1 - GRAY_CHROMA_REDUCTION * getGrayWeight(chroma) + TINT_CHROMA_GAIN * tintWeight;
}

/** Returns the properties of a color that do not depend on its surround. */
function analyzeColor(color) {
    const lab = convertPackedRgbToLab(color);
    const lightness = lab[0];
    const chroma = getChroma(lab);
    const hue = getHue(lab);
    const isSurround = hue >= SURROUND_HUE_RANGE.min && hue <= SURROUND_HUE_RANGE.max && chroma >= MIN_SURROUND_CHROMA;
    const oliveWeight = hue > BROWN_HUE ? getOliveHueWeight(hue) * getDullWeight(chroma) * getDarkWeight(lightness) : 0;
    return { lightness, chroma, hue, oliveWeight, surroundSample: isSurround ? hue : null };
}

function getHueShift({ chroma, hue, oliveWeight }, surroundHue) {
    if (oliveWeight === 0) {
        return 0;
    }
    const greenWeight =
        getHueContrastWeight(hue - surroundHue) *
        getOrangeSurroundWeight(surroundHue) *
        getGreenishWeight(hue) *
        getVividWeight(chroma);
    const brownWeight = (1 - greenWeight) * getWarmSurroundWeight(surroundHue);
    const hueShift = greenWeight * GREEN_SHIFT_DEGREES + brownWeight * BROWN_SHIFT_FRACTION * (BROWN_HUE - hue);
    return Math.round(oliveWeight * hueShift);
}

function getShiftedColor({ lightness, chroma, hue }, hueShift) {
    return convertLabToPackedRgb(convertPolarToLab(lightness, chroma * getChromaScale(chroma, hue), hue + hueShift));
}

/**
 * Moves colors that lie between two families of beads toward the family that a viewer sees.
 *
 * The same olive is seen as brown throughout hair or shaded fur, and as green where it contrasts with an orange
 * surround, as in a cat's eye. A faint tint is seen as gray, and a slightly stronger one, such as pale skin, as a color.
 */
export async function resolveAmbiguousHues(colorGrid, scheduler) {
    const analysesByBin = new Map();
    const colorsByKey = new Map();

    function getAnalysis(color) {
        let analysis = analysesByBin.get(color & BIN_MASK);
        if (analysis === undefined) {
            analysis = analyzeColor(color);
            analysesByBin.set(color & BIN_MASK, analysis);
        }
        return analysis;
    }

    const radius = Math.ceil(SURROUND_RADIUS_FRACTION * Math.max(colorGrid.widthCells, colorGrid.heightCells));
    const getSurroundSample = (color) => getAnalysis(color).surroundSample;
    const surroundHues = await computeLocalMeans(colorGrid, getSurroundSample, radius, scheduler.createStage(0, 0.6));

    function getResolvedColor(color, cellIndex) {
        const analysis = getAnalysis(color);
        const hueShift = getHueShift(analysis, surroundHues[cellIndex]);
        const key = (hueShift << 24) | (color & BIN_MASK);
        let resolvedColor = colorsByKey.get(key);
        if (resolvedColor === undefined) {
            resolvedColor = getShiftedColor(analysis, hueShift);
            colorsByKey.set(key, resolvedColor);
        }
        return resolvedColor;
    }
    return mapColorGrid(colorGrid, getResolvedColor, scheduler.createStage(0.6, 1));
}
