import { useRef } from 'react';
import { DRAWING_TOOLS } from '../../core/editing/tools/drawingTools.js';
import { SYMMETRIES } from './editorOptions.js';

/** Returns the stroke callbacks of `PatternCanvas` that apply the editor's current tool. */
export function useToolStroke({ session, options, color, selection, selectionOutline, selectColor, changeSelection }) {
    const activeStrokeRef = useRef(null);

    function handleStrokeStart(segment) {
        const startStroke = DRAWING_TOOLS[options.toolId];
        // Another finger can choose Move while this one rests on the canvas.
        if (!startStroke) {
            return;
        }
        const context = {
            ...options,
            session,
            color,
            selection,
            symmetry: SYMMETRIES[options.symmetryId],
            onColorPick: selectColor,
            onSelectionPreview: (area) => selectionOutline.set(area),
            onSelectionChange: changeSelection,
        };
        const stroke = startStroke(context, segment);
        activeStrokeRef.current = { stroke, snapshot: session.getSnapshot() };
        stroke.extendStroke(segment);
    }

    /** Returns `null` once another change, such as a button pressed by the other hand, has committed the stroke. */
    function getActiveStroke() {
        return activeStrokeRef.current?.snapshot === session.getSnapshot() ? activeStrokeRef.current.stroke : null;
    }

    return {
        onStrokeStart: handleStrokeStart,
        onStrokeMove: (segment) => getActiveStroke()?.extendStroke(segment),
        onStrokeEnd() {
            getActiveStroke()?.finishStroke();
            activeStrokeRef.current = null;
        },
        onStrokeCancel() {
            session.cancelOperation();
            selectionOutline.set(selection?.area ?? null);
            activeStrokeRef.current = null;
        },
    };
}
