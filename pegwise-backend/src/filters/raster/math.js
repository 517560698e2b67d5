export function clampNumber(value, min, max) {
    return Math.min(Math.max(value, min), max);
}

export function getSum(values) {
    return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 at `startValue`, 1 at `endValue`, and a smooth step between them. */
export function getSmoothStep(startValue, endValue, value) {
    const fraction = clampNumber((value - startValue) / (endValue - startValue), 0, 1);
    return fraction * fraction * (3 - 2 * fraction);
}

/** Returns 1 at an `offset` of 0, and falls as a normal distribution with `sigma` does. */
export function getGaussianWeight(offset, sigma) {
    return Math.exp(-(offset * offset) / (2 * sigma * sigma));
}

/** Returns, for each of `fractions`, the value that this fraction of `values` does not exceed. */
export function getQuantiles(values, fractions) {
    const sortedValues = Float32Array.from(values).sort();
    return fractions.map((fraction) => sortedValues[Math.round(fraction * (sortedValues.length - 1))]);
}

/** Returns the index of the item with the lowest `getCost(item)`. */
export function findMinimumIndex(items, getCost) {
    let minimumIndex = 0;
    let minimumCost = Infinity;
    for (let index = 0; index < items.length; index++) {
        const cost = getCost(items[index]);
        if (cost < minimumCost) {
            minimumIndex = index;
            minimumCost = cost;
        }
    }
    return minimumIndex;
}

const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;
const RANDOM_SEED = 123_456_789;

/** Returns a Park-Miller generator of fractions. Its seed is fixed, so equal jobs have equal results. */
export function createRandomGenerator() {
    let state = RANDOM_SEED;
    return () => {
        state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
        return state / RANDOM_MODULUS;
    };
}
