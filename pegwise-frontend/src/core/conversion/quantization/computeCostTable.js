/**
 * Returns `{ colors, costs }`, where `costs[colorIndex][sampleIndex]` is the weighted error of giving that color to a
 * sample. A sample is `{ lab, weight }` and stands for a group of similar cells.
 */
export async function computeCostTable(samples, colors, getDifference, scheduler) {
    const costs = [];
    await scheduler.runSteps(colors.length, (colorIndex) => {
        const beadLab = colors[colorIndex].lab;
        costs.push(new Float32Array(samples.map(({ lab, weight }) => weight * getDifference(lab, beadLab))));
    });
    return { colors, costs };
}
