import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useExclusiveAction } from '../hooks/useExclusiveAction.js';
import { ANIMATION_DURATION_MS, colors, radii, shadows, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export default function Snackbar({ message, actionLabel, onAction }) {
    const { runAction } = useExclusiveAction();

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return (
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.snackbar}>
            <Text variant="label" color="textInverse" style={styles.message}>
                {message}
            </Text>
            {actionLabel && (
                <Touchable onPress={() => runAction(onAction)} style={styles.action}>
                    <Text variant="label" isBold color="accent">
                        {actionLabel}
                    </Text>
                </Touchable>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    snackbar: {
        width: '100%',
        maxWidth: 480,
        minHeight: sizes.buttonHeight,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.button,
        backgroundColor: colors.surfaceInverse,
        boxShadow: shadows.floating,
    },
    message: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
    action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
});
