import { mapInSteps } from '../mapInSteps.js';
import { createUprightProfile } from './createEdgeProfile.js';
import { findPitchCandidates } from './findPitchCandidates.js';

// Cells are square, apart from foreshortening and stretched reposts.
const MAX_SIZE_RATIO = 1.35;

// The edges of an ordinary photo repeat this well by chance.
const MIN_SCORE = 0.12;

function getSizeRatio(a, b) {
    return Math.max(a / b, b / a);
}

export function isSimilarSize(a, b) {
    return getSizeRatio(a, b) < MAX_SIZE_RATIO;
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

/**
 * Returns the combinations of a column pitch and a row pitch at which the edges above `minContrast` repeat. A pair has
 * both `pitches`, their geometric mean `size`, a `score` of up to 1, and `firstPeriodRatio`: how well the edges repeat
 * after one or two periods, relative to the best of the first four.
 */
export async function listPitchPairs(views, minContrast, scheduler) {
    function findCandidates({ edges, width }) {
        const includedEdges = edges.filter(({ contrast }) => contrast > minContrast);
        return findPitchCandidates(createUprightProfile(includedEdges, width));
    }
    const [columnCandidates, rowCandidates] = await mapInSteps(views, findCandidates, scheduler);
    return columnCandidates.flatMap((column) =>
        rowCandidates
            .filter((row) => isSimilarSize(column.pitch, row.pitch))
            .map((row) => createPair(column, row))
            .filter(({ score }) => score >= MIN_SCORE),
    );
}
