import { findEdgePeaks } from './findEdgePeaks.js';

// Without noise, every edge of an enlarged sprite lies on a block boundary.
const LOSSLESS_LIMITS = { minBlockSize: 2, minPeakCount: 3, minPeakFraction: 0.95, harmonicTolerance: 0.06 };
const LOSSY_LIMITS = { minBlockSize: 2.5, minPeakCount: 5, minPeakFraction: 0.6, harmonicTolerance: 0.16 };
// Rounding block edges to whole pixels lowers the coherence to 0.83 at a factor just over 3.
const MIN_COHERENCE = 0.75;
// A few straight edges fit some fine grid by chance, but leave most of its lines unused.
const MIN_USED_LINE_FRACTION = 0.4;
const FREQUENCY_STEPS_PER_BLOCK = 8;

/** Returns 1 when all `peaks` lie on one grid with `frequency` lines per pixel, and about 0 when they are unrelated. */
function getCoherence(peaks, frequency) {
    let cosineSum = 0;
    let sineSum = 0;
    let areaSum = 0;
    for (let peakIndex = 0; peakIndex < peaks.length; peakIndex++) {
        const { position, area } = peaks[peakIndex];
        const phase = 2 * Math.PI * frequency * position;
        cosineSum += area * Math.cos(phase);
        sineSum += area * Math.sin(phase);
        areaSum += area;
    }
    return Math.hypot(cosineSum, sineSum) / areaSum;
}

/** Returns the size in pixels, possibly fractional, of the square blocks that an image consists of, or `null`. */
export async function findBlockSize(pixelGrid, isLossless, scheduler) {
    const { minBlockSize, minPeakCount, minPeakFraction, harmonicTolerance } = isLossless
        ? LOSSLESS_LIMITS
        : LOSSY_LIMITS;
    const axes = await findEdgePeaks(pixelGrid, scheduler.createStage(0, 0.7));
    if (!axes.every(({ peaks, peakFraction }) => peaks.length >= minPeakCount && peakFraction >= minPeakFraction)) {
        return null;
    }

    const peakFrequency = Math.max(
        ...axes.map(({ peaks }) => (peaks.length - 1) / (peaks.at(-1).position - peaks[0].position)),
    );
    const minFrequency = peakFrequency / 3;
    const maxFrequency = Math.min(peakFrequency / MIN_USED_LINE_FRACTION, 1 / minBlockSize);
    const frequencyStep = 1 / (FREQUENCY_STEPS_PER_BLOCK * Math.max(pixelGrid.widthCells, pixelGrid.heightCells));
    const candidates = [];
    await scheduler.createStage(0.7, 1).runSteps((maxFrequency - minFrequency) / frequencyStep, (stepIndex) => {
        const frequency = maxFrequency - stepIndex * frequencyStep;
        const coherence = (getCoherence(axes[0].peaks, frequency) + getCoherence(axes[1].peaks, frequency)) / 2;
        candidates.push({ frequency, coherence });
    });

    // Every multiple of the true frequency is about as coherent, so take the lowest local maximum near the best one.
    const bestCoherence = Math.max(...candidates.map(({ coherence }) => coherence));
    const minCoherence = Math.max(MIN_COHERENCE, bestCoherence - harmonicTolerance);
    const match = candidates.findLast(
        ({ coherence }, index) => coherence >= minCoherence && coherence >= (candidates[index - 1]?.coherence ?? 0),
    );
    return match ? 1 / match.frequency : null;
}
