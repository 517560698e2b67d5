import { invertHomography, projectRectangle } from '../homography.js';
import { listIndices } from '../statistics.js';
import { CELL_KINDS } from './createCellClassifier.js';

// The image is a whole number of cells if each of its sides is this near to a cell boundary, in cells.
const MAX_IMAGE_BORDER_ERROR = 0.1;
const SAMPLES_PER_AXIS = 40;

function findWholeImageExtent({ width, height }, { homography }) {
    const corners = projectRectangle(invertHomography(homography), { left: 0, top: 0, right: width, bottom: height });
    const isOnBoundary = (position) => Math.abs(position - Math.round(position)) < MAX_IMAGE_BORDER_ERROR;
    if (!corners.every(({ x, y }) => isOnBoundary(x) && isOnBoundary(y))) {
        return null;
    }
    const [topLeft, , bottomRight] = corners.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
    return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

/** Returns the whole image if that is a whole number of cells and holds nothing but `figure`, and otherwise `figure`. */
export function addBlankMargins(image, { lattice, getCellKind }, figure) {
    const wholeImage = findWholeImageExtent(image, lattice);
    if (wholeImage === null) {
        return figure;
    }
    const isInFigure = (x, y) => x >= figure.left && x < figure.right && y >= figure.top && y < figure.bottom;
    const columns = listIndices(wholeImage.left, wholeImage.right, SAMPLES_PER_AXIS);
    const hasOtherContent = listIndices(wholeImage.top, wholeImage.bottom, SAMPLES_PER_AXIS).some((y) =>
        columns.some((x) => !isInFigure(x, y) && getCellKind(x, y) === CELL_KINDS.unaligned),
    );
    return hasOtherContent ? figure : wholeImage;
}
