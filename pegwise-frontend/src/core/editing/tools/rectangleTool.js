import { getRectangleRuns } from '../shapeRuns.js';
import { startClosedShapeStroke } from './shapeStroke.js';

export function startRectangleStroke(context, startCell) {
    return startClosedShapeStroke(context, startCell, getRectangleRuns);
}
