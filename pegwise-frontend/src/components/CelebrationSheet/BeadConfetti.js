import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useElementSize } from '../../hooks/useElementSize.js';
import { ANIMATION_DURATION_MS, colors } from '../../styles/tokens.js';
import BeadSwatch from '../BeadSwatch.js';

const DURATION_MS = 1200;

// `x` and `y` are the final offset from the center, as fractions of the parent's size.
const BEADS = [
    { x: -0.43, y: -0.36, size: 18, hex: colors.primary },
    { x: -0.34, y: -0.24, size: 11, hex: colors.success },
    { x: -0.44, y: -0.08, size: 13, hex: colors.pointBalanceBackground },
    { x: -0.36, y: 0.08, size: 16, hex: colors.primary },
    { x: -0.45, y: 0.23, size: 11, hex: colors.success },
    { x: -0.37, y: 0.37, size: 19, hex: colors.pointBalanceBackground },
    { x: 0.36, y: -0.38, size: 13, hex: colors.success },
    { x: 0.44, y: -0.24, size: 19, hex: colors.pointBalanceBackground },
    { x: 0.35, y: -0.07, size: 11, hex: colors.primary },
    { x: 0.43, y: 0.09, size: 17, hex: colors.success },
    { x: 0.35, y: 0.25, size: 12, hex: colors.pointBalanceBackground },
    { x: 0.43, y: 0.38, size: 15, hex: colors.primary },
];

function ConfettiBead({ bead, parentSize, progress }) {
    const endX = bead.x * parentSize.width;
    const endY = bead.y * parentSize.height;
    const motionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: endX * progress.get() },
            { translateY: endY * progress.get() },
            { scale: progress.get() },
        ],
    }));

    return (
        <Animated.View style={[styles.bead, motionStyle]}>
            <BeadSwatch hex={bead.hex} size={bead.size} />
        </Animated.View>
    );
}

/** Beads that move from the center of the parent to its sides, once the sheet is open. */
export default function BeadConfetti() {
    const [size, handleLayout] = useElementSize();
    const progress = useSharedValue(0);

    useEffect(() => {
        const animation = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.exp) });
        progress.set(withDelay(ANIMATION_DURATION_MS, animation));
    }, [progress]);

    return (
        <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.layer]}>
            {size &&
                BEADS.map((bead, index) => (
                    <ConfettiBead key={index} bead={bead} parentSize={size} progress={progress} />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    bead: { position: 'absolute' },
});
