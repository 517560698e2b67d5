export const UPRIGHT_FAMILY = { slope: 0, convergence: 0 };

/**
 * Projects the edges of `scan` along a line family onto the x axis. The line of the family that crosses the axis at
 * `x0` is `x = x0 + (slope + convergence * x0) * y`: parallel lines in perspective have this form.
 * Returns one histogram of edge weight for each polarity, with a bin per pixel and `x0 = 0` at the center.
 */
export function createEdgeProfile({ width, scanlines }, { slope, convergence }) {
    const profile = [new Float32Array(width), new Float32Array(width)];
    scanlines.forEach(({ y, edges }) => {
        const scale = 1 / (1 + convergence * y);
        const offset = width / 2 - slope * y * scale;
        for (let index = 0; index < edges.length; index++) {
            const edge = edges[index];
            const position = edge.x * scale + offset;
            if (position >= 0 && position < width - 1) {
                const histogram = profile[edge.polarity];
                const bin = position | 0;
                const nextBinWeight = (position - bin) * edge.weight;
                histogram[bin] += edge.weight - nextBinWeight;
                histogram[bin + 1] += nextBinWeight;
            }
        }
    });
    return profile;
}

/** Returns the edge profile of `edges`, whose lines are already vertical. */
export function createUprightProfile(edges, width) {
    return createEdgeProfile({ width, scanlines: [{ y: 0, edges }] }, UPRIGHT_FAMILY);
}

/** Returns the square root of `profile`, in which many short lines outweigh a long one such as a title bar's border. */
export function compressProfile(profile) {
    return profile.map((histogram) => histogram.map(Math.sqrt));
}
