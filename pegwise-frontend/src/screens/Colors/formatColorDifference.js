export function formatColorDifference(difference) {
    return `ΔE ${difference.toFixed(1)}`;
}
