export const RULER_SIZE = 24;
export const MAX_CELL_SIZE = 64;

const EDGE_MARGIN = 12;
// The floating toolbar and the margins on both of its sides.
const TOOLBAR_CLEARANCE = 68;

function createCandidateLayout(canvasSize, gridSize, isToolbarVertical) {
    const fitBounds = {
        x: RULER_SIZE,
        y: RULER_SIZE,
        width: Math.max(1, canvasSize.width - RULER_SIZE - (isToolbarVertical ? TOOLBAR_CLEARANCE : EDGE_MARGIN)),
        height: Math.max(1, canvasSize.height - RULER_SIZE - (isToolbarVertical ? EDGE_MARGIN : TOOLBAR_CLEARANCE)),
    };
    return {
        canvasBounds: { x: 0, y: 0, width: canvasSize.width, height: canvasSize.height },
        gridBounds: { x: 0, y: 0, width: gridSize.width, height: gridSize.height },
        fitBounds,
        fitCellSize: Math.min(fitBounds.width / gridSize.width, fitBounds.height / gridSize.height, MAX_CELL_SIZE),
        isToolbarVertical,
    };
}

/**
 * Returns the layout of a grid of `gridSize` cells on a canvas of `canvasSize` points. The fitted grid lies in
 * `fitBounds`, clear of the rulers and the toolbar. The toolbar takes the edge that leaves the larger cells.
 */
export function createCanvasLayout(canvasSize, gridSize) {
    const bottomLayout = createCandidateLayout(canvasSize, gridSize, false);
    const sideLayout = createCandidateLayout(canvasSize, gridSize, true);
    return sideLayout.fitCellSize > bottomLayout.fitCellSize ? sideLayout : bottomLayout;
}
