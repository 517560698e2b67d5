import { dilateRuns, getBorderRuns, getBoundingArea } from '../shapeRuns.js';
import { paintRuns } from './paintRuns.js';

/** Starts a stroke that draws `getRuns(endCell)`, and replaces that preview each time the finger moves. */
export function startShapeStroke(context, getRuns) {
    const { session } = context;

    return {
        extendStroke(endCell) {
            session.cancelOperation();
            session.beginOperation('edit');
            paintRuns(context, getRuns(endCell));
        },
        finishStroke: session.commitOperation,
    };
}

/** Starts a stroke that draws the convex shape `getFilledRuns(area)`, filled or as a border of the brush's width. */
export function startClosedShapeStroke(context, startCell, getFilledRuns) {
    return startShapeStroke(context, (endCell) => {
        const filledRuns = getFilledRuns(getBoundingArea(startCell, endCell));
        return context.isShapeFilled ? filledRuns : dilateRuns(getBorderRuns(filledRuns), context.brushSize);
    });
}
