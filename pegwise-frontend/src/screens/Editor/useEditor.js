import { useCallback, useState } from 'react';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { EDITOR_TOOLS } from './editorOptions.js';
import { useEditorColors } from './useEditorColors.js';
import { useSelection } from './useSelection.js';

const INITIAL_OPTIONS = {
    toolId: 'paint',
    // The tool that choosing a color returns to.
    colorToolId: 'paint',
    brushSize: 1,
    symmetryId: 'off',
    isShapeFilled: false,
    shouldCopySelection: false,
};

/** Returns the state that the editor's panels and its canvas share: the tool and its options, the color and the selection. */
export function useEditor() {
    const { project, session } = useOpenProject();
    const [options, setOptions] = useState(INITIAL_OPTIONS);
    const { colors, color, selectColor: setColor } = useEditorColors(project);
    const { selection, selectionOutline, changeSelection } = useSelection(session);

    function updateOptions(changedOptions) {
        setOptions((previousOptions) => ({ ...previousOptions, ...changedOptions }));
    }

    function selectTool(toolId) {
        updateOptions(EDITOR_TOOLS[toolId].hasColor ? { toolId, colorToolId: toolId } : { toolId });
        changeSelection(null);
    }

    const selectColor = useCallback(
        (nextColor) => {
            setColor(nextColor);
            setOptions((previousOptions) => ({ ...previousOptions, toolId: previousOptions.colorToolId }));
        },
        [setColor],
    );

    return {
        session,
        options,
        updateOptions,
        selectTool,
        colors,
        color,
        selectColor,
        selection,
        selectionOutline,
        changeSelection,
    };
}
