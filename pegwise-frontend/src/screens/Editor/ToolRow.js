import { StyleSheet, View } from 'react-native';
import ToolButton from '../../components/ToolButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { EDITOR_TOOLS } from './editorOptions.js';

/** The buttons of `toolIds`, then `children`. The selected tool also shows a brush size above 1. */
export default function ToolRow({ toolIds, options, onSelect, children }) {
    const { getText } = useLocalization();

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
                    />
                );
            })}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
});
