import { mapInSteps } from '../mapInSteps.js';
import { findHighestScoring } from '../statistics.js';
import { createUprightProfile } from './createEdgeProfile.js';
import { findPitchCandidates } from './findPitchCandidates.js';

// Cells are square, apart from foreshortening and stretched reposts.
const MAX_ASPECT_RATIO = 1.35;

// A fraction of the true pitch repeats much worse after one or two periods than after three or four.
const MIN_FIRST_PERIOD_RATIO = 0.6;

// Multiples of the pitch score at least as well as the pitch, so the smallest pair above this share of the best wins.
const MIN_RELATIVE_SCORE = 0.4;
const MIN_SCORE = 0.12;

// A better pair overrules a smaller one when it is this far from a whole multiple, or its first period ratio
// is this much higher.
const MAX_MULTIPLE_ERROR = 0.12;
const MIN_PERIOD_RATIO_GAIN = 1 / 3;

// A pitch up to the size of a JPEG block that only weak edges show is an artifact of compression.
const MAX_ARTIFACT_PITCH = 8.1;

// The squares of a checkerboard background differ by less than this in luma, and up to four of them span a cell.
const MAX_CHECKERBOARD_CONTRAST = 64;
const MAX_CHECKERBOARD_RATIO = 4.4;

// The strong edges skip the checkerboard's pitch when their first period ratio is below this.
const MAX_SKIPPED_PERIOD_RATIO = 0.35;

function getSizeRatio(a, b) {
    return Math.max(a / b, b / a);
}

function createPair(column, row) {
    const [first, second, third, fourth] = column.correlations.map((value, index) => value + row.correlations[index]);
    return {
        pitches: [column.pitch, row.pitch],
        size: Math.sqrt(column.pitch * row.pitch),
        score: Math.sqrt(column.score * row.score) / getSizeRatio(column.pitch, row.pitch),
        firstPeriodRatio: Math.min(first, second) / Math.max(second, third, fourth, Number.EPSILON),
    };
}

/** Returns the combinations of a column pitch and a row pitch at which the edges above `minContrast` repeat. */
async function listPitchPairs(views, minContrast, scheduler) {
    function findCandidates({ edges, width }) {
        const includedEdges = edges.filter(({ contrast }) => contrast > minContrast);
        return findPitchCandidates(createUprightProfile(includedEdges, width));
    }
    const [columnCandidates, rowCandidates] = await mapInSteps(views, findCandidates, scheduler);
    return columnCandidates.flatMap((column) =>
        rowCandidates
            .filter((row) => getSizeRatio(column.pitch, row.pitch) < MAX_ASPECT_RATIO)
            .map((row) => createPair(column, row))
            .filter(({ score }) => score >= MIN_SCORE),
    );
}

/** Returns whether `other` is a few times larger and repeats better, and either more evenly or out of step. */
function isContradictedBy(pair, other) {
    const ratio = other.size / pair.size;
    const isNearby = ratio > MAX_ASPECT_RATIO && ratio < MAX_CHECKERBOARD_RATIO;
    const isOutOfStep = Math.abs(ratio - Math.round(ratio)) > MAX_MULTIPLE_ERROR;
    const isMoreEven = other.firstPeriodRatio - pair.firstPeriodRatio > MIN_PERIOD_RATIO_GAIN;
    return isNearby && other.score > pair.score && (isOutOfStep || isMoreEven);
}

function findFundamentalPair(pairs) {
    const periodicPairs = pairs.filter(({ firstPeriodRatio }) => firstPeriodRatio > MIN_FIRST_PERIOD_RATIO);
    const minScore = MIN_RELATIVE_SCORE * Math.max(...periodicPairs.map(({ score }) => score));
    const strongPairs = periodicPairs.filter(
        (pair) => pair.score >= minScore && !periodicPairs.some((other) => isContradictedBy(pair, other)),
    );
    const minSize = Math.min(...strongPairs.map(({ size }) => size));
    const smallestPairs = strongPairs.filter(({ size }) => size < minSize * MAX_ASPECT_RATIO);
    return findHighestScoring(smallestPairs, ({ score }) => score);
}

/** Returns the pair of the cells if `pair` is that of a finer checkerboard behind them, and otherwise `null`. */
function findPairOverCheckerboard(pair, strongEdgePairs) {
    const cellPair = findFundamentalPair(strongEdgePairs);
    const isSkipped = strongEdgePairs
        .filter(({ size }) => getSizeRatio(size, pair.size) < MAX_ASPECT_RATIO)
        .every(({ firstPeriodRatio }) => firstPeriodRatio < MAX_SKIPPED_PERIOD_RATIO);
    const isCoarser =
        cellPair !== null && cellPair.size > pair.size && cellPair.size < pair.size * MAX_CHECKERBOARD_RATIO;
    return isSkipped && isCoarser ? cellPair : null;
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
