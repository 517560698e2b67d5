import { startEllipseStroke } from './ellipseTool.js';
import { startEraseStroke } from './eraseTool.js';
import { startFillStroke } from './fillTool.js';
import { startLineStroke } from './lineTool.js';
import { startPaintStroke } from './paintTool.js';
import { startPickStroke } from './pickTool.js';
import { startRectangleStroke } from './rectangleTool.js';
import { startSelectStroke } from './selectTool.js';

/**
 * Each tool is `startStroke(context, startCell)`, and returns `{ extendStroke(segment), finishStroke() }`. The caller
 * passes every segment to `extendStroke`, the first included. A segment is `{ x, y, cellIndices }`: the cell under the
 * finger, which may lie outside the pattern, and the cells crossed since the previous segment.
 *
 * A stroke is at most one operation, and `session.cancelOperation()` abandons it. `context` is `{ session, color,
 * brushSize, symmetry, isShapeFilled, selection, shouldCopySelection, onColorPick(color), onSelectionPreview(area),
 * onSelectionChange(selection) }`.
 */
export const DRAWING_TOOLS = {
    paint: startPaintStroke,
    fill: startFillStroke,
    pick: startPickStroke,
    erase: startEraseStroke,
    line: startLineStroke,
    rectangle: startRectangleStroke,
    ellipse: startEllipseStroke,
    select: startSelectStroke,
};
