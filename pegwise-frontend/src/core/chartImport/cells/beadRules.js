import { getMedian, getQuantile } from '../statistics.js';

// Each rule serves one type of chart. It returns `(cellIndex) => evidence` for a cell that is pale enough to be empty,
// where 1 or more means a bead. `chart` is the result of `describeChart`.

// The least texture that a code, hole, peg or checkerboard adds to a cell.
export const MIN_MARK = 7;

// On a light page, a stronger mark is a code or hole, since the pegs and checkerboards of empty cells are pale.
export const MAX_EMPTY_MARK = 30;

// This quantile of the pale cells must have less than this share of the beads' mark. Otherwise they are all white beads.
const EMPTY_MARK_QUANTILE = 0.1;
const MAX_EMPTY_MARK_RATIO = 0.65;

// The mark of a code lies at least this far along the way from that of an empty cell to that of a colored bead. A cell
// that is clearly darker than the background may have a white code, which is fainter.
const MIN_CODE_MARK_FRACTION = 0.42;
const MIN_FAINT_CODE_MARK_FRACTION = 0.15;
const MIN_FAINT_CODE_DISTANCE = 25;

// A white round bead shows only its outline, which must exceed this plus a multiple of the mark of an empty cell.
const MIN_OUTLINE_MARK = 5;
const EMPTY_MARK_MULTIPLE = 1.5;

// Empty cells have pegs when this quantile of the border cells has this contrast. A bead has less than this share of it.
const PEG_QUANTILE = 0.25;
const MIN_PEG_CONTRAST = 35;
const MAX_COVERED_PEG_RATIO = 0.3;

/** Beads have codes, so a cell without one is empty, even under a shadow or watermark. */
export function createCodedBeadRule({ background, measureMark, paleIndices, beadMark }) {
    const lowMark = getQuantile(paleIndices.map(measureMark), EMPTY_MARK_QUANTILE);
    const emptyMark = lowMark < MAX_EMPTY_MARK_RATIO * beadMark ? lowMark : 0;
    return (cellIndex) => {
        const canBeFaint = background.getDistance(cellIndex) > MIN_FAINT_CODE_DISTANCE;
        const fraction = canBeFaint ? MIN_FAINT_CODE_MARK_FRACTION : MIN_CODE_MARK_FRACTION;
        return measureMark(cellIndex) / (emptyMark + fraction * (beadMark - emptyMark));
    };
}

/** Beads are round, so each has an outline or hole that an empty cell lacks, has another shade, or covers a peg. */
export function createRoundBeadRule({ background, measureMark, measurePeg, getColorEvidence }) {
    const borderMark = getMedian(background.borderIndices.map(measureMark));
    const isBorderEmpty = background.isDarkPage || borderMark <= MAX_EMPTY_MARK;
    const minBeadMark = MIN_OUTLINE_MARK + (isBorderEmpty ? EMPTY_MARK_MULTIPLE * borderMark : 0);
    const pegContrast = getQuantile(background.borderIndices.map(measurePeg), PEG_QUANTILE);
    const hasPegs = isBorderEmpty && pegContrast >= MIN_PEG_CONTRAST;
    const getPegEvidence = (cellIndex) => (hasPegs ? (MAX_COVERED_PEG_RATIO * pegContrast) / measurePeg(cellIndex) : 0);
    return (cellIndex) =>
        Math.max(measureMark(cellIndex) / minBeadMark, getColorEvidence(cellIndex), getPegEvidence(cellIndex));
}

/** Beads are plain squares. Empty cells either have a peg or checkerboard, or differ from beads only in color. */
export function createPlainBeadRule({ background, measureTexture, getColorEvidence, coloredIndices }) {
    const beadTexture = getMedian(coloredIndices.map(measureTexture));
    const emptyTexture = getMedian(background.borderIndices.map(measureTexture));
    if (emptyTexture <= beadTexture + MIN_MARK) {
        return getColorEvidence;
    }
    const maxBeadTexture = (emptyTexture + beadTexture) / 2;
    return (cellIndex) => maxBeadTexture / measureTexture(cellIndex);
}
