import CloseIcon from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    SlideInDown,
    SlideOutDown,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '../styles/tokens.js';
import BottomSheetBody from './BottomSheetBody.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import Text from './Text.js';

const DISMISS_DISTANCE = 80;

/** Returns the gesture that drags the sheet down and calls `onClose` past `DISMISS_DISTANCE`, and its style. */
function useDismissGesture(onClose) {
    const dragDistance = useSharedValue(0);
    const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
    const dragGesture = Gesture.Pan()
        .activeOffsetY(spacing.md)
        .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
            if (event.translationY > DISMISS_DISTANCE) {
                scheduleOnRN(onClose);
            }
            dragDistance.set(withTiming(0));
        });
    return { dragGesture, dragStyle };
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
    const { dragGesture, dragStyle } = useDismissGesture(onClose);
    const overlayPadding = {
        paddingTop: insets.top + spacing.md,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };

    return (
        <Overlay onClose={onClose} style={[styles.overlay, overlayPadding]}>
            <Animated.View
                entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
                exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
                style={[styles.frame, isFullHeight && styles.fullHeight]}
            >
                <Animated.View
                    role="dialog"
                    aria-label={title}
                    style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.sm) }, dragStyle]}
                >
                    <GestureDetector gesture={dragGesture}>
                        <View collapsable={false}>
                            <View style={styles.handle} />
                            <View style={styles.header}>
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
                    <BottomSheetBody preview={preview} footer={footer} isScrollable={isScrollable}>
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
    titles: { flex: 1 },
});
