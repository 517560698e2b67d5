import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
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

const LINE_STYLES = [
    { interval: 1, strokeWidth: 0.12, opacity: 0.3 },
    { interval: 5, strokeWidth: 0.2, opacity: 0.55 },
];

function formatLines({ widthCells, heightCells }, interval) {
    const listPositions = (cellCount) =>
        Array.from({ length: Math.floor(cellCount / interval) + 1 }, (_, index) => index * interval);
    const columnLines = listPositions(widthCells).map((x) => `M${x} 0V${heightCells}`);
    const rowLines = listPositions(heightCells).map((y) => `M0 ${y}H${widthCells}`);
    return [...columnLines, ...rowLines].join('');
}

/** A paper chart beside the beads made from it. */
export default function ChartIllustration() {
    const { width, height } = useLayout();
    const { pattern } = getGalleryDesign(DESIGN_ID);
    const size = Math.max(MIN_SIZE, Math.min(width * WINDOW_WIDTH_FRACTION, height * WINDOW_HEIGHT_FRACTION));

    return (
        <View aria-hidden style={styles.illustration}>
            <View style={[styles.paper, { width: size, height: size }]}>
                <View style={styles.chart}>
                    <PatternThumbnail pattern={pattern} view="flat" hasPegs={false} style={styles.chart} />
                    <Svg viewBox={`0 0 ${pattern.widthCells} ${pattern.heightCells}`} style={StyleSheet.absoluteFill}>
                        {LINE_STYLES.map(({ interval, ...lineProps }) => (
                            <Path
                                key={interval}
                                d={formatLines(pattern, interval)}
                                stroke={colors.textPrimary}
                                {...lineProps}
                            />
                        ))}
                    </Svg>
                </View>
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
