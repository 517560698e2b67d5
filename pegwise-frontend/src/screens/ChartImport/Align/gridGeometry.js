import { createGridHomography, projectPoint } from '../../../core/chartImport/homography.js';
import { clampNumber } from '../../../core/math/clampNumber.js';

// These run on the UI thread. `transform` is `{ x, y, scale }`, from image pixels to canvas points.

export const MAGNIFIER_RADIUS = 56;
const MAGNIFIER_MARGIN = MAGNIFIER_RADIUS + 6;
const MAGNIFIER_DISTANCE = MAGNIFIER_RADIUS + 44;

export function getCanvasPoint(transform, imagePoint) {
    'worklet';
    return { x: transform.x + imagePoint.x * transform.scale, y: transform.y + imagePoint.y * transform.scale };
}

/** Returns SVG path data through `points`. */
export function formatPolyline(points) {
    'worklet';
    return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

/** Returns SVG path data of the lines between the cells of `grid`, in image pixels. */
export function formatGridLines(grid) {
    'worklet';
    const { columnCount, rowCount } = grid;
    const homography = createGridHomography(grid);
    let path = 'M0 0';
    for (let column = 1; column < columnCount; column++) {
        path += formatPolyline([projectPoint(homography, column, 0), projectPoint(homography, column, rowCount)]);
    }
    for (let row = 1; row < rowCount; row++) {
        path += formatPolyline([projectPoint(homography, 0, row), projectPoint(homography, columnCount, row)]);
    }
    return path;
}

/** Returns the center of the magnifier: above the finger, or beside it where the canvas has no room above. */
export function getMagnifierCenter(fingerPoint, { width }) {
    'worklet';
    const hasRoomAbove = fingerPoint.y - MAGNIFIER_DISTANCE >= MAGNIFIER_MARGIN;
    const sideOffset = fingerPoint.x < width / 2 ? MAGNIFIER_DISTANCE : -MAGNIFIER_DISTANCE;
    return {
        x: clampNumber(fingerPoint.x + (hasRoomAbove ? 0 : sideOffset), MAGNIFIER_MARGIN, width - MAGNIFIER_MARGIN),
        y: Math.max(fingerPoint.y - MAGNIFIER_DISTANCE, MAGNIFIER_MARGIN),
    };
}
