import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ScrollPane from '../../components/ScrollPane.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import ColorPalette from './ColorPalette.js';
import { EDITOR_TOOLS } from './editorOptions.js';
import MoreToolsSheet from './MoreToolsSheet.js';
import PatternActionRow from './PatternActionRow.js';
import SelectionBar from './SelectionBar.js';
import ToolOptions from './ToolOptions.js';
import ToolRow from './ToolRow.js';

// Half a row of colors shows that they scroll.
const LANDSCAPE_GRID = { toolColumnCount: 5, colorRowCount: 2.5 };
const PORTRAIT_GRID = { toolColumnCount: 3, colorRowCount: 11.5 };

/** The controls of a wide window. In portrait the pane is narrow, so the options and the actions open in a sheet. */
export default function SidePanel({ editor, actions }) {
    const { getText } = useLocalization();
    const { isLandscape, isCompactHeight } = useLayout();
    const fontScale = useFontScale();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { options, selectTool, updateOptions } = editor;
    const { toolColumnCount, colorRowCount } = isLandscape ? LANDSCAPE_GRID : PORTRAIT_GRID;

    return (
        <ScrollPane>
            <Card style={styles.tools}>
                <ToolRow
                    toolIds={Object.keys(EDITOR_TOOLS)}
                    columnCount={Math.floor(toolColumnCount / fontScale)}
                    options={options}
                    onSelect={selectTool}
                />
            </Card>
            <Card>
                {options.toolId === 'select' ? (
                    <SelectionBar editor={editor} />
                ) : (
                    <ColorPalette editor={editor} maxRowCount={isCompactHeight ? 1 : colorRowCount} />
                )}
            </Card>
            {isLandscape ? (
                <>
                    <Card>
                        <ToolOptions options={options} onChange={updateOptions} />
                    </Card>
                    <Card style={styles.tools}>
                        <PatternActionRow actions={actions} />
                    </Card>
                </>
            ) : (
                <Button
                    icon={Ellipsis}
                    label={getText('editor.moreTools')}
                    variant="surface"
                    onPress={() => setIsSheetOpen(true)}
                />
            )}
            {isSheetOpen && <MoreToolsSheet editor={editor} actions={actions} onClose={() => setIsSheetOpen(false)} />}
        </ScrollPane>
    );
}

const styles = StyleSheet.create({
    tools: { paddingHorizontal: spacing.xs },
});
