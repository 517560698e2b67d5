/** Caches `compute(column, row)` for the cells of `lattice` and their neighbors. */
export function memoizeByCell({ columnCount }, compute) {
    const cache = new Map();
    const rowStride = 2 * columnCount;
    return (column, row) => {
        const key = row * rowStride + column;
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(column, row);
            cache.set(key, value);
        }
        return value;
    };
}
