import SquareSquare from 'lucide-react-native/icons/square-square';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import ToolButton from '../../components/ToolButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { FLIP_ICONS } from './editorOptions.js';

/** The buttons that act on the whole pattern. The optional `onPress` is called before each action. */
export default function PatternActionRow({ actions, onPress }) {
    const { getText } = useLocalization();
    const buttons = [
        { icon: SquareSquare, label: getText('editor.outline.title'), runAction: actions.addOutline },
        ...Object.entries(FLIP_ICONS).map(([direction, icon]) => ({
            icon,
            label: getText(`editor.flip.${direction}`),
            runAction: () => actions.requestFlip(direction),
        })),
        { icon: Unlink, label: getText('editor.connectivity.title'), runAction: actions.openCheck },
    ];

    function handlePress(runAction) {
        onPress?.();
        runAction();
    }

    return (
        <View style={styles.row}>
            {buttons.map(({ icon, label, runAction }) => (
                <ToolButton key={label} icon={icon} label={label} onPress={() => handlePress(runAction)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
});
