import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import DesignIllustration from '../../components/DesignIllustration.js';
import PatternThumbnail from '../../components/PatternThumbnail.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, shadows, sizes, spacing } from '../../styles/tokens.js';
import { getGalleryDesign } from '../../utilities/galleryDesigns.js';

const DESIGN_ID = 'toadstool';
const TILT_DEGREES = 4;
const WINDOW_HEIGHT_FRACTION = 0.16;
const WINDOW_WIDTH_FRACTION = 0.35;
const MIN_SIZE = 96;

/** A paper chart beside the beads made from it. */
export default function ChartIllustration() {
    const { width, height } = useLayout();
    const size = Math.max(MIN_SIZE, Math.min(width * WINDOW_WIDTH_FRACTION, height * WINDOW_HEIGHT_FRACTION));

    return (
        <View aria-hidden style={styles.illustration}>
            <View style={[styles.paper, { width: size, height: size }]}>
                <PatternThumbnail
                    pattern={getGalleryDesign(DESIGN_ID).pattern}
                    view="flat"
                    hasGrid
                    hasPegs={false}
                    style={styles.chart}
                />
            </View>
            <ArrowRight size={sizes.icon} color={colors.primary} />
            <DesignIllustration designId={DESIGN_ID} size={size} tiltDegrees={TILT_DEGREES} />
        </View>
    );
}

const styles = StyleSheet.create({
    illustration: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
    paper: {
        padding: spacing.sm,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating,
        transform: [{ rotate: `${-TILT_DEGREES}deg` }],
    },
    chart: { flex: 1 },
});
