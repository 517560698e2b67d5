import { findMinimumCut } from './findMinimumCut.js';
import { getStrokeEvidence } from './getStrokeEvidence.js';
import { scoreRegions } from './scoreRegions.js';

const ITERATION_COUNT = 4;
// The extra weight that a region under a stroke has in its color histogram.
const STROKE_COLOR_WEIGHT = 10;
// A stroke relabels the regions where its influence exceeds this value, before the first cut.
const MIN_RELABELING_INFLUENCE = 0.2;

// A label is 1 for a region of the subject and 0 for a region of the background.

function getLabeledColorScores({ regions, colorModel }, influences, labels) {
    const weights = regions.map(({ pixelCount }, regionIndex) => {
        const agreement = labels[regionIndex] ? influences[regionIndex] : -influences[regionIndex];
        return pixelCount * (1 + STROKE_COLOR_WEIGHT * Math.max(0, agreement));
    });
    return colorModel.getColorScores(
        weights.map((weight, regionIndex) => (labels[regionIndex] ? weight : 0)),
        weights.map((weight, regionIndex) => (labels[regionIndex] ? 0 : weight)),
    );
}

/** Alternates between cutting the graph and estimating the two color models (Rother et al., "GrabCut", 2004). */
async function optimizeLabels(analysis, { strokeEvidence, ...initialState }, scheduler) {
    let { labels, colorScores } = initialState;
    await scheduler.runSteps(ITERATION_COUNT, (iterationIndex) => {
        // Only the last cut keeps enclosed regions, so their background color does not enter the subject's model.
        // With a chroma key, color alone is reliable and no cut keeps them.
        const shouldKeepEnclosedRegions =
            iterationIndex === ITERATION_COUNT - 1 && analysis.chromaKeyIndices.length === 0;
        const scores = scoreRegions(analysis, { labels, colorScores, strokeEvidence, shouldKeepEnclosedRegions });
        labels = findMinimumCut(analysis.graph, scores, analysis.cutCosts);
        colorScores = getLabeledColorScores(analysis, strokeEvidence.influences, labels);
    });
    return labels;
}

/** Returns the automatic labels, starting from the center's colors against the border's. With no subject, all are 1. */
export async function labelRegions(analysis, scheduler) {
    const { regions, colorModel, centerWeights, borderWeights } = analysis;
    const subjectWeights = regions.map(({ pixelCount }, regionIndex) => pixelCount * centerWeights[regionIndex]);
    const colorScores = colorModel.getColorScores(subjectWeights, borderWeights);
    const initialState = {
        colorScores,
        labels: colorScores.map((score) => Number(score > 0)),
        strokeEvidence: getStrokeEvidence(analysis, []),
    };
    const labels = await optimizeLabels(analysis, initialState, scheduler);
    return labels.includes(1) ? labels : labels.fill(1);
}

/** Returns `automaticLabels` as corrected by `maskStrokes`. */
export async function correctLabels(analysis, { automaticLabels, maskStrokes }, scheduler) {
    if (maskStrokes.length === 0) {
        return automaticLabels;
    }
    const strokeEvidence = getStrokeEvidence(analysis, maskStrokes);
    const labels = strokeEvidence.influences.map((influence, regionIndex) =>
        Math.abs(influence) > MIN_RELABELING_INFLUENCE ? Number(influence > 0) : automaticLabels[regionIndex],
    );
    const colorScores = getLabeledColorScores(analysis, strokeEvidence.influences, labels);
    return optimizeLabels(analysis, { labels, colorScores, strokeEvidence }, scheduler);
}
