import { findMinimumCut } from './findMinimumCut.js';
import { getStrokeEvidence } from './getStrokeEvidence.js';
import { scoreRegions } from './scoreRegions.js';

const ITERATION_COUNT = 4;
// The extra weight that a region under a stroke has in its color histogram.
const STROKE_COLOR_WEIGHT = 2;

/** Compares the colors of the center and the Keep strokes with those of the border and the Remove strokes. */
function getInitialColorScores({ regions, colorModel, centerWeights, borderWeights }, influences) {
    return colorModel.getColorScores(
        influences.map(
            (influence, regionIndex) =>
                regions[regionIndex].pixelCount *
                Math.max(0, centerWeights[regionIndex] + STROKE_COLOR_WEIGHT * influence),
        ),
        influences.map((influence, regionIndex) =>
            influence > 0
                ? borderWeights[regionIndex] * (1 - influence)
                : borderWeights[regionIndex] - STROKE_COLOR_WEIGHT * influence,
        ),
    );
}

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

/**
 * Returns a label per region: 1 for subject and 0 for background. It alternates between estimating the two color models
 * and cutting the graph (Rother et al., "GrabCut", 2004). An image in which no subject is found is kept whole.
 */
export async function labelRegions(analysis, maskStrokes, scheduler) {
    const strokeEvidence = getStrokeEvidence(analysis, maskStrokes);
    let colorScores = getInitialColorScores(analysis, strokeEvidence.influences);
    let labels = colorScores.map((score) => (score > 0 ? 1 : 0));

    await scheduler.runSteps(ITERATION_COUNT, (iterationIndex) => {
        // Only the last cut keeps enclosed regions, so their background color never enters the subject's model.
        const shouldKeepEnclosedRegions = iterationIndex === ITERATION_COUNT - 1;
        const scores = scoreRegions(analysis, { labels, colorScores, strokeEvidence, shouldKeepEnclosedRegions });
        labels = findMinimumCut(analysis.graph, scores, analysis.cutCosts);
        colorScores = getLabeledColorScores(analysis, strokeEvidence.influences, labels);
    });
    return labels.includes(1) ? labels : labels.fill(1);
}
