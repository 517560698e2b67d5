import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SNACKBAR_HOST_NAME, useWindowInsets } from '../contexts/OverlayContext.js';
import { ANIMATION_DURATION_MS, colors, radii, shadows, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

// Keeps the snackbar above the bottom bar or the footer button of a screen.
const BOTTOM_OFFSET = 84;

export default function Snackbar({ message, actionLabel, onAction }) {
    const insets = useWindowInsets();

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return (
        <Portal hostName={SNACKBAR_HOST_NAME}>
            <View key={message} style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
                <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.snackbar}>
                    <Text variant="label" color="textInverse" style={styles.message}>
                        {message}
                    </Text>
                    {actionLabel && (
                        <Touchable onPress={onAction} style={styles.action}>
                            <Text variant="label" isBold color="accent">
                                {actionLabel}
                            </Text>
                        </Touchable>
                    )}
                </Animated.View>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    layer: {
        position: 'absolute',
        left: spacing.lg,
        right: spacing.lg,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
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
