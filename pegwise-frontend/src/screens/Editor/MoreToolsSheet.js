import BottomSheet from '../../components/BottomSheet.js';
import Divider from '../../components/Divider.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { SECONDARY_TOOL_IDS } from './editorOptions.js';
import PatternActionRow from './PatternActionRow.js';
import ToolOptions from './ToolOptions.js';
import ToolRow from './ToolRow.js';

export default function MoreToolsSheet({ editor, actions, onClose }) {
    const { getText } = useLocalization();

    function handleToolSelect(toolId) {
        editor.selectTool(toolId);
        onClose();
    }

    return (
        <BottomSheet title={getText('editor.moreTools')} onClose={onClose}>
            <ToolRow toolIds={SECONDARY_TOOL_IDS} options={editor.options} onSelect={handleToolSelect} />
            <Divider />
            <PatternActionRow actions={actions} onPress={onClose} />
            <Divider />
            <ToolOptions options={editor.options} onChange={editor.updateOptions} />
        </BottomSheet>
    );
}
