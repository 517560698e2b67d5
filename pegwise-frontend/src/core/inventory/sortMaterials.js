const DIGIT_RUN_WIDTH = 8;

function padDigitRuns(text) {
    return text.replace(/\d+/g, (digits) => digits.padStart(DIGIT_RUN_WIDTH, '0'));
}

/** Compares in natural order, so that A2 sorts before A10. */
function compareTexts(first, second) {
    return padDigitRuns(first) < padDigitRuns(second) ? -1 : 1;
}

const COMPARATORS = {
    code: (first, second) => compareTexts(first.color.code, second.color.code),
    label: (first, second) => compareTexts(first.color.label, second.color.label),
    count: (first, second) => second.beadCount - first.beadCount || COMPARATORS.code(first, second),
};

/** Returns a sorted copy of `[{ color, beadCount }]`. `sortKey` is `'count'` (largest first), `'code'` or `'label'`. */
export function sortMaterials(materials, sortKey) {
    return [...materials].sort(COMPARATORS[sortKey]);
}
