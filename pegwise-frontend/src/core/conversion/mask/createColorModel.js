const BIN_SIZE = 6;
// Larger than any bin coordinate's range, so that three coordinates pack into one key without overlap.
const KEY_STRIDE = 128;
// The weight of a neighboring bin along one axis, relative to the bin itself.
const NEIGHBOR_WEIGHT = 0.3;
// The density of a color that a class does not contain. It bounds the log-likelihood ratio.
const MIN_DENSITY = 0.001;

const KERNEL = [-1, 0, 1].flatMap((stepL) =>
    [-1, 0, 1].flatMap((stepA) =>
        [-1, 0, 1].map((stepB) => ({
            keyOffset: getBinKey(stepL, stepA, stepB),
            weight: NEIGHBOR_WEIGHT ** (Math.abs(stepL) + Math.abs(stepA) + Math.abs(stepB)),
        })),
    ),
);

function getBinKey(binL, binA, binB) {
    return (binL * KEY_STRIDE + binA) * KEY_STRIDE + binB;
}

/** Returns a model that tells two sets of `regions` apart by their smoothed Lab histograms. */
export function createColorModel(regions) {
    const regionKeys = regions.map(({ lightness, a, b }) =>
        getBinKey(Math.round(lightness / BIN_SIZE), Math.round(a / BIN_SIZE), Math.round(b / BIN_SIZE)),
    );
    const binKeys = [...new Set(regionKeys)];
    const binIndexByKey = new Map(binKeys.map((key, binIndex) => [key, binIndex]));
    const binIndices = regionKeys.map((key) => binIndexByKey.get(key));
    const neighborsByBin = binKeys.map((key) =>
        KERNEL.filter(({ keyOffset }) => binIndexByKey.has(key + keyOffset)).map(({ keyOffset, weight }) => ({
            binIndex: binIndexByKey.get(key + keyOffset),
            weight,
        })),
    );

    function getDensities(regionWeights) {
        const histogram = new Float64Array(binKeys.length);
        let totalWeight = Number.MIN_VALUE;
        regionWeights.forEach((weight, regionIndex) => {
            histogram[binIndices[regionIndex]] += weight;
            totalWeight += weight;
        });
        return neighborsByBin.map(
            (neighbors) =>
                MIN_DENSITY +
                neighbors.reduce((sum, { binIndex, weight }) => sum + weight * histogram[binIndex], 0) / totalWeight,
        );
    }

    return {
        /** Returns each region's log-likelihood ratio: positive where its color is more common in the subject. */
        getColorScores(subjectWeights, backgroundWeights) {
            const subjectDensities = getDensities(subjectWeights);
            const backgroundDensities = getDensities(backgroundWeights);
            return binIndices.map((binIndex) => Math.log(subjectDensities[binIndex] / backgroundDensities[binIndex]));
        },
    };
}
