/** Divides `itemCount` items into `sampleCount` equal intervals, and returns the index at the center of each. */
export function getSampleIndices(itemCount, sampleCount) {
    return Int32Array.from({ length: sampleCount }, (_, index) =>
        Math.floor(((index + 0.5) * itemCount) / sampleCount),
    );
}
