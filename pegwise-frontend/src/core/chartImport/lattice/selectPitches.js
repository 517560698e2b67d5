import { findHighestScoring } from '../statistics.js';
import { createUprightProfile } from './createEdgeProfile.js';
import { findPitchCandidates } from './findPitchCandidates.js';

// Cells are square, apart from foreshortening and stretched reposts.
const MAX_ASPECT_RATIO = 1.35;

// A fraction of the true pitch repeats much worse after one or two periods than after three or four.
const MIN_FIRST_PERIOD_RATIO = 0.6;

// Multiples of the pitch score at least as well as the pitch, so the smallest pair above this share of the best wins.
const MIN_RELATIVE_SCORE = 0.3;
const MIN_SCORE = 0.12;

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
function listPitchPairs(views, minContrast) {
    const [columnCandidates, rowCandidates] = views.map(({ edges, width }) => {
        const includedEdges = edges.filter(({ contrast }) => contrast > minContrast);
        return findPitchCandidates(createUprightProfile(includedEdges, width));
    });
    return columnCandidates.flatMap((column) =>
        rowCandidates
            .filter((row) => getSizeRatio(column.pitch, row.pitch) < MAX_ASPECT_RATIO)
            .map((row) => createPair(column, row))
            .filter(({ score }) => score >= MIN_SCORE),
    );
}

function findFundamentalPair(pairs) {
    const periodicPairs = pairs.filter(({ firstPeriodRatio }) => firstPeriodRatio > MIN_FIRST_PERIOD_RATIO);
    const minScore = MIN_RELATIVE_SCORE * Math.max(...periodicPairs.map(({ score }) => score));
    const strongPairs = periodicPairs.filter(({ score }) => score >= minScore);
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
export function selectPitches(views) {
    const pair = findFundamentalPair(listPitchPairs(views, 0));
    const strongEdgePairs = listPitchPairs(views, MAX_CHECKERBOARD_CONTRAST);
    if (pair === null) {
        return findFundamentalPair(strongEdgePairs)?.pitches ?? null;
    }
    return (findPairOverCheckerboard(pair, strongEdgePairs) ?? pair).pitches;
}
