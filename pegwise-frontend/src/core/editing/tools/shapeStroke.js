import { dilateRuns, getBorderRuns, getBoundingArea } from '../shapeRuns.js';
import { canPreviewArea } from './canPreviewArea.js';
import { paintRuns } from './paintRuns.js';

/** Starts a stroke that draws `getRuns(endCell, { isPreview })`, and replaces it each time the finger moves or lifts. */
export function startShapeStroke(context, getRuns) {
    const { session } = context;
    let endCell = null;

    function replaceShape(options) {
        session.cancelOperation();
        session.beginOperation('edit');
        paintRuns(context, getRuns(endCell, options));
    }

    return {
        extendStroke(segment) {
            endCell = segment;
            replaceShape({ isPreview: true });
        },
        finishStroke() {
            replaceShape({ isPreview: false });
            session.commitOperation();
        },
    };
}

/** Starts a stroke that draws the convex shape `getFilledRuns(area)`, filled or as a border of the brush's width. */
export function startClosedShapeStroke(context, startCell, getFilledRuns) {
    return startShapeStroke(context, (endCell, { isPreview }) => {
        const area = getBoundingArea(startCell, endCell);
        const filledRuns = getFilledRuns(area);
        if (!context.isShapeFilled) {
            return dilateRuns(getBorderRuns(filledRuns), context.brushSize);
        }
        return isPreview && !canPreviewArea(area) ? getBorderRuns(filledRuns) : filledRuns;
    });
}
