import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import ToolButton from '../../components/ToolButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import BottomPanelFrame from './BottomPanelFrame.js';
import ColorPalette from './ColorPalette.js';
import { EDITOR_TOOLS, PRIMARY_TOOL_IDS } from './editorOptions.js';
import MoreToolsSheet from './MoreToolsSheet.js';
import SelectionBar from './SelectionBar.js';
import ToolRow from './ToolRow.js';

/** The controls of a phone in portrait. A tool that was chosen in the sheet shows on the button that opens the sheet. */
export default function BottomPanel({ editor, actions }) {
    const { getText } = useLocalization();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { toolId } = editor.options;
    const isSheetToolActive = !PRIMARY_TOOL_IDS.includes(toolId);

    return (
        <BottomPanelFrame>
            {toolId === 'select' ? <SelectionBar editor={editor} /> : <ColorPalette editor={editor} />}
            <ToolRow toolIds={PRIMARY_TOOL_IDS} options={editor.options} onSelect={editor.selectTool}>
                <ToolButton
                    icon={isSheetToolActive ? EDITOR_TOOLS[toolId].icon : Ellipsis}
                    label={getText('common.more')}
                    aria-label={getText('editor.moreTools')}
                    isSelected={isSheetToolActive}
                    onPress={() => setIsSheetOpen(true)}
                />
            </ToolRow>
            {isSheetOpen && <MoreToolsSheet editor={editor} actions={actions} onClose={() => setIsSheetOpen(false)} />}
        </BottomPanelFrame>
    );
}
