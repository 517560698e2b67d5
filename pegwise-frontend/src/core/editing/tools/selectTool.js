import { clampNumber } from '../../math/clampNumber.js';
import { containsPoint, intersectRectangles } from '../../math/rectangle.js';
import { getPatternBounds } from '../../project/getPatternBounds.js';
import { createSelection, placeSelection } from '../selection.js';
import { getBoundingArea } from '../shapeRuns.js';
import { canPreviewArea } from './canPreviewArea.js';

function startMarqueeStroke({ session, selection, onSelectionPreview, onSelectionChange }, startCell) {
    const project = session.getProject();
    let area = null;

    return {
        extendStroke(endCell) {
            const clippedArea = intersectRectangles(getBoundingArea(startCell, endCell), getPatternBounds(project));
            // A tap beside a selection clears it. Without one, a tap selects its cell.
            const minCellCount = selection ? 2 : 1;
            area = clippedArea.width * clippedArea.height >= minCellCount ? clippedArea : null;
            onSelectionPreview(area);
        },
        finishStroke() {
            onSelectionChange(area && createSelection(project, area));
        },
    };
}

function startMoveStroke(
    { session, selection, shouldCopySelection, onSelectionPreview, onSelectionChange },
    startCell,
) {
    const { widthCells, heightCells } = session.getProject();
    const { x, y, width, height } = selection.area;
    let area = selection.area;

    /** Replaces the previous step of the drag, and returns the selection at `area`. */
    function moveSelection() {
        session.cancelOperation();
        session.beginOperation('edit');
        const hasMoved = area.x !== x || area.y !== y;
        return hasMoved ? placeSelection(session, selection, { area, isCopy: shouldCopySelection }) : selection;
    }

    return {
        extendStroke(endCell) {
            // At least one cell stays on the pattern, so the selection can be dragged back.
            area = {
                x: clampNumber(x + endCell.x - startCell.x, 1 - width, widthCells - 1),
                y: clampNumber(y + endCell.y - startCell.y, 1 - height, heightCells - 1),
                width,
                height,
            };
            onSelectionPreview(area);
            if (canPreviewArea(area)) {
                moveSelection();
            }
        },
        finishStroke() {
            const movedSelection = moveSelection();
            session.commitOperation();
            onSelectionChange(movedSelection);
        },
    };
}

/** A drag from inside the selection moves or copies it. Any other drag selects a rectangle. */
export function startSelectStroke(context, startCell) {
    const isInSelection = context.selection && containsPoint(context.selection.area, startCell);
    return isInSelection ? startMoveStroke(context, startCell) : startMarqueeStroke(context, startCell);
}
