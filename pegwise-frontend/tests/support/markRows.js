import { formatPatternRows } from './createTestProject.js';

/** Returns `progress` from one string per row, in which `x` is a marked cell. */
export function parseMarkRows(rows) {
    return Uint8Array.from(rows.join(''), (character) => (character === 'x' ? 1 : 0));
}

/** The inverse of `parseMarkRows`. */
export function formatMarkRows(pattern) {
    return formatPatternRows({ ...pattern, cells: pattern.progress }).map((row) => row.replaceAll('1', 'x'));
}
