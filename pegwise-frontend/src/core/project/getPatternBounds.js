/** Returns the rectangle of all the cells of `pattern`. */
export function getPatternBounds({ widthCells, heightCells }) {
    return { x: 0, y: 0, width: widthCells, height: heightCells };
}
