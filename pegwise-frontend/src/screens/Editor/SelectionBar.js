import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { deleteSelection, flipSelection } from '../../core/editing/selection.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';
import { FLIP_ICONS } from './editorOptions.js';

/** Replaces the colors while the Select tool is active. */
export default function SelectionBar({ editor }) {
    const { getText } = useLocalization();
    const { session, selection, changeSelection, options, updateOptions } = editor;

    if (!selection) {
        return (
            <View style={[styles.bar, styles.hint]}>
                <SquareDashed size={sizes.smallIcon} color={colors.textSecondary} />
                <Text variant="label" color="textSecondary" style={styles.hintText}>
                    {getText('editor.selection.hint')}
                </Text>
            </View>
        );
    }
    return (
        <View style={[styles.bar, styles.controls]}>
            <SegmentedControl
                label={getText('editor.selection.dragMode')}
                options={[
                    { value: 'move', label: getText('editor.selection.move') },
                    { value: 'copy', label: getText('editor.selection.copy') },
                ]}
                value={options.shouldCopySelection ? 'copy' : 'move'}
                onChange={(dragMode) => updateOptions({ shouldCopySelection: dragMode === 'copy' })}
                style={styles.dragMode}
            />
            <View style={styles.bar}>
                {Object.entries(FLIP_ICONS).map(([direction, icon]) => (
                    <IconButton
                        key={direction}
                        icon={icon}
                        label={getText(`editor.selection.flip.${direction}`)}
                        onPress={() => changeSelection(flipSelection(session, selection, direction))}
                    />
                ))}
                <IconButton
                    icon={Trash}
                    color="error"
                    label={getText('editor.selection.delete')}
                    onPress={() => deleteSelection(session, selection)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
    hint: { justifyContent: 'center', gap: spacing.sm },
    hintText: { flexShrink: 1 },
    controls: { flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
    dragMode: { flexGrow: 1 },
});
