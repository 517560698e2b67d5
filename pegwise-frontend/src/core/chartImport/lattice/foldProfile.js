import { getSum } from '../../math/getSum.js';
import { mapInSteps } from '../mapInSteps.js';
import { findHighestScoring, listIndices } from '../statistics.js';

export const PHASE_BIN_COUNT = 48;

// The approximate pitch is within this fraction of the true one.
const PITCH_SEARCH_RANGE = 0.025;

// Adjacent trial pitches drift apart by this fraction of a cell over the whole profile: a coarse, then a fine search.
const COARSE_DRIFT = 0.15;
const FINE_DRIFT = 0.02;

// Each phase is averaged with its neighbors within this many pixels, since edges are rounded to whole pixels.
const SMOOTHING_RADIUS = 1;

/**
 * Overlays all periods of an edge profile. Returns `PHASE_BIN_COUNT` edge weights for each polarity.
 * Results with the same `approximatePitch` are smoothed alike, so they can be compared.
 */
export function foldProfile(profile, pitch, approximatePitch = pitch) {
    const radius = Math.ceil((SMOOTHING_RADIUS * PHASE_BIN_COUNT) / approximatePitch);
    return profile.map((histogram) => {
        const sums = new Float32Array(PHASE_BIN_COUNT);
        const binsPerPixel = PHASE_BIN_COUNT / pitch;
        for (let position = 0; position < histogram.length; position++) {
            sums[((position * binsPerPixel + 0.5) | 0) % PHASE_BIN_COUNT] += histogram[position];
        }
        return sums.map((_, bin) => {
            let smoothedSum = 0;
            for (let offset = -radius; offset <= radius; offset++) {
                const weight = radius + 1 - (offset < 0 ? -offset : offset);
                smoothedSum += weight * sums[(bin + offset + PHASE_BIN_COUNT) % PHASE_BIN_COUNT];
            }
            return smoothedSum;
        });
    });
}

async function searchPitch(profile, { pitch, range, step }, scheduler) {
    function scoreTrial(stepIndex) {
        const trialPitch = pitch * (1 + stepIndex * step);
        const energies = foldProfile(profile, trialPitch, pitch).map((weights) =>
            getSum(weights.map((weight) => weight * weight)),
        );
        return { trialPitch, energy: getSum(energies) };
    }
    const stepCount = Math.ceil(range / step);
    const trials = await mapInSteps(listIndices(-stepCount, stepCount + 1), scoreTrial, scheduler);
    return findHighestScoring(trials, ({ energy }) => energy).trialPitch;
}

/** Returns the fractional pitch near `pitch` at which the periods of `profile` coincide best. */
export async function refinePitch(profile, pitch, scheduler) {
    const periodCount = profile[0].length / pitch;
    const coarseSearch = { pitch, range: PITCH_SEARCH_RANGE, step: COARSE_DRIFT / periodCount };
    const coarsePitch = await searchPitch(profile, coarseSearch, scheduler.createStage(0, 0.7));
    const fineSearch = { pitch: coarsePitch, range: coarseSearch.step, step: FINE_DRIFT / periodCount };
    return searchPitch(profile, fineSearch, scheduler.createStage(0.7, 1));
}
