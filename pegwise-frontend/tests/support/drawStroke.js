import { getLineCells } from '../../src/core/editing/getLineCells.js';
import { DRAWING_TOOLS } from '../../src/core/editing/tools/drawingTools.js';
import { containsPoint } from '../../src/core/math/rectangle.js';
import { getPatternBounds } from '../../src/core/project/getPatternBounds.js';
import { TEST_PALETTE } from './createTestProject.js';

const DEFAULT_CONTEXT = {
    color: TEST_PALETTE[3],
    brushSize: 1,
    symmetry: { isLeftRight: false, isTopBottom: false },
    isShapeFilled: false,
    selection: null,
    shouldCopySelection: false,
    onColorPick() {},
    onSelectionPreview() {},
};

/** Drags a tool through `points` (`[x, y]`), by default with cell value 4. Returns the selection after the stroke. */
export function drawStroke(session, toolId, points, { isCancelled = false, ...options } = {}) {
    const project = session.getProject();
    const cells = points.map(([x, y]) => ({ x, y }));
    let selection = options.selection ?? null;
    const onSelectionChange = (nextSelection) => (selection = nextSelection);
    const stroke = DRAWING_TOOLS[toolId]({ ...DEFAULT_CONTEXT, ...options, session, onSelectionChange }, cells[0]);

    cells.forEach((cell, index) => {
        const cellIndices = getLineCells(cells[index - 1] ?? cell, cell)
            .filter((lineCell) => containsPoint(getPatternBounds(project), lineCell))
            .map(({ x, y }) => y * project.widthCells + x);
        stroke.extendStroke({ ...cell, cellIndices });
    });
    if (isCancelled) {
        session.cancelOperation();
    } else {
        stroke.finishStroke();
    }
    return selection;
}
