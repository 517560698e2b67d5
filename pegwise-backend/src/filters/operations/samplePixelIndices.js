import { createRandomGenerator, getSum } from '../raster/math.js';

/** Returns `sampleCount` pixel indices by stratified sampling, each as likely as its value in the field `weights`. */
export function samplePixelIndices({ data: weights }, sampleCount) {
    const getRandomFraction = createRandomGenerator();
    const stratumWeight = getSum(weights) / sampleCount;
    let pixelIndex = 0;
    let cumulativeWeight = weights[0];
    return Array.from({ length: sampleCount }, (_, sampleIndex) => {
        const targetWeight = (sampleIndex + getRandomFraction()) * stratumWeight;
        while (cumulativeWeight < targetWeight && pixelIndex < weights.length - 1) {
            pixelIndex++;
            cumulativeWeight += weights[pixelIndex];
        }
        return pixelIndex;
    });
}
