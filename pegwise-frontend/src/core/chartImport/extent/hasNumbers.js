import { getSum } from '../../math/getSum.js';
import { getMedian, getQuantile } from '../statistics.js';
import { readCellText } from './readCellText.js';

// A row of beads of one color repeats one code. A ruler also has one color, but its texts count.

// Numbers are not legible in cells of fewer pixels.
const MIN_RULER_PITCH = 8;

// This many cells are read from each end of a line. Nearly all must have text on the same background luma.
const END_CELL_COUNT = 20;
const MIN_NUMBERED_FRACTION = 0.75;
const MAX_BACKGROUND_DIFFERENCE = 20;

// The numbers 1 to 9 are narrower than the following ones by this factor, apart from outliers such as 11.
const SINGLE_DIGIT_COUNT = 9;
const MIN_WIDTH_RATIO = 1.35;
const SINGLE_DIGIT_QUANTILE = 0.85;
const DOUBLE_DIGIT_QUANTILE = 0.35;

// Between adjacent numbers, the units change this many times as much as the tens, and by this share of their ink.
const MIN_UNITS_CHANGE_RATIO = 1.8;
const MIN_UNITS_CHANGE = 0.15;

// Single digits are narrower than they are high, and change this share of their ink in both halves.
const MAX_DIGIT_ASPECT_RATIO = 0.75;
const MIN_DIGIT_CHANGE = 0.24;

// A lower mark is a peg, which changes with its subpixel position.
const MIN_DIGIT_HEIGHT = 0.1;

function listAdjacentPairs(items) {
    return items.slice(1).map((item, index) => [items[index], item]);
}

function startsWithSingleDigits(texts) {
    const widths = texts.map(({ width }) => width);
    const singleDigitWidth = getQuantile(widths.slice(0, SINGLE_DIGIT_COUNT), SINGLE_DIGIT_QUANTILE);
    return getQuantile(widths.slice(SINGLE_DIGIT_COUNT), DOUBLE_DIGIT_QUANTILE) > MIN_WIDTH_RATIO * singleDigitWidth;
}

/** Returns 0 for equal texts and 1 for texts that share no ink. */
function getInkChange([inksA, inksB]) {
    const difference = getSum(inksA.map((ink, index) => Math.abs(ink - inksB[index])));
    return difference / Math.max(1, getSum(inksA) + getSum(inksB));
}

function hasChangingDigits(texts) {
    const tensChange = getMedian(listAdjacentPairs(texts.map(({ leftInks }) => leftInks)).map(getInkChange));
    const unitsChange = getMedian(listAdjacentPairs(texts.map(({ rightInks }) => rightInks)).map(getInkChange));
    const hasConstantTens = unitsChange > Math.max(MIN_UNITS_CHANGE, MIN_UNITS_CHANGE_RATIO * tensChange);
    const isNarrow = getMedian(texts.map(({ width, height }) => width / height)) < MAX_DIGIT_ASPECT_RATIO;
    const hasSingleDigits = isNarrow && (tensChange + unitsChange) / 2 > MIN_DIGIT_CHANGE;
    return getMedian(texts.map(({ height }) => height)) > MIN_DIGIT_HEIGHT && (hasConstantTens || hasSingleDigits);
}

function startsWithNumbers(view, cells) {
    const contents = cells.slice(0, END_CELL_COUNT).map((cell) => readCellText(view, cell));
    const lineBackground = getMedian(contents.map(({ background }) => background));
    const texts = contents.filter(
        ({ hasText, background }) => hasText && Math.abs(background - lineBackground) < MAX_BACKGROUND_DIFFERENCE,
    );
    return (
        texts.length >= MIN_NUMBERED_FRACTION * contents.length &&
        (startsWithSingleDigits(texts) || hasChangingDigits(texts))
    );
}

/** Returns whether the line of `cells` holds consecutive numbers, counted from either end. */
export function hasNumbers(view, cells) {
    return view.pitch >= MIN_RULER_PITCH && [cells, [...cells].reverse()].some((line) => startsWithNumbers(view, line));
}
