import { convertToRgb } from '../raster/color.js';
import { getGaussianWeight, getSmoothStep, getSum } from '../raster/math.js';
import { cv, transformRaster } from '../raster/openCv.js';
import { blurRaster, createField, fitSize, mapColors, mapValues, resizeRaster } from '../raster/raster.js';
import { clusterColors } from './clusterColors.js';
import { findRegions } from './regions.js';

const SEGMENTATION_SIZE = 288;
const COLOR_COUNT = 24;
const BORDER_FRACTION = 0.05;
const BOTTOM_BORDER_WEIGHT = 0.1;
const CENTER_SIGMA = 0.2;
const PROBABILITY_SIGMA = 3;
const MIN_SUBJECT_PROBABILITY = 0.55;
const GRABCUT_ITERATION_COUNT = 4;
// Parts of the subject and holes in it are dropped under this fraction of its largest part.
const MIN_PART_FRACTION = 0.12;
const COVERAGE_RANGE = { min: 0.02, max: 0.95 };
const ROUNDING_SIGMA = 1.5;
// The edge lies slightly inside the mask, which leaves no fringe of background.
const EDGE_RANGE = { start: 0.5, end: 0.7 };

/** A subject often touches the bottom of a photo, so a border pixel counts less as background the lower it lies. */
function getBorderWeight(fractionX, fractionY) {
    const isBorder = Math.min(fractionX, 1 - fractionX, fractionY, 1 - fractionY) < BORDER_FRACTION;
    return isBorder ? 1 - fractionY + BOTTOM_BORDER_WEIGHT : 0;
}

function getCenterWeight(fractionX, fractionY) {
    return getGaussianWeight(fractionX - 0.5, CENTER_SIGMA) * getGaussianWeight(fractionY - 0.5, CENTER_SIGMA);
}

/** Returns the share of each label among the pixels, weighted by `getWeight(fractionX, fractionY)`. */
function getLabelShares(labels, getWeight) {
    const weights = createField(labels, (_, x, y) => getWeight(x / labels.width, y / labels.height)).data;
    const totalWeight = getSum(weights);
    const shares = new Float32Array(COLOR_COUNT);
    labels.data.forEach((label, pixelIndex) => {
        shares[label] += weights[pixelIndex] / totalWeight;
    });
    return shares;
}

/** Returns GrabCut's initial classes: a color is probably subject when it is more frequent at the center. */
function estimateClasses(image) {
    const { labels } = clusterColors(
        image,
        createField(image, () => 1),
        COLOR_COUNT,
    );
    const centerShares = getLabelShares(labels, getCenterWeight);
    const borderShares = getLabelShares(labels, getBorderWeight);
    const probability = mapValues(labels, (label) => centerShares[label] / (centerShares[label] + borderShares[label]));
    return mapValues(blurRaster(probability, PROBABILITY_SIGMA), (value) =>
        value > MIN_SUBJECT_PROBABILITY ? cv.GC_PR_FGD : cv.GC_PR_BGD,
    );
}

function runGrabCut(image, classes) {
    const rgbImage = mapColors(convertToRgb(image), (color) => color.map((value) => value * 255));
    const refinedClasses = transformRaster(
        classes,
        (source, destination, createMat) => {
            source.copyTo(destination);
            const [backgroundModel, subjectModel] = [createMat(), createMat()];
            const pixels = createMat(rgbImage, cv.CV_8U);
            cv.grabCut(
                pixels,
                destination,
                new cv.Rect(),
                backgroundModel,
                subjectModel,
                GRABCUT_ITERATION_COUNT,
                cv.GC_INIT_WITH_MASK,
            );
        },
        cv.CV_8U,
    );
    return mapValues(refinedClasses, (value) => Number(value === cv.GC_PR_FGD));
}

function removeSmallParts(mask) {
    const parts = findRegions(mask).map(({ pixelIndices }) => pixelIndices);
    const subjectArea = Math.max(...parts.map((part) => part.length * mask.data[part[0]]));
    const data = mask.data.slice();
    for (const part of parts.filter(({ length }) => length < subjectArea * MIN_PART_FRACTION)) {
        for (const pixelIndex of part) {
            data[pixelIndex] = 1 - data[pixelIndex];
        }
    }
    return { ...mask, data };
}

function hasPlausibleCoverage({ data }, subjectValue) {
    const coverage = data.filter((value) => value === subjectValue).length / data.length;
    return coverage >= COVERAGE_RANGE.min && coverage <= COVERAGE_RANGE.max;
}

/** Returns the opacity field that keeps the subject of `image`, or `null` when no subject stands out. */
export function findSubjectOpacity(image) {
    const reducedImage = resizeRaster(image, fitSize(image, SEGMENTATION_SIZE));
    const classes = estimateClasses(reducedImage);
    if (!hasPlausibleCoverage(classes, cv.GC_PR_FGD)) {
        return null;
    }
    const mask = removeSmallParts(runGrabCut(reducedImage, classes));
    if (!hasPlausibleCoverage(mask, 1)) {
        return null;
    }
    return mapValues(resizeRaster(blurRaster(mask, ROUNDING_SIGMA), image), (value) =>
        getSmoothStep(EDGE_RANGE.start, EDGE_RANGE.end, value),
    );
}
