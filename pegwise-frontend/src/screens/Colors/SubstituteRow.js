import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import BeadSwatch from '../../components/BeadSwatch.js';
import SwitchIndicator from '../../components/SwitchIndicator.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';
import { formatColorDifference } from './formatColorDifference.js';

const SWATCH_SIZE = 30;

/** One suggestion of `suggestSubstitutes`, which the user switches on or off. */
export default function SubstituteRow({ substitute, isAccepted, onToggle }) {
    const { getText } = useLocalization();
    const { fromColor, toColor, beadCount, difference } = substitute;

    return (
        <Touchable role="switch" aria-checked={isAccepted} onPress={onToggle} style={styles.row}>
            <BeadSwatch hex={fromColor.hex} size={SWATCH_SIZE} />
            <ArrowRight size={sizes.smallIcon} color={colors.textSecondary} />
            <BeadSwatch hex={toColor.hex} size={SWATCH_SIZE} />
            <View style={styles.texts}>
                <Text isBold>
                    {getText('fixShortages.substitute', { fromCode: fromColor.code, toCode: toColor.code })}
                </Text>
                <Text variant="label" color="textSecondary">
                    {getText('common.beadCount', { count: beadCount })} · {formatColorDifference(difference)}
                </Text>
            </View>
            <SwitchIndicator isOn={isAccepted} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    texts: { flex: 1, paddingLeft: spacing.sm },
});
