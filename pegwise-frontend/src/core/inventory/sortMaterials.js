const DIGIT_RUN_WIDTH = 8;

/** Pads each run of digits, so that A2 sorts before A10. */
function getCodeSortKey({ color }) {
    return color.code.replace(/\d+/g, (digits) => digits.padStart(DIGIT_RUN_WIDTH, '0'));
}

function compareCodes(first, second) {
    return getCodeSortKey(first) < getCodeSortKey(second) ? -1 : 1;
}

function compareCounts(first, second) {
    return second.beadCount - first.beadCount || compareCodes(first, second);
}

/** Returns a sorted copy of `[{ color, beadCount }]`. `sortKey` is `'count'` (largest first) or `'code'`. */
export function sortMaterials(materials, sortKey) {
    return [...materials].sort(sortKey === 'code' ? compareCodes : compareCounts);
}
