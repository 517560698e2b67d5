import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import { colors, radii, spacing } from '../styles/tokens.js';
import Button from './Button.js';
import Text from './Text.js';

const ICON_SIZE = 32;

const TONES = {
    accent: { ringColor: colors.accent, iconColor: colors.success },
    error: { ringColor: colors.errorTint, iconColor: colors.error },
};

/** Fills its parent with `icon` in a bead, an explanation and the next step. */
export default function EmptyState({
    icon: Icon,
    tone = 'accent',
    title,
    message,
    actionLabel,
    actionIcon,
    onAction,
    children,
}) {
    const { isCompactHeight } = useLayout();
    const { ringColor, iconColor } = TONES[tone];
    const ringStyle = { borderColor: ringColor, borderWidth: isCompactHeight ? spacing.sm : spacing.xl };

    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.container}
        >
            {Icon && (
                <View style={[styles.ring, ringStyle]}>
                    <Icon size={ICON_SIZE} color={iconColor} />
                </View>
            )}
            <View style={styles.texts}>
                <Text role="heading" variant="title" align="center">
                    {title}
                </Text>
                {message ? (
                    <Text color="textSecondary" align="center">
                        {message}
                    </Text>
                ) : null}
            </View>
            {onAction && <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />}
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
    ring: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.surface },
    texts: { width: '100%', maxWidth: 360, gap: spacing.sm },
    action: { minWidth: 140, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
