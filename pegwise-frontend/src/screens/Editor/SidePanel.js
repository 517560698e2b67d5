import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import ScrollPane from '../../components/ScrollPane.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import ColorPalette from './ColorPalette.js';
import { PRIMARY_TOOL_IDS, SECONDARY_TOOL_IDS } from './editorOptions.js';
import PatternActionRow from './PatternActionRow.js';
import SelectionBar from './SelectionBar.js';
import ToolOptions from './ToolOptions.js';
import ToolRow from './ToolRow.js';

/** The controls in landscape, where all of them fit without a sheet. */
export default function SidePanel({ editor, actions }) {
    const { isCompactHeight } = useLayout();
    const { options, selectTool, updateOptions } = editor;

    return (
        <ScrollPane>
            <Card style={styles.tools}>
                <ToolRow toolIds={PRIMARY_TOOL_IDS} options={options} onSelect={selectTool} />
                <ToolRow toolIds={SECONDARY_TOOL_IDS} options={options} onSelect={selectTool}>
                    <View style={styles.emptyColumn} />
                </ToolRow>
            </Card>
            <Card>
                {options.toolId === 'select' ? (
                    <SelectionBar editor={editor} />
                ) : (
                    <ColorPalette editor={editor} isGrid={!isCompactHeight} />
                )}
            </Card>
            <Card>
                <ToolOptions options={options} onChange={updateOptions} />
            </Card>
            <Card>
                <PatternActionRow actions={actions} />
            </Card>
        </ScrollPane>
    );
}

const styles = StyleSheet.create({
    tools: { gap: spacing.sm, paddingHorizontal: spacing.xs },
    emptyColumn: { flex: 1 },
});
