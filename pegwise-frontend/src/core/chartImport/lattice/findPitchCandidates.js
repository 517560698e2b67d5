import FFT from 'fft.js';
import { getMean } from '../statistics.js';
import { compressProfile } from './createEdgeProfile.js';

const MIN_PITCH = 3.5;
const MIN_CELL_COUNT = 4;
const PITCH_STEP_RATIO = 1.007;

// A peak of the autocorrelation is averaged within this fraction of the pitch, and at least this many pixels, because
// lines are rounded to whole pixels and real beads sit unevenly.
const PEAK_RADIUS_FRACTION = 1 / 8;
const MIN_PEAK_RADIUS = 2;

/** Returns the sum of the autocorrelations of `histograms`, by the Wiener-Khinchin theorem. */
function computeAutocorrelation(histograms) {
    const fft = new FFT(2 ** Math.ceil(Math.log2(histograms[0].length * 2)));
    const spectrum = fft.createComplexArray();
    const powers = fft.createComplexArray();
    const paddedHistogram = new Float32Array(fft.size);
    histograms.forEach((histogram) => {
        paddedHistogram.set(histogram);
        fft.realTransform(spectrum, paddedHistogram);
        fft.completeSpectrum(spectrum);
        for (let index = 0; index < spectrum.length; index += 2) {
            powers[index] += spectrum[index] * spectrum[index] + spectrum[index + 1] * spectrum[index + 1];
        }
    });
    const autocorrelation = fft.createComplexArray();
    fft.inverseTransform(autocorrelation, powers);
    return fft.fromComplexArray(autocorrelation);
}

/** Returns `(lag, radius) => mean` of the autocorrelation under a triangular window. `radius` must be an integer. */
function createWindowAverager(autocorrelation) {
    // A triangular window is the second difference of the double integral.
    const doubleIntegrals = [0];
    let integral = -autocorrelation[0] / 2;
    autocorrelation.forEach((value, lag) => {
        integral += value;
        doubleIntegrals.push(doubleIntegrals[lag] + integral);
    });
    function interpolateIntegral(lag) {
        const index = lag | 0;
        return doubleIntegrals[index] + (lag - index) * (doubleIntegrals[index + 1] - doubleIntegrals[index]);
    }
    return (lag, radius) =>
        (interpolateIntegral(lag + radius) -
            2 * interpolateIntegral(lag) +
            interpolateIntegral(Math.abs(lag - radius))) /
        (radius * radius);
}

/** Only the first four periods are compared, so that bold lines every five cells or more do not count. */
function scorePitch(getWindowMean, pitch) {
    const peakRadius = Math.max(MIN_PEAK_RADIUS, Math.round(pitch * PEAK_RADIUS_FRACTION));
    const getPeakHeight = (lag) => getWindowMean(lag, peakRadius) - getWindowMean(lag, Math.round(pitch));
    const energy = getPeakHeight(0);
    const correlations = [1, 2, 3, 4].map((periodCount) => getPeakHeight(periodCount * pitch) / energy);
    return { pitch, correlations, score: getMean(correlations) };
}

/**
 * Returns the periods at which an edge profile repeats, as `[{ pitch, correlations, score }]`. `correlations` compares
 * the profile with itself one to four periods on, and `score` is their mean: 1 for a perfect repetition.
 */
export function findPitchCandidates(profile) {
    const getWindowMean = createWindowAverager(computeAutocorrelation(compressProfile(profile)));
    const samples = [];
    for (let pitch = MIN_PITCH; pitch < profile[0].length / MIN_CELL_COUNT; pitch *= PITCH_STEP_RATIO) {
        samples.push(scorePitch(getWindowMean, pitch));
    }
    return samples.filter(
        ({ score }, index) => score > 0 && score > samples[index - 1]?.score && score >= samples[index + 1]?.score,
    );
}
