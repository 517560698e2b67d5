import { createCellRun, getCellPosition } from '../cellRuns.js';
import { dilateRuns } from '../shapeRuns.js';
import { paintRuns } from './paintRuns.js';

export function startPaintStroke(context) {
    const { session, brushSize } = context;
    const project = session.getProject();
    session.beginOperation('edit');

    return {
        extendStroke({ cellIndices }) {
            const pathRuns = cellIndices.map((cellIndex) => createCellRun(getCellPosition(project, cellIndex)));
            paintRuns(context, dilateRuns(pathRuns, brushSize));
        },
        finishStroke: session.commitOperation,
    };
}
