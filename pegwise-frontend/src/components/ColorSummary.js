import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { colors, radii, spacing } from '../styles/tokens.js';
import BeadSwatch from './BeadSwatch.js';
import Text from './Text.js';

/** The short label that chart cells show for a color, over the bottom of its swatch. */
function CellLabel({ label }) {
    const { getText } = useLocalization();

    return (
        <View style={styles.cellLabel}>
            <Text
                aria-label={getText('colorPicker.cellLabel', { label })}
                variant="caption"
                isBold
                allowFontScaling={false}
            >
                {label}
            </Text>
        </View>
    );
}

/** A color's swatch and code, over its name and special finish, then `detail`. */
export default function ColorSummary({ color, detail }) {
    const { getText } = useLocalization();
    const finishLabel = color.finish !== 'solid' && getText(`colorPicker.finishes.${color.finish}`);
    const description = [color.name, finishLabel].filter(Boolean).join(' · ');

    return (
        <View style={styles.summary}>
            <View style={styles.swatch}>
                <BeadSwatch hex={color.hex} />
                {color.label !== color.code && <CellLabel label={color.label} />}
            </View>
            <View style={styles.texts}>
                <Text isBold numberOfLines={1} adjustsFontSizeToFit>
                    {color.code}
                </Text>
                {description ? (
                    <Text variant="label" numberOfLines={2}>
                        {description}
                    </Text>
                ) : null}
                {detail ? (
                    <Text variant="label" color="textSecondary">
                        {detail}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    swatch: { alignItems: 'center' },
    cellLabel: {
        marginTop: -spacing.sm,
        paddingHorizontal: spacing.xs,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    texts: { flex: 1 },
});
