import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import { StyleSheet, View } from 'react-native';
import BeadSwatch from '../../components/BeadSwatch.js';
import OptionCard from '../../components/OptionCard.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, fontSizes } from '../../styles/tokens.js';

const SWATCH_SIZE = 30;

/**
 * One color with its number of unmarked beads. A `color` of `null` stands for all colors. Where the cells show a label
 * other than the title, that label is beside the swatch.
 */
export default function LegendCard({ color, remainingCount, ...cardProps }) {
    const { getText } = useLocalization();
    const isPlaced = remainingCount === 0;
    const statusText = isPlaced ? getText('build.legend.placed') : getText('build.legend.left', { remainingCount });
    const title = color ? color.name || color.code : getText('build.legend.all');
    const hasCellLabel = color !== null && color.label !== title;

    return (
        <OptionCard label={`${color?.code ?? title}, ${statusText}`} {...cardProps}>
            <View style={styles.line}>
                {color ? (
                    <BeadSwatch hex={color.hex} size={SWATCH_SIZE} />
                ) : (
                    <Palette size={SWATCH_SIZE} strokeWidth={1.5} color={colors.textPrimary} />
                )}
                {hasCellLabel && (
                    <Text variant="label" isBold>
                        {color.label}
                    </Text>
                )}
            </View>
            <Text
                variant={hasCellLabel ? 'caption' : 'label'}
                isBold={!hasCellLabel}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {title}
            </Text>
            <View style={styles.line}>
                {isPlaced && <Check size={fontSizes.label} strokeWidth={3} color={colors.success} />}
                <Text
                    variant="caption"
                    isBold={isPlaced}
                    color={isPlaced ? 'success' : 'textSecondary'}
                    numberOfLines={1}
                >
                    {statusText}
                </Text>
            </View>
        </OptionCard>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
