import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { isLightColor } from '../../core/color/isLightColor.js';
import { colors, opacities, radii, spacing } from '../../styles/tokens.js';

/** One run of the row guide: `length` beads of `color`, or `length` pegs to skip when there is no color. */
export default function RowRun({ color, length, isMarked, hasCode }) {
    const { getText } = useLocalization();

    if (!color) {
        return (
            <Text variant="label" color="border">
                {getText('build.row.skip', { length })}
            </Text>
        );
    }
    // A label of only digits always gets its count, because without it the label looks like a count.
    const codeText = length > 1 || /^\d+$/.test(color.label) ? `${color.label} ×${length}` : color.label;
    return (
        <View style={[styles.chip, { backgroundColor: color.hex }, isMarked && styles.markedChip]}>
            <Text
                variant="label"
                isBold
                style={[isLightColor(color.hex) ? styles.darkText : styles.lightText, isMarked && styles.markedText]}
            >
                {hasCode ? codeText : length}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { paddingHorizontal: spacing.sm, borderWidth: 1, borderColor: colors.borderStrong, borderRadius: radii.pill },
    markedChip: { opacity: opacities.disabled },
    markedText: { textDecorationLine: 'line-through' },
    darkText: { color: 'black' },
    lightText: { color: 'white' },
});
