import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const VARIANTS = {
    primary: { backgroundColor: colors.primary, textColor: 'textInverse' },
    accent: { backgroundColor: colors.accent, textColor: 'textPrimary' },
    neutral: { backgroundColor: colors.background, textColor: 'textPrimary' },
    surface: { backgroundColor: colors.surface, textColor: 'textPrimary' },
    text: { backgroundColor: 'transparent', textColor: 'primaryText' },
};

/** `neutral` suits a white surface, and `surface` suits the gray background. */
export default function Button({
    label,
    icon: Icon,
    variant = 'primary',
    isCompact = false,
    isDisabled = false,
    isLoading = false,
    style,
    ...touchableProps
}) {
    const { backgroundColor, textColor } = VARIANTS[variant];

    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            isDisabled={isDisabled || isLoading}
            style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator color={colors[textColor]} />}
            {Icon && !isLoading && <Icon size={isCompact ? sizes.smallIcon : sizes.icon} color={colors[textColor]} />}
            <Text variant={isCompact ? 'label' : 'body'} isBold color={textColor} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.buttonHeight,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.button,
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
    label: { flexShrink: 1 },
});
