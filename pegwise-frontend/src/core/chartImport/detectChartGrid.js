import { assertValidImage } from '../conversion/assertValidInput.js';
import { createScheduler } from '../scheduling/createScheduler.js';
import { findGridExtent } from './extent/findGridExtent.js';
import { projectRectangle } from './homography.js';
import { fitLattice } from './lattice/fitLattice.js';
import { getRectangleCorners } from './quadrilateral.js';

/**
 * Finds the cell area of the bead chart in `image`. Returns `{ columnCount, rowCount, cornerPoints }`, with the corners
 * in pixels and clockwise from the top left, or `null` when the image has no grid.
 */
export async function detectChartGrid(image, { signal, onProgress } = {}) {
    assertValidImage(image);
    const scheduler = createScheduler({ signal, onProgress });
    const imageCorners = getRectangleCorners({ left: 0, top: 0, right: image.width, bottom: image.height });
    const lattice = await fitLattice(image, imageCorners, scheduler.createStage(0, 0.7));
    const extent = lattice && (await findGridExtent(image, lattice, scheduler.createStage(0.7, 1)));
    if (extent === null) {
        return null;
    }
    return {
        columnCount: extent.right - extent.left,
        rowCount: extent.bottom - extent.top,
        cornerPoints: projectRectangle(lattice.homography, extent),
    };
}
