import { findHighestScoring } from '../statistics.js';
import { createEdgeProfile, UPRIGHT_FAMILY } from './createEdgeProfile.js';
import { voteForLineFamily } from './voteForLineFamily.js';

// Most charts are exactly upright, so another family must be sharper by this factor to be chosen.
const MIN_SHARPNESS_GAIN = 1.03;

// The search moves the ends of the lines by a step in pixels, and halves the step when no move is sharper.
const INITIAL_STEP = 4;
const FINAL_STEP = 0.25;
const MAX_ITERATION_COUNT = 16;

// Sharpness is measured against a running mean that spans about this many bins.
const BASELINE_BIN_COUNT = 24;

/** Returns the energy of the peaks of the edge profile, which is highest when the family follows the grid. */
function measureSharpness(scan, family) {
    let sharpness = 0;
    createEdgeProfile(scan, family).forEach((histogram) => {
        let baseline = 0;
        for (let bin = 1; bin < histogram.length; bin++) {
            // Summing two bins gives a peak about the same energy whether it falls on a bin or between two.
            const deviation = histogram[bin - 1] + histogram[bin] - baseline;
            sharpness += deviation * deviation;
            baseline += deviation / BASELINE_BIN_COUNT;
        }
    });
    return { family, sharpness };
}

function listNeighborFamilies({ width, height }, { slope, convergence }, step) {
    const slopeStep = step / (height / 2);
    const convergenceStep = slopeStep / (width / 4);
    return [
        { slope: slope - slopeStep, convergence },
        { slope: slope + slopeStep, convergence },
        { slope, convergence: convergence - convergenceStep },
        { slope, convergence: convergence + convergenceStep },
    ];
}

/** Returns the `{ slope, convergence }` of the grid lines that the scanlines of `scan` cross. */
export async function estimateLineFamily(scan, scheduler) {
    let best = measureSharpness(scan, await voteForLineFamily(scan, scheduler.createStage(0, 0.5)));
    let step = INITIAL_STEP;
    await scheduler.createStage(0.5, 1).runSteps(MAX_ITERATION_COUNT, () => {
        if (step < FINAL_STEP) {
            return;
        }
        const neighbors = listNeighborFamilies(scan, best.family, step).map((family) => measureSharpness(scan, family));
        const bestNeighbor = findHighestScoring(neighbors, ({ sharpness }) => sharpness);
        if (bestNeighbor.sharpness > best.sharpness) {
            best = bestNeighbor;
        } else {
            step /= 2;
        }
    });
    const isTilted = best.sharpness > MIN_SHARPNESS_GAIN * measureSharpness(scan, UPRIGHT_FAMILY).sharpness;
    return isTilted ? best.family : UPRIGHT_FAMILY;
}
