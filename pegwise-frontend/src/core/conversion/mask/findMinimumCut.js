const UNREACHABLE = -1;

/** Fills `distances` with the residual path length to the nearest deficit, and returns the regions in that order. */
function sortByDeficitDistance({ arcsByRegion, targets }, residuals, excesses, distances) {
    const regionCount = excesses.length;
    const order = [];
    distances.fill(UNREACHABLE);
    for (let regionIndex = 0; regionIndex < regionCount; regionIndex++) {
        if (excesses[regionIndex] < 0) {
            distances[regionIndex] = 0;
            order.push(regionIndex);
        }
    }
    for (let position = 0; position < order.length; position++) {
        const regionIndex = order[position];
        const arcs = arcsByRegion[regionIndex];
        for (let offset = 0; offset < arcs.length; offset++) {
            const neighborIndex = targets[arcs[offset]];
            if (distances[neighborIndex] === UNREACHABLE && residuals[arcs[offset] ^ 1] > 0) {
                distances[neighborIndex] = distances[regionIndex] + 1;
                order.push(neighborIndex);
            }
        }
    }
    return order;
}

/**
 * Returns a label per region, 1 or 0, that minimizes the total cost. A region pays the magnitude of its score when its
 * label disagrees with the sign (positive favors 1), and neighbors with different labels pay their arc's capacity.
 * This is the push-relabel maximum flow, with a global relabeling before each round of pushes.
 */
export function findMinimumCut(graph, scores, capacities) {
    const { arcsByRegion, targets } = graph;
    const excesses = scores.slice();
    const residuals = capacities.slice();
    const distances = new Int32Array(scores.length);

    function pushExcess(regionIndex) {
        const arcs = arcsByRegion[regionIndex];
        for (let offset = 0; offset < arcs.length && excesses[regionIndex] > 0; offset++) {
            const arc = arcs[offset];
            if (distances[targets[arc]] === distances[regionIndex] - 1) {
                const flow = Math.min(excesses[regionIndex], residuals[arc]);
                residuals[arc] -= flow;
                residuals[arc ^ 1] += flow;
                excesses[regionIndex] -= flow;
                excesses[targets[arc]] += flow;
            }
        }
    }

    let hasPushed = true;
    while (hasPushed) {
        hasPushed = false;
        const order = sortByDeficitDistance(graph, residuals, excesses, distances);
        for (let position = order.length - 1; distances[order[position]] > 0; position--) {
            if (excesses[order[position]] > 0) {
                pushExcess(order[position]);
                hasPushed = true;
            }
        }
    }
    return distances.map((distance) => (distance === UNREACHABLE ? 1 : 0));
}
