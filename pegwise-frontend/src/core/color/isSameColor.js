/** Returns whether two palette colors are the same bead. */
export function isSameColor(firstColor, secondColor) {
    return firstColor.code === secondColor.code && firstColor.brandId === secondColor.brandId;
}
