import { useRef, useState } from 'react';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { beginMarkingStroke, markRectangle } from '../../core/boards/marking.js';
import { useHaptics } from '../../hooks/useHaptics.js';

/** Returns the marking switch and every way to mark beads on the board of `boardState`. */
export function useMarking(boardState) {
    const { session } = useOpenProject();
    const { playSelectionHaptic, playSuccessHaptic } = useHaptics();
    const [isMarking, setIsMarking] = useState(true);
    const strokeRef = useRef(null);
    const { board, position } = boardState;

    function extendStroke({ cellIndices }) {
        if (strokeRef.current.extendStroke(cellIndices)) {
            playSelectionHaptic();
        }
    }

    function beginStroke(segment) {
        strokeRef.current = beginMarkingStroke(session, boardState);
        extendStroke(segment);
    }

    function commitStroke() {
        const hasChanged = strokeRef.current.commitStroke();
        if (hasChanged && session.getProject().buildPosition.colorCode !== position.colorCode) {
            playSuccessHaptic();
        }
    }

    function completeRectangle(rectangle) {
        markRectangle(session, rectangle, boardState);
        playSuccessHaptic();
    }

    return {
        isMarking,
        toggleMarking: () => setIsMarking(!isMarking),
        completeSelection: () => completeRectangle(board),
        completeRow: () => completeRectangle({ ...board, y: board.y + position.rowIndex, height: 1 }),
        strokeHandlers: {
            onStrokeStart: beginStroke,
            onStrokeMove: extendStroke,
            onStrokeEnd: commitStroke,
            onStrokeCancel: session.cancelOperation,
        },
    };
}
