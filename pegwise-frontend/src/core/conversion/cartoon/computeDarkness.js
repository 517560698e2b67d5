import { filterLines } from './filterLines.js';

// The share of the running value in a recursive blur. The center spans about 1 pixel and the surround about 3.
const CENTER_FEEDBACK = 0.2;
const SURROUND_FEEDBACK = 0.6;
const WHITE_LEVEL = 255;
// Darkness is relative to the surround plus this offset, so that the eyes in a dark face get an outline too.
const SURROUND_OFFSET = 110;

async function blurValues(size, values, feedback, scheduler) {
    const blurredValues = values.slice();
    function blurLine(startIndex, step, pixelCount) {
        let value = blurredValues[startIndex];
        for (let index = startIndex, endIndex = startIndex + pixelCount * step; index !== endIndex; index += step) {
            value = feedback * value + (1 - feedback) * blurredValues[index];
            blurredValues[index] = value;
        }
    }
    await filterLines(size, blurLine, scheduler);
    return blurredValues;
}

/**
 * Returns how much darker each pixel is than its surround, as a fraction. It is high on eyes and on the dark side of
 * an edge. Transparency counts as white, so it is also high just inside a silhouette.
 */
export async function computeDarkness(channels, scheduler) {
    const { reds, greens, blues, alphas } = channels;
    const levels = alphas.map((alpha, index) =>
        alpha === 0 ? WHITE_LEVEL : (reds[index] + 2 * greens[index] + blues[index]) / 4,
    );
    const centers = await blurValues(channels, levels, CENTER_FEEDBACK, scheduler.createStage(0, 0.5));
    const surrounds = await blurValues(channels, centers, SURROUND_FEEDBACK, scheduler.createStage(0.5, 1));
    return surrounds.map((surround, index) => (surround - centers[index]) / (surround + SURROUND_OFFSET));
}
