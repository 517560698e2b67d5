import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../styles/tokens.js';
import Text from './Text.js';

const STROKE_FRACTION = 0.11;

/** A ring that is filled to `percent`, with that number inside. */
export default function ProgressRing({ percent, size, label }) {
    const strokeWidth = size * STROKE_FRACTION;
    const radius = (size - strokeWidth) / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth };

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.ring, { width: size, height: size }]}
        >
            <View style={styles.arcs}>
                <Svg width={size} height={size}>
                    <Circle {...circleProps} stroke={colors.border} />
                    <Circle
                        {...circleProps}
                        stroke={colors.success}
                        strokeDasharray={[(circumference * percent) / 100, circumference]}
                    />
                </Svg>
            </View>
            <Text isBold allowFontScaling={false}>{`${percent}%`}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
