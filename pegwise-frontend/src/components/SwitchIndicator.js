import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, colors, radii, shadows } from '../styles/tokens.js';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The track and thumb of a switch. Its parent is the touch target, and has the `switch` role. */
export default function SwitchIndicator({ isOn }) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }],
    }));

    return (
        <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: radii.pill,
        backgroundColor: colors.switchTrack,
    },
    activeTrack: { backgroundColor: colors.success },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        boxShadow: shadows.control,
    },
});
