import { StyleSheet } from 'react-native';
import SwitchIndicator from '../../components/SwitchIndicator.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { radii, sizes, spacing } from '../../styles/tokens.js';

export default function MarkingSwitch({ isMarking, backgroundColor, onToggle }) {
    const { getText } = useLocalization();

    return (
        <Touchable
            role="switch"
            aria-checked={isMarking}
            onPress={onToggle}
            style={[styles.switch, { backgroundColor }]}
        >
            <Text isBold>{getText('build.marking')}</Text>
            <SwitchIndicator isOn={isMarking} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    switch: {
        flexGrow: 1,
        justifyContent: 'space-between',
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.button,
    },
});
