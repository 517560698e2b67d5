import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, colors, radii } from '../styles/tokens.js';

/** `progress` is a fraction from 0 to 1, and `label` is for screen readers. */
export default function ProgressBar({ progress, label, style }) {
    const fillStyle = useAnimatedStyle(() => ({
        width: withTiming(`${progress * 100}%`, { duration: ANIMATION_DURATION_MS }),
    }));

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(progress * 100)}
            style={[styles.track, style]}
        >
            <Animated.View style={[styles.fill, fillStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.success },
});
