import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../styles/tokens.js';
import Figure from './Figure.js';

/** Without `source`, the image is a gray placeholder. */
export default function ImageFigure({ source, caption }) {
    const [aspectRatio, setAspectRatio] = useState(null);

    // A resized view loads its image again at another rounded size, so only the first load sets the shape.
    function handleLoad({ source: { width, height } }) {
        setAspectRatio(aspectRatio ?? width / height);
    }

    return (
        <Figure aspectRatio={aspectRatio ?? 1} caption={caption}>
            <Image
                accessible
                accessibilityLabel={caption}
                source={source}
                cachePolicy="none"
                onLoad={handleLoad}
                style={styles.image}
            />
        </Figure>
    );
}

const styles = StyleSheet.create({
    image: { flex: 1, borderRadius: radii.input, backgroundColor: colors.canvasBackground },
});
