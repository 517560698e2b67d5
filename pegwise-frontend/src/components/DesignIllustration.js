import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../styles/tokens.js';
import { getGalleryDesign } from '../utilities/galleryDesigns.js';
import PatternThumbnail from './PatternThumbnail.js';

const PADDING_FRACTION = 0.06;

/** A gallery design on a tilted pegboard, as decoration. */
export default function DesignIllustration({ designId, size, tiltDegrees }) {
    const frameStyle = {
        width: size,
        height: size,
        padding: size * PADDING_FRACTION,
        transform: [{ rotate: `${tiltDegrees}deg` }],
    };

    return (
        <View aria-hidden style={[styles.frame, frameStyle]}>
            <PatternThumbnail pattern={getGalleryDesign(designId).pattern} style={styles.picture} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.floating },
    picture: { flex: 1 },
});
