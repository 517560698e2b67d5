import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { sizes } from '../../../styles/tokens.js';

const HALF_SIZE = sizes.touchTarget / 2;
const VIEW_BOX = `${-HALF_SIZE} ${-HALF_SIZE} ${sizes.touchTarget} ${sizes.touchTarget}`;

/** A touch target centered on the shared value `canvasPoint`. `children` are SVG shapes around the origin. */
export default function Handle({ canvasPoint, gesture, children, ...viewProps }) {
    const positionStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: canvasPoint.get().x }, { translateY: canvasPoint.get().y }],
    }));

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View style={[styles.handle, positionStyle]} {...viewProps}>
                <Svg width={sizes.touchTarget} height={sizes.touchTarget} viewBox={VIEW_BOX}>
                    {children}
                </Svg>
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    handle: { position: 'absolute', left: -HALF_SIZE, top: -HALF_SIZE },
});
