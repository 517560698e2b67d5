/** Returns the cells of the line from `from` to `to`, both included. Consecutive cells share an edge or a corner. */
export function getLineCells(from, to) {
    const stepCount = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
    const lineCells = [{ x: from.x, y: from.y }];
    for (let step = 1; step <= stepCount; step++) {
        lineCells.push({
            x: from.x + Math.round(((to.x - from.x) * step) / stepCount),
            y: from.y + Math.round(((to.y - from.y) * step) / stepCount),
        });
    }
    return lineCells;
}
