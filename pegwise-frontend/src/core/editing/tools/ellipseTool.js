import { getEllipseRuns } from '../shapeRuns.js';
import { startClosedShapeStroke } from './shapeStroke.js';

export function startEllipseStroke(context, startCell) {
    return startClosedShapeStroke(context, startCell, getEllipseRuns);
}
