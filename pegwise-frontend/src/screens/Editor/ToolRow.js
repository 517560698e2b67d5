import { StyleSheet, View } from 'react-native';
import ToolButton from '../../components/ToolButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { spacing } from '../../styles/tokens.js';
import { EDITOR_TOOLS } from './editorOptions.js';

/** The buttons of `toolIds`, then `children`, wrapped after `columnCount`. A brush size above 1 is labeled. */
export default function ToolRow({ toolIds, columnCount, options, onSelect, children }) {
    const { getText } = useLocalization();
    const buttonStyle = columnCount && { flexGrow: 0, flexBasis: `${Math.floor(100 / columnCount)}%` };

    return (
        <View style={styles.row}>
            {toolIds.map((toolId) => {
                const { icon, hasBrush } = EDITOR_TOOLS[toolId];
                const isSelected = toolId === options.toolId;
                const name = getText(`editor.tools.${toolId}`);
                const label = isSelected && hasBrush && options.brushSize > 1 ? `${name} ×${options.brushSize}` : name;
                return (
                    <ToolButton
                        key={toolId}
                        icon={icon}
                        label={label}
                        isSelected={isSelected}
                        onPress={() => onSelect(toolId)}
                        style={buttonStyle}
                    />
                );
            })}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
});
