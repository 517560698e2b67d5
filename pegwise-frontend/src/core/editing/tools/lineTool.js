import { createCellRun } from '../cellRuns.js';
import { getLineCells } from '../getLineCells.js';
import { dilateRuns } from '../shapeRuns.js';
import { startShapeStroke } from './shapeStroke.js';

export function startLineStroke(context, startCell) {
    return startShapeStroke(context, (endCell) =>
        dilateRuns(getLineCells(startCell, endCell).map(createCellRun), context.brushSize),
    );
}
