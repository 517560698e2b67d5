import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { useElementSize } from '../hooks/useElementSize.js';

const MAX_SCALE = 8;

/** Fills its parent with the image at `uri`, which the user can pinch, double-tap and pan. */
export default function ZoomableImage({ uri, label, onError }) {
    const [frameSize, handleLayout] = useElementSize();
    const [aspectRatio, setAspectRatio] = useState(null);

    return (
        <View style={styles.frame} onLayout={handleLayout}>
            {frameSize && (
                // The key resets the zoom after a rotation, when the old offset may lie outside the frame.
                <ResumableZoom key={`${frameSize.width}x${frameSize.height}`} maxScale={MAX_SCALE} extendGestures>
                    <Image
                        accessible
                        role="img"
                        accessibilityLabel={label}
                        source={{ uri }}
                        contentFit="contain"
                        cachePolicy="none"
                        allowDownscaling={false}
                        style={aspectRatio ? fitContainer(aspectRatio, frameSize) : frameSize}
                        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                        onError={onError}
                    />
                </ResumableZoom>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
});
