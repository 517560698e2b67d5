import { findProfilePeaks } from './findProfilePeaks.js';

const MAX_PEAKS_PER_LINE = 3;
const MAX_ASPECT_ERROR = 0.08;
const FREQUENCY_STEPS_PER_LINE = 8;

/** Returns the mean phase of `peaks` at `frequency`, and their `coherence`: 1 when all are in phase, 0 when unrelated. */
function measurePhase(peaks, frequency) {
    let cosineSum = 0;
    let sineSum = 0;
    let areaSum = 0;
    for (let peakIndex = 0; peakIndex < peaks.length; peakIndex++) {
        const { position, area } = peaks[peakIndex];
        const angle = 2 * Math.PI * frequency * position;
        cosineSum += area * Math.cos(angle);
        sineSum += area * Math.sin(angle);
        areaSum += area;
    }
    return { phase: Math.atan2(sineSum, cosineSum), coherence: Math.hypot(cosineSum, sineSum) / areaSum };
}

/** Every multiple of the true frequency is about as coherent, so this takes the lowest local maximum near the best. */
function findFundamental(candidates, { minCoherence, harmonicTolerance }) {
    const bestCoherence = candidates.reduce((best, { coherence }) => Math.max(best, coherence), 0);
    const threshold = Math.max(minCoherence, bestCoherence - harmonicTolerance);
    return candidates.findLast(
        ({ coherence }, index) => coherence >= threshold && coherence >= (candidates[index - 1]?.coherence ?? 0),
    );
}

/** Returns the `origin` and `period` of the evenly spaced lines near `frequency` that fit `peaks` by least squares. */
function fitLines(peaks, frequency) {
    const phaseTurns = measurePhase(peaks, frequency).phase / (2 * Math.PI);
    const points = peaks.map((peak) => ({ ...peak, line: Math.round(peak.position * frequency - phaseTurns) }));
    const getWeightedSum = (getValue) => points.reduce((sum, point) => sum + point.area * getValue(point), 0);
    const totalArea = getWeightedSum(() => 1);
    const meanLine = getWeightedSum(({ line }) => line) / totalArea;
    const meanPosition = getWeightedSum(({ position }) => position) / totalArea;
    const covariance = getWeightedSum(({ line, position }) => (line - meanLine) * (position - meanPosition));
    const period = covariance / getWeightedSum(({ line }) => (line - meanLine) ** 2);
    return { origin: meanPosition - meanLine * period, period };
}

/**
 * Returns `{ origin, period }` for each of the two `profiles` of an image when their peaks lie on one square lattice,
 * and otherwise `null`.
 */
export async function findLattice(profiles, limits, scheduler) {
    const { minPeriod, minPeakCount, minPeakFraction, minUsedLineFraction } = limits;
    const axes = profiles.map(findProfilePeaks);
    if (!axes.every((axis) => axis.effectiveCount >= minPeakCount && axis.peakFraction >= minPeakFraction)) {
        return null;
    }

    const peakFrequency = Math.max(
        ...axes.map(({ peaks }) => (peaks.length - 1) / (peaks.at(-1).position - peaks[0].position)),
    );
    const minFrequency = peakFrequency / MAX_PEAKS_PER_LINE;
    // A few straight edges fit some fine lattice by chance, but leave most of its lines unused.
    const maxFrequency = Math.min(peakFrequency / minUsedLineFraction, 1 / minPeriod);
    const frequencyStep = 1 / (FREQUENCY_STEPS_PER_LINE * Math.max(...profiles.map(({ length }) => length)));
    const candidates = [];
    await scheduler.runSteps(Math.ceil((maxFrequency - minFrequency) / frequencyStep), (stepIndex) => {
        const frequency = maxFrequency - stepIndex * frequencyStep;
        const [xPhase, yPhase] = axes.map(({ peaks }) => measurePhase(peaks, frequency));
        candidates.push({ frequency, coherence: (xPhase.coherence + yPhase.coherence) / 2 });
    });
    const fundamental = findFundamental(candidates, limits);
    if (!fundamental) {
        return null;
    }
    const [xLines, yLines] = axes.map(({ peaks }) => fitLines(peaks, fundamental.frequency));
    const isSquare = Math.abs(xLines.period / yLines.period - 1) <= MAX_ASPECT_ERROR;
    return isSquare ? [xLines, yLines] : null;
}
