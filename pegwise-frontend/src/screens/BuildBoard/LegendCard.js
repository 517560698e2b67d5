import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import { StyleSheet, View } from 'react-native';
import ColorOptionCard from '../../components/ColorOptionCard.js';
import OptionCard from '../../components/OptionCard.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, fontSizes } from '../../styles/tokens.js';

const ALL_COLORS_ICON_SIZE = 30;

/** One color of the board and what is left of it. A `color` of `null` stands for all colors. */
export default function LegendCard({ color, remainingCount, ...cardProps }) {
    const { getText } = useLocalization();
    const isPlaced = remainingCount === 0;
    const statusText = isPlaced ? getText('build.legend.placed') : getText('build.legend.left', { remainingCount });
    const status = (
        <View style={styles.status}>
            {isPlaced && <Check size={fontSizes.label} strokeWidth={3} color={colors.success} />}
            <Text variant="caption" isBold={isPlaced} color={isPlaced ? 'success' : 'textSecondary'} numberOfLines={1}>
                {statusText}
            </Text>
        </View>
    );

    if (color) {
        return (
            <ColorOptionCard color={color} label={`${color.code}, ${statusText}`} {...cardProps}>
                {status}
            </ColorOptionCard>
        );
    }
    return (
        <OptionCard label={`${getText('build.legend.all')}, ${statusText}`} {...cardProps}>
            <Palette size={ALL_COLORS_ICON_SIZE} strokeWidth={1.5} color={colors.textPrimary} />
            <Text variant="label" isBold numberOfLines={1}>
                {getText('build.legend.all')}
            </Text>
            {status}
        </OptionCard>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
