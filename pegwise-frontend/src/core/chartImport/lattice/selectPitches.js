import { findHighestScoring } from '../statistics.js';
import { isSimilarSize, listPitchPairs } from './listPitchPairs.js';

// A fraction of the true pitch repeats much worse after one or two periods than after three or four.
const MIN_FIRST_PERIOD_RATIO = 0.6;

// Multiples of the pitch score at least as well as the pitch, so the smallest pair above this share of the best wins.
const MIN_RELATIVE_SCORE = 0.4;

// A better pair overrules a smaller one when it is this far from a whole multiple, or its first period ratio
// is this much higher.
const MAX_MULTIPLE_ERROR = 0.12;
const MIN_PERIOD_RATIO_GAIN = 1 / 3;

// A pitch up to the size of a JPEG block that only weak edges show is an artifact of compression.
const MAX_ARTIFACT_PITCH = 8.1;

// The squares of a checkerboard background differ by less than this in luma.
const MAX_CHECKERBOARD_CONTRAST = 64;

// The strong edges skip the checkerboard's pitch when their first period ratio is below this.
const MAX_SKIPPED_PERIOD_RATIO = 0.35;

// Checkerboard squares, ring edges and letters repeat up to four times in a cell. Bold lines are five or more apart.
const MAX_DETAIL_RATIO = 4.4;

function canBeDetailOf(pair, cellPair) {
    const ratio = cellPair.size / pair.size;
    return ratio > 1 && ratio < MAX_DETAIL_RATIO && !isSimilarSize(pair.size, cellPair.size);
}

/** Returns whether `other` is a few times larger and repeats better, and either more evenly or at a fractional multiple. */
function isContradictedBy(pair, other) {
    const ratio = other.size / pair.size;
    const isFractionalMultiple = Math.abs(ratio - Math.round(ratio)) > MAX_MULTIPLE_ERROR;
    const isMoreEven = other.firstPeriodRatio - pair.firstPeriodRatio > MIN_PERIOD_RATIO_GAIN;
    return canBeDetailOf(pair, other) && other.score > pair.score && (isFractionalMultiple || isMoreEven);
}

function findFundamentalPair(pairs) {
    const periodicPairs = pairs.filter(({ firstPeriodRatio }) => firstPeriodRatio > MIN_FIRST_PERIOD_RATIO);
    const minScore = MIN_RELATIVE_SCORE * Math.max(...periodicPairs.map(({ score }) => score));
    const strongPairs = periodicPairs.filter(
        (pair) => pair.score >= minScore && !periodicPairs.some((other) => isContradictedBy(pair, other)),
    );
    const minSize = Math.min(...strongPairs.map(({ size }) => size));
    const smallestPairs = strongPairs.filter(({ size }) => isSimilarSize(size, minSize));
    return findHighestScoring(smallestPairs, ({ score }) => score);
}

/** Returns the pair of the cells if `pair` is that of a finer checkerboard behind them, and otherwise `null`. */
function findPairOverCheckerboard(pair, strongEdgePairs) {
    const cellPair = findFundamentalPair(strongEdgePairs);
    const isSkipped = strongEdgePairs
        .filter(({ size }) => isSimilarSize(size, pair.size))
        .every(({ firstPeriodRatio }) => firstPeriodRatio < MAX_SKIPPED_PERIOD_RATIO);
    return isSkipped && cellPair !== null && canBeDetailOf(pair, cellPair) ? cellPair : null;
}

/**
 * Returns the approximate `[columnPitch, rowPitch]` in pixels, or `null` when the edges do not repeat.
 * `views` holds the rectified `{ edges, width }` of both axes.
 */
export async function selectPitches(views, scheduler) {
    const pair = findFundamentalPair(await listPitchPairs(views, 0, scheduler.createStage(0, 0.5)));
    const strongEdgePairs = await listPitchPairs(views, MAX_CHECKERBOARD_CONTRAST, scheduler.createStage(0.5, 1));
    if (pair === null || (pair.size <= MAX_ARTIFACT_PITCH && strongEdgePairs.length === 0)) {
        return findFundamentalPair(strongEdgePairs)?.pitches ?? null;
    }
    return (findPairOverCheckerboard(pair, strongEdgePairs) ?? pair).pitches;
}
