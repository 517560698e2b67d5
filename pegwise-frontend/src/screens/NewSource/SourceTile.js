import { StyleSheet } from 'react-native';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, spacing } from '../../styles/tokens.js';

const ICON_SIZE = 38;

const VARIANTS = {
    primary: { backgroundColor: colors.primary, iconColor: colors.textInverse },
    dark: { backgroundColor: colors.surfaceInverse, iconColor: colors.accent },
};

export default function SourceTile({ icon: Icon, label, variant, onPress }) {
    const { isNarrow, isCompactHeight } = useLayout();
    const { backgroundColor, iconColor } = VARIANTS[variant];
    const isCompact = isNarrow || isCompactHeight;

    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            style={[styles.tile, !isCompact && styles.tallTile, { backgroundColor }]}
        >
            <Icon size={ICON_SIZE} color={iconColor} />
            <Text variant={isCompact ? 'body' : 'title'} isBold color="textInverse">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, justifyContent: 'space-between', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
    tallTile: { minHeight: 148 },
});
