// `cornerPoints` is four `{ x, y }`, clockwise from the top left.

export function getRectangleCorners({ left, top, right, bottom }) {
    return [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
    ];
}

export function getDistance(a, b) {
    return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Returns the mean length of each pair of opposite sides. */
export function getQuadrilateralSize([topLeft, topRight, bottomRight, bottomLeft]) {
    return {
        width: (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2,
        height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
    };
}

/** Returns whether the outline turns clockwise at every corner. Only such an outline is a rectangle in perspective. */
export function isConvexQuadrilateral(cornerPoints) {
    'worklet';
    return cornerPoints.every((point, index) => {
        const previous = cornerPoints[(index + 3) % 4];
        const next = cornerPoints[(index + 1) % 4];
        return (point.x - previous.x) * (next.y - point.y) > (point.y - previous.y) * (next.x - point.x);
    });
}
