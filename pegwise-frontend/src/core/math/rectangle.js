/* A rectangle is `{ x, y, width, height }`. The canvas also calls the worklets on the UI thread. */

/** Returns the overlap of two rectangles. Its width or height is 0 when they are disjoint. */
export function intersectRectangles(a, b) {
    'worklet';
    const x = Math.max(a.x, b.x);
    const y = Math.max(a.y, b.y);
    return {
        x,
        y,
        width: Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x),
        height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y),
    };
}

export function hasOverlap(a, b) {
    const { width, height } = intersectRectangles(a, b);
    return width > 0 && height > 0;
}

/** Returns the smallest rectangle that contains both. */
export function uniteRectangles(a, b) {
    const x = Math.min(a.x, b.x);
    const y = Math.min(a.y, b.y);
    return {
        x,
        y,
        width: Math.max(a.x + a.width, b.x + b.width) - x,
        height: Math.max(a.y + a.height, b.y + b.height) - y,
    };
}

export function expandRectangle({ x, y, width, height }, margin) {
    'worklet';
    return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the smallest rectangle that contains the given one and has its edges on multiples of `step`. */
export function alignRectangle({ x, y, width, height }, step) {
    'worklet';
    const left = Math.floor(x / step) * step;
    const top = Math.floor(y / step) * step;
    return {
        x: left,
        y: top,
        width: Math.ceil((x + width) / step) * step - left,
        height: Math.ceil((y + height) / step) * step - top,
    };
}

/** The right and bottom edges are excluded, so a cell is tested by its top left corner. */
export function containsPoint({ x, y, width, height }, point) {
    'worklet';
    return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}
