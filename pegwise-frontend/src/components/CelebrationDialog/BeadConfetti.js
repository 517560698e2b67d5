import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors } from '../../styles/tokens.js';
import BeadSwatch from '../BeadSwatch.js';

const DURATION_MS = 1200;
const BEAD_COUNT = 14;
const BEAD_COLORS = [colors.primary, colors.accent, colors.pointBalanceBackground, colors.success];
const BEAD_SIZES = [18, 12, 15];
const RADIUS_FACTORS = [1, 0.82, 0.94, 0.76, 0.88];
// The beads spread over this angle on each side of the picture, and leave its top and bottom clear.
const FAN_ANGLE = 0.45 * Math.PI;

function ConfettiBead({ beadIndex, size, progress }) {
    const direction = beadIndex % 2 === 0 ? 1 : -1;
    const angle = FAN_ANGLE * (beadIndex / (BEAD_COUNT - 1) - 0.5);
    const radiusFactor = RADIUS_FACTORS[beadIndex % RADIUS_FACTORS.length];
    const endX = (direction * Math.cos(angle) * radiusFactor * size.width) / 2;
    const endY = (angle / FAN_ANGLE) * size.height;
    const motionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: endX * progress.get() },
            { translateY: endY * progress.get() },
            { scale: progress.get() },
        ],
    }));

    return (
        <Animated.View style={[styles.bead, motionStyle]}>
            <BeadSwatch
                hex={BEAD_COLORS[Math.ceil(beadIndex / 2) % BEAD_COLORS.length]}
                size={BEAD_SIZES[beadIndex % BEAD_SIZES.length]}
            />
        </Animated.View>
    );
}

/** Beads that fly from the center of the parent to within `size`. With reduced motion, they start there. */
export default function BeadConfetti({ size }) {
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.exp) }));
    }, [progress]);

    return (
        <View style={[StyleSheet.absoluteFill, styles.layer]}>
            {Array.from({ length: BEAD_COUNT }, (_, beadIndex) => (
                <ConfettiBead key={beadIndex} beadIndex={beadIndex} size={size} progress={progress} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    bead: { position: 'absolute' },
});
