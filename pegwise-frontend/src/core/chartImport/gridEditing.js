import { clampNumber } from '../math/clampNumber.js';
import { DEFAULT_BOARD } from '../project/defaults.js';
import { GRID_SIZE_RANGE } from '../project/limits.js';
import { getRectangleCorners, isConvexQuadrilateral } from './quadrilateral.js';

const MANUAL_MARGIN_FRACTION = 0.1;

/** Returns the nearest valid number of columns or rows. */
export function roundCellCount(count) {
    'worklet';
    return clampNumber(Math.round(count), GRID_SIZE_RANGE.min, GRID_SIZE_RANGE.max);
}

/** Returns the grid that the user starts from when none was detected: square cells, one board across. */
export function createManualGrid({ width, height }) {
    const left = width * MANUAL_MARGIN_FRACTION;
    const top = height * MANUAL_MARGIN_FRACTION;
    return {
        columnCount: DEFAULT_BOARD.boardW,
        rowCount: roundCellCount((DEFAULT_BOARD.boardW * height) / width),
        cornerPoints: getRectangleCorners({ left, top, right: width - left, bottom: height - top }),
    };
}

/** Returns `cornerPoints` with one corner at `point`, kept inside the image. A move that folds the grid is ignored. */
export function moveCorner(cornerPoints, { cornerIndex, point, imageSize }) {
    'worklet';
    const clampedPoint = { x: clampNumber(point.x, 0, imageSize.width), y: clampNumber(point.y, 0, imageSize.height) };
    const movedPoints = cornerPoints.map((corner, index) => (index === cornerIndex ? clampedPoint : corner));
    return isConvexQuadrilateral(movedPoints) ? movedPoints : cornerPoints;
}
