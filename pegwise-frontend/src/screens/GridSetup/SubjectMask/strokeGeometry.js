import { clampNumber } from '../../../core/math/clampNumber.js';

/** The editor pans and zooms the photo as a grid with this many units along its longer side. */
export const GRID_LENGTH = 40;

// A thousandth of the image is finer than a mask pixel, and keeps stored strokes short.
const POINT_PRECISION = 1000;

export function getPhotoGridSize({ width, height }) {
    const scale = GRID_LENGTH / Math.max(width, height);
    return { width: width * scale, height: height * scale };
}

/** Converts a grid point to the nearest point on the image, in fractions of its size. */
export function getImagePoint({ x, y }, gridSize) {
    const roundFraction = (fraction) => Math.round(clampNumber(fraction, 0, 1) * POINT_PRECISION) / POINT_PRECISION;
    return { x: roundFraction(x / gridSize.width), y: roundFraction(y / gridSize.height) };
}

/** Returns `false` for a point that `getImagePoint` moved onto the border of the image. */
export function isInsideImage({ x, y }) {
    return x > 0 && x < 1 && y > 0 && y < 1;
}

/** Returns the SVG path through `points`, in grid units. The first point repeats, so that a tap draws a dot. */
export function formatStrokePath(points, gridSize) {
    const coordinates = [points[0], ...points].map(({ x, y }) => `${x * gridSize.width} ${y * gridSize.height}`);
    return `M${coordinates.join('L')}`;
}
