import { getLineCells } from '../../core/editing/getLineCells.js';
import { containsPoint } from '../../core/math/rectangle.js';
import { getStoredCell, locateAreaCells } from '../../rendering/appearance.js';

const getCellAtPoint = ({ x, y }) => ({ x: Math.floor(x), y: Math.floor(y) });

/**
 * Returns the object that turns the grid points of a gesture into the stroke callbacks of `PatternCanvas`. Points that
 * arrive within one frame become one segment, so a slow callback never falls behind the finger.
 */
export function createStrokeTracker() {
    let options = null;
    let stroke = null;

    function takeSegment() {
        const { pattern, appearance } = options;
        const cellIndices = stroke.pendingCells
            .filter((cell) => containsPoint(stroke.cellArea, cell))
            .map((cell) => getStoredCell(cell, appearance))
            .map(({ x, y }) => y * pattern.widthCells + x);
        stroke.pendingCells = [];
        return { ...getStoredCell(stroke.lastCell, appearance), cellIndices };
    }

    function cancelFrame() {
        if (stroke.frameId !== null) {
            cancelAnimationFrame(stroke.frameId);
            stroke.frameId = null;
        }
    }

    function flushSegment() {
        cancelFrame();
        if (stroke.pendingCells.length > 0) {
            options.onStrokeMove(takeSegment());
        }
    }

    return {
        /** `nextOptions` has `pattern`, `appearance` and the four stroke callbacks. */
        setOptions(nextOptions) {
            options = nextOptions;
        },

        startStroke(gridPoint, visibleArea) {
            const cell = getCellAtPoint(gridPoint);
            const cellArea = locateAreaCells(options.pattern, visibleArea, options.appearance);
            stroke = { cellArea, lastCell: cell, pendingCells: [cell], frameId: null };
            options.onStrokeStart(takeSegment());
        },

        // The UI thread can deliver the rest of a stroke after an unmount has cancelled it, so `stroke` may be null.
        extendStroke(gridPoint) {
            if (stroke) {
                const cell = getCellAtPoint(gridPoint);
                stroke.pendingCells.push(...getLineCells(stroke.lastCell, cell).slice(1));
                stroke.lastCell = cell;
                stroke.frameId ??= requestAnimationFrame(flushSegment);
            }
        },

        finishStroke() {
            if (stroke) {
                flushSegment();
                stroke = null;
                options.onStrokeEnd();
            }
        },

        cancelStroke() {
            if (stroke) {
                cancelFrame();
                stroke = null;
                options.onStrokeCancel();
            }
        },
    };
}
