/**
 * Returns `{ color, cellValue, beadCount, markedCount }` for each color that the pattern uses, in palette order.
 * `markedCount` is 0 for a pattern without `progress`.
 */
export function countBeads({ cells, palette, progress = new Uint8Array(cells.length) }) {
    const beadCounts = new Uint32Array(palette.length + 1);
    const markedCounts = new Uint32Array(palette.length + 1);
    const cellCount = cells.length;
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        const cellValue = cells[cellIndex];
        beadCounts[cellValue]++;
        if (progress[cellIndex] === 1) {
            markedCounts[cellValue]++;
        }
    }
    return palette
        .map((color, paletteIndex) => {
            const cellValue = paletteIndex + 1;
            return { color, cellValue, beadCount: beadCounts[cellValue], markedCount: markedCounts[cellValue] };
        })
        .filter(({ beadCount }) => beadCount > 0);
}
