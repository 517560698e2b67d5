/** Returns the Euclidean distance between the mean Lab colors of two regions. */
export function getRegionDifference(first, second) {
    return Math.hypot(first.lightness - second.lightness, first.a - second.a, first.b - second.b);
}
