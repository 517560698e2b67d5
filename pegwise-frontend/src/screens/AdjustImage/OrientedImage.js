import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { DEGREES_PER_QUARTER_TURN, getRotatedSize } from '../../core/image/imageAdjustments.js';
import { colors } from '../../styles/tokens.js';
import PixelatedImage from './PixelatedImage.js';

const MAX_PIXELATED_DIMENSION = 200;

/** Shows `sourceImage` rotated and flipped. `displaySize` is its size after the rotation. */
export default function OrientedImage({ sourceImage, adjustments, displaySize }) {
    const { uri, width, height } = sourceImage;
    const size = getRotatedSize(displaySize, adjustments.quarterTurnCount);
    const transform = [
        { scaleX: adjustments.isFlippedHorizontally ? -1 : 1 },
        { scaleY: adjustments.isFlippedVertically ? -1 : 1 },
        { rotate: `${adjustments.quarterTurnCount * DEGREES_PER_QUARTER_TURN}deg` },
    ];

    return (
        <View aria-hidden style={[styles.frame, displaySize]}>
            <View style={[size, { transform }]}>
                {Math.max(width, height) <= MAX_PIXELATED_DIMENSION ? (
                    <PixelatedImage uri={uri} size={size} />
                ) : (
                    <Image source={{ uri }} cachePolicy="none" style={size} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.borderStrong,
        pointerEvents: 'none',
    },
});
