/** Returns the smallest rectangle that contains both cells. */
export function getBoundingArea(from, to) {
    return {
        x: Math.min(from.x, to.x),
        y: Math.min(from.y, to.y),
        width: Math.abs(to.x - from.x) + 1,
        height: Math.abs(to.y - from.y) + 1,
    };
}

export function getRectangleRuns({ x, y, width, height }) {
    return Array.from({ length: height }, (_, row) => ({ y: y + row, left: x, right: x + width - 1 }));
}

/** Returns one run per row of the filled ellipse that touches all four sides of the rectangle. */
export function getEllipseRuns({ x, y, width, height }) {
    const maxInset = Math.floor((width - 1) / 2);
    return Array.from({ length: height }, (_, row) => {
        const centerDistance = Math.abs(row - (height - 1) / 2);
        const widthFraction = centerDistance < 1 ? 1 : Math.sqrt(1 - (centerDistance / (height / 2)) ** 2);
        const inset = Math.min(Math.round((width / 2) * (1 - widthFraction)), maxInset);
        return { y: y + row, left: x + inset, right: x + width - 1 - inset };
    });
}

/** Returns the border of a filled convex shape, which `runs` gives as one run per row from the top. */
export function getBorderRuns(runs) {
    return runs.flatMap((run, row) => {
        const above = runs[row - 1];
        const below = runs[row + 1];
        if (!above || !below) {
            return [run];
        }
        return [
            { ...run, right: Math.max(run.left, above.left - 1, below.left - 1) },
            { ...run, left: Math.min(run.right, above.right + 1, below.right + 1) },
        ];
    });
}

/** Returns the runs that a round brush of diameter `brushSize` covers while its center moves along `runs`. */
export function dilateRuns(runs, brushSize) {
    const offset = -Math.floor((brushSize - 1) / 2);
    const brushRuns = getEllipseRuns({ x: offset, y: offset, width: brushSize, height: brushSize });
    return runs.flatMap((run) =>
        brushRuns.map(({ y, left, right }) => ({ y: run.y + y, left: run.left + left, right: run.right + right })),
    );
}
