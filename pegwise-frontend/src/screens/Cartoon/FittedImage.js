import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElementSize } from '../../hooks/useElementSize.js';
import { colors, radii } from '../../styles/tokens.js';

/** An image with rounded corners, as large as fits in its parent. Without `source`, it is a gray placeholder. */
export default function FittedImage({ source, label }) {
    const [frameSize, handleLayout] = useElementSize();
    const [aspectRatio, setAspectRatio] = useState(1);
    const width = frameSize ? Math.min(frameSize.width, frameSize.height * aspectRatio) : 0;

    return (
        <View accessible role="img" aria-label={label} aria-busy={!source} onLayout={handleLayout} style={styles.frame}>
            <Image
                source={source}
                cachePolicy="none"
                onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
                style={[styles.image, { width, height: width / aspectRatio }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    image: { position: 'absolute', borderRadius: radii.input, backgroundColor: colors.canvasBackground },
});
