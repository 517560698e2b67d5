import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { centerViewport, getVisibleArea } from '../../core/viewport/viewport.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { colors, radii, shadows, sizes } from '../../styles/tokens.js';
import PatternThumbnail from '../PatternThumbnail.js';

const MAX_MAP_SIZE = 96;
const MAX_CANVAS_FRACTION = 0.2;

const FRAME_PADDING = 6;
const INDICATOR_BORDER_WIDTH = 2;
const REFRESH_DELAY_MS = 400;

/** The whole region with the visible part outlined. A touch on it moves the canvas there. */
export default function Minimap({ pattern, appearance, layout, viewport, transform }) {
    const { getText } = useLocalization();
    const debouncedPattern = useDebouncedValue(pattern, REFRESH_DELAY_MS);
    const { canvasBounds, gridBounds } = layout;
    const mapSize = Math.min(MAX_MAP_SIZE, Math.min(canvasBounds.width, canvasBounds.height) * MAX_CANVAS_FRACTION);
    const scale = mapSize / Math.max(gridBounds.width, gridBounds.height);
    const getFrameLength = (cellCount) => Math.max(sizes.touchTarget, cellCount * scale + 2 * FRAME_PADDING);
    const frameSize = { width: getFrameLength(gridBounds.width), height: getFrameLength(gridBounds.height) };

    function centerOnTouch({ x, y }) {
        'worklet';
        const gridPoint = {
            x: gridBounds.width / 2 + (x - frameSize.width / 2) / scale,
            y: gridBounds.height / 2 + (y - frameSize.height / 2) / scale,
        };
        viewport.set(centerViewport(layout, gridPoint, viewport.get().cellSize));
    }
    const gesture = Gesture.Pan()
        .withTestId('minimap-pan')
        .minDistance(0)
        .onBegin(centerOnTouch)
        .onUpdate(centerOnTouch);

    const indicatorStyle = useAnimatedStyle(() => {
        const { x, y, width, height } = getVisibleArea(layout, transform.get());
        return {
            width: width * scale + 2 * INDICATOR_BORDER_WIDTH,
            height: height * scale + 2 * INDICATOR_BORDER_WIDTH,
            transform: [{ translateX: x * scale }, { translateY: y * scale }],
        };
    });

    return (
        <GestureDetector gesture={gesture}>
            <View accessible role="img" aria-label={getText('canvas.minimap')} style={[styles.frame, frameSize]}>
                <View>
                    <PatternThumbnail
                        pattern={debouncedPattern}
                        view="flat"
                        region={appearance.region}
                        isMirrored={appearance.isMirrored}
                        style={{
                            width: Math.ceil(gridBounds.width * scale),
                            height: Math.ceil(gridBounds.height * scale),
                        }}
                    />
                    <Animated.View style={[styles.indicator, indicatorStyle]} />
                </View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating,
    },
    indicator: {
        position: 'absolute',
        left: -INDICATOR_BORDER_WIDTH,
        top: -INDICATOR_BORDER_WIDTH,
        borderWidth: INDICATOR_BORDER_WIDTH,
        borderColor: colors.primary,
        borderRadius: 3,
    },
});
