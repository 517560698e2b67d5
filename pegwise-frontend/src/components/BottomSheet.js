import CloseIcon from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideOutDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { useKeyboardOwner } from '../hooks/useKeyboardOwner.js';
import { useLayout } from '../hooks/useLayout.js';
import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '../styles/tokens.js';
import BottomSheetBody from './BottomSheetBody.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import Text from './Text.js';

const DISMISS_DISTANCE = 80;

/** Returns the style that slides the sheet in, and the gesture that drags it down and calls `onClose`. */
function useSheetMotion(onClose) {
    const translationY = useSharedValue(useLayout().height);
    const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));

    // An `entering` animation would end at the position of the first layout, which a growing list changes.
    useEffect(() => {
        translationY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    }, [translationY]);

    const dragGesture = Gesture.Pan()
        .activeOffsetY(spacing.md)
        .onUpdate((event) => translationY.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
            if (event.translationY > DISMISS_DISTANCE) {
                scheduleOnRN(onClose);
            }
            translationY.set(withTiming(0));
        });
    return { dragGesture, motionStyle };
}

/** A sheet that is open while it is mounted. Pass `isScrollable={false}` when `children` scroll themselves. */
export default function BottomSheet({
    title,
    subtitle,
    leading,
    preview,
    footer,
    isScrollable = true,
    isFullHeight = false,
    onClose,
    children,
}) {
    const { getText } = useLocalization();
    const insets = useWindowInsets();
    const { isCompactHeight } = useLayout();
    const { dragGesture, motionStyle } = useSheetMotion(onClose);
    // The height above the keyboard goes to the inputs and the footer first.
    const isKeyboardOpen = useKeyboardOwner() === 'overlay';
    const isHeaderHidden = isKeyboardOpen && isCompactHeight;
    const paddingBottom = isKeyboardOpen ? 0 : Math.max(insets.bottom, spacing.sm);
    const overlayPadding = {
        paddingTop: insets.top + spacing.md,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };

    return (
        <Overlay onClose={onClose} style={[styles.overlay, overlayPadding]}>
            <Animated.View
                exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
                style={[styles.frame, isFullHeight && styles.fullHeight]}
            >
                <Animated.View role="dialog" aria-label={title} style={[styles.sheet, { paddingBottom }, motionStyle]}>
                    <GestureDetector gesture={dragGesture}>
                        <View collapsable={false}>
                            <View style={styles.handle} />
                            <View style={[styles.header, isHeaderHidden && styles.hidden]}>
                                {leading}
                                <View style={styles.titles}>
                                    <Text role="heading" variant="title" numberOfLines={2}>
                                        {title}
                                    </Text>
                                    {subtitle ? (
                                        <Text variant="label" color="textSecondary">
                                            {subtitle}
                                        </Text>
                                    ) : null}
                                </View>
                                <IconButton icon={CloseIcon} label={getText('common.close')} onPress={onClose} />
                            </View>
                        </View>
                    </GestureDetector>
                    <BottomSheetBody preview={!isKeyboardOpen && preview} footer={footer} isScrollable={isScrollable}>
                        {children}
                    </BottomSheetBody>
                </Animated.View>
            </Animated.View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: { alignItems: 'center', justifyContent: 'flex-end' },
    frame: { flexShrink: 1, width: '100%', maxWidth: sizes.maxFormWidth },
    fullHeight: { flex: 1, maxHeight: 860 },
    sheet: {
        flexGrow: 1,
        flexShrink: 1,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        backgroundColor: colors.surface,
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 5,
        marginTop: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.border,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.sm,
        paddingLeft: spacing.lg,
    },
    hidden: { display: 'none' },
    titles: { flex: 1 },
});
