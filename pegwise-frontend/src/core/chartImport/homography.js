import { getRectangleCorners } from './quadrilateral.js';

// A homography is a 3 × 3 matrix in row-major order. It maps one plane to another in perspective.
// The worklets also run on the UI thread, while a corner of the grid is dragged.

/** Returns the point to which `homography` maps (`x`, `y`). */
export function projectPoint(homography, x, y) {
    'worklet';
    const depth = homography[6] * x + homography[7] * y + homography[8];
    return {
        x: (homography[0] * x + homography[1] * y + homography[2]) / depth,
        y: (homography[3] * x + homography[4] * y + homography[5]) / depth,
    };
}

/** Returns the projected corners of a rectangle, clockwise from its top left. */
export function projectRectangle(homography, rectangle) {
    return getRectangleCorners(rectangle).map(({ x, y }) => projectPoint(homography, x, y));
}

/** Returns the homography that applies `inner`, then `outer`. */
export function composeHomographies(outer, inner) {
    'worklet';
    return outer.map((_, index) => {
        const column = index % 3;
        const rowOffset = index - column;
        return (
            outer[rowOffset] * inner[column] +
            outer[rowOffset + 1] * inner[column + 3] +
            outer[rowOffset + 2] * inner[column + 6]
        );
    });
}

/** Returns the adjugate matrix. It equals the inverse up to a scale factor, which cancels in projection. */
export function invertHomography(homography) {
    const getEntry = (row, column) => homography[(row % 3) * 3 + (column % 3)];
    return homography.map((_, index) => {
        const row = index % 3;
        const column = Math.floor(index / 3);
        return (
            getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
            getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1)
        );
    });
}

/** Returns the homography that scales each axis, then translates. */
export function createScaleHomography({ scaleX = 1, scaleY = 1, offsetX = 0, offsetY = 0 }) {
    'worklet';
    return [scaleX, 0, offsetX, 0, scaleY, offsetY, 0, 0, 1];
}

/** Returns `homography` with its input axes exchanged, so that code written for columns also serves rows. */
export function swapInputAxes(homography) {
    return composeHomographies(homography, [0, 1, 0, 1, 0, 0, 0, 0, 1]);
}

/**
 * Returns the homography from the cell coordinates of `grid` to pixels.
 * The square-to-quadrilateral formula is from Heckbert, "Fundamentals of Texture Mapping and Image Warping" (1989).
 */
export function createGridHomography({ columnCount, rowCount, cornerPoints }) {
    'worklet';
    const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
    const rightSide = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
    const bottomSide = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
    const skew = { x: topLeft.x - topRight.x - bottomSide.x, y: topLeft.y - topRight.y - bottomSide.y };
    const determinant = rightSide.x * bottomSide.y - bottomSide.x * rightSide.y;
    const depthX = (skew.x * bottomSide.y - bottomSide.x * skew.y) / determinant;
    const depthY = (rightSide.x * skew.y - skew.x * rightSide.y) / determinant;
    const getRow = (axis) => [
        topRight[axis] * (1 + depthX) - topLeft[axis],
        bottomLeft[axis] * (1 + depthY) - topLeft[axis],
        topLeft[axis],
    ];
    return composeHomographies(
        [...getRow('x'), ...getRow('y'), depthX, depthY, 1],
        createScaleHomography({ scaleX: 1 / columnCount, scaleY: 1 / rowCount }),
    );
}
