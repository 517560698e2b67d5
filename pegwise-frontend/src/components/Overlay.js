import { Portal } from '@gorhom/portal';
import { useEffect, useId } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { OVERLAY_HOST_NAME, useOverlayStack } from '../contexts/OverlayContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { useHardwareBack } from '../hooks/useHardwareBack.js';
import { ANIMATION_DURATION_MS, colors } from '../styles/tokens.js';

/**
 * Covers the window with a scrim and `children`, clear of the keyboard. A press on the scrim or on Android's back
 * button calls `onClose`. `children` render in `OverlayHost`, so they cannot read the contexts of a route.
 */
export default function Overlay({ onClose, style, children }) {
    const overlayId = useId();
    const { topOverlayId, registerOverlay } = useOverlayStack();
    const { dismissSnackbar } = useSnackbar();
    useHardwareBack(onClose);

    useEffect(() => {
        // Either one would cover the buttons of the overlay.
        Keyboard.dismiss();
        dismissSnackbar();
        return registerOverlay(overlayId);
    }, [overlayId, registerOverlay, dismissSnackbar]);

    return (
        <Portal hostName={OVERLAY_HOST_NAME} name={overlayId}>
            <View
                key={overlayId}
                aria-hidden={overlayId !== topOverlayId}
                collapsable={false}
                onAccessibilityEscape={onClose}
                style={StyleSheet.absoluteFill}
            >
                <Animated.View
                    entering={FadeIn.duration(ANIMATION_DURATION_MS)}
                    exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
                    style={StyleSheet.absoluteFill}
                >
                    <Pressable accessible={false} focusable={false} onPress={onClose} style={styles.scrim} />
                </Animated.View>
                <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                    <View style={[styles.layer, style]}>{children}</View>
                </KeyboardAvoidingView>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    layer: { flex: 1, pointerEvents: 'box-none' },
});
