import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../styles/tokens.js';
import Text from './Text.js';

const ICON_SIZE = 16;

const TONES = {
    surface: { backgroundColor: colors.surface, textColor: 'textPrimary' },
    neutral: { backgroundColor: colors.background, textColor: 'textSecondary' },
    accent: { backgroundColor: colors.accentTint, textColor: 'success' },
    warning: { backgroundColor: colors.warningTint, textColor: 'warning' },
    points: { backgroundColor: colors.pointBalanceBackground, textColor: 'textPrimary' },
};

export default function Badge({ label, icon: Icon, tone = 'surface', isSmall = false, style }) {
    const { backgroundColor, textColor } = TONES[tone];

    return (
        <View style={[styles.badge, isSmall && styles.small, { backgroundColor }, style]}>
            {Icon && <Icon size={ICON_SIZE} color={colors[textColor]} />}
            <Text variant={isSmall ? 'caption' : 'label'} isBold color={textColor}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
    },
    small: { paddingHorizontal: spacing.sm },
});
