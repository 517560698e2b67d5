const SAMPLE_COUNT = 1500;
const ITERATION_COUNT = 4;
// A step of this fraction of the pixels spreads the samples evenly for any image width.
const GOLDEN_RATIO_FRACTION = (Math.sqrt(5) - 1) / 2;
// A difference of hue counts this many times as much as one of level. In shadows, hues differ by few RGB steps.
const CHROMA_WEIGHT = 1.2;
const SHADOW_CHROMA_WEIGHT = 3.5;
const MAX_SHADOW_CHANNEL_SUM = 300;
// A nose, a muzzle or a pupil is too small to form a cluster, and without these would take the background hue.
const FIXED_GRAYS = [
    [16, 16, 16],
    [46, 46, 46],
    [80, 80, 76],
    [108, 104, 88],
    [138, 132, 112],
];

function getColorDistance(color, red, green, blue) {
    const greenOffset = color[1] - green;
    const redChroma = color[0] - red - greenOffset;
    const blueChroma = color[2] - blue - greenOffset;
    const levelOffset = greenOffset + (redChroma + blueChroma) / 4;
    const chromaWeight = red + green + blue > MAX_SHADOW_CHANNEL_SUM ? CHROMA_WEIGHT : SHADOW_CHROMA_WEIGHT;
    return levelOffset * levelOffset + chromaWeight * (redChroma * redChroma + (blueChroma * blueChroma) / 2);
}

/** Returns the index in `colors` (each `[red, green, blue]`) of the one nearest to the given channels. */
export function findNearestFillIndex(colors, red, green, blue) {
    let nearestIndex = 0;
    let minDistance = Infinity;
    for (let colorIndex = 0; colorIndex < colors.length; colorIndex++) {
        const distance = getColorDistance(colors[colorIndex], red, green, blue);
        if (distance < minDistance) {
            nearestIndex = colorIndex;
            minDistance = distance;
        }
    }
    return nearestIndex;
}

function sampleVisibleColors({ reds, greens, blues, alphas }) {
    const visibleIndices = [];
    alphas.forEach((alpha, index) => alpha > 0 && visibleIndices.push(index));
    return Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
        const fraction = (sampleIndex * GOLDEN_RATIO_FRACTION) % 1;
        const index = visibleIndices[Math.floor(fraction * visibleIndices.length)] ?? 0;
        return [reds[index], greens[index], blues[index]];
    });
}

/** Each seed is the sample farthest from the earlier seeds, so a rare color such as an iris gets its own. */
async function chooseSeeds(samples, seedCount, scheduler) {
    const seeds = [samples[0]];
    let distances = samples.map(() => Infinity);
    await scheduler.runSteps(seedCount - 1, (seedIndex) => {
        const [red, green, blue] = seeds[seedIndex];
        distances = samples.map((sample, index) =>
            Math.min(distances[index], getColorDistance(sample, red, green, blue)),
        );
        seeds.push(samples[distances.indexOf(Math.max(...distances))]);
    });
    return seeds;
}

function moveToMeans(colors, samples) {
    const clusters = colors.map(() => []);
    samples.forEach((sample) => clusters[findNearestFillIndex(colors, sample[0], sample[1], sample[2])].push(sample));
    return clusters
        .filter((cluster) => cluster.length > 0)
        .map((cluster) =>
            [0, 1, 2].map((channel) => cluster.reduce((sum, sample) => sum + sample[channel], 0) / cluster.length),
        );
}

/** Returns up to `colorCount` k-means colors of the visible pixels and `FIXED_GRAYS`, each `[red, green, blue]`. */
export async function findFillColors(channels, colorCount, scheduler) {
    const samples = sampleVisibleColors(channels);
    let colors = await chooseSeeds(samples, colorCount, scheduler.createStage(0, 0.3));
    await scheduler.createStage(0.3, 1).runSteps(ITERATION_COUNT, () => {
        colors = moveToMeans(colors, samples);
    });
    return [...colors, ...FIXED_GRAYS];
}
