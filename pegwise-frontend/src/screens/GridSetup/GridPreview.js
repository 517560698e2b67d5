import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import PatternPreview from '../../components/PatternPreview.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { getBoardCount } from '../../core/boards/boardLayout.js';
import { useLayout } from '../../hooks/useLayout.js';
import { radii, spacing } from '../../styles/tokens.js';
import { usePreviewPlacement } from './usePreviewPlacement.js';

const INLINE_HEIGHT_FRACTION = 0.27;
const MILLIMETERS_PER_CENTIMETER = 10;

function BadgeGroup({ labels }) {
    return (
        <View style={styles.badges}>
            {labels.map((label) => (
                <Badge key={label} label={label} tone="accent" isSmall />
            ))}
        </View>
    );
}

/**
 * The pattern above its size in cells, beads, boards and centimeters. `layout` has the grid and board fields.
 * `children` float over the pattern.
 */
export default function GridPreview({ pattern, layout, beadCountText, hasBoardLines, children }) {
    const { getText } = useLocalization();
    const { width, height, sidePaneWidth } = useLayout();
    const placement = usePreviewPlacement();
    const { widthCells, heightCells, pegPitchMm } = layout;
    const maxPaneHeight = (width - sidePaneWidth) * Math.max(1, heightCells / widthCells);
    const getCentimeters = (cellCount) => Math.round(cellCount * pegPitchMm) / MILLIMETERS_PER_CENTIMETER;
    const badgeLabels = [
        getText('common.gridSize', { width: widthCells, height: heightCells }),
        beadCountText,
        getText('common.boardCount', { count: getBoardCount(layout) }),
        getText('gridSetup.finishedSize', { width: getCentimeters(widthCells), height: getCentimeters(heightCells) }),
    ].filter(Boolean);

    return (
        <Card style={[styles.card, styles[placement], placement === 'pane' && { maxHeight: maxPaneHeight }]}>
            <View
                style={placement === 'inline' ? { height: Math.round(height * INLINE_HEIGHT_FRACTION) } : styles.fill}
            >
                <PatternPreview
                    pattern={pattern}
                    label={getText('gridSetup.preview')}
                    hasBoardLines={hasBoardLines}
                    borderRadius={radii.input}
                    style={styles.fill}
                />
                {children}
            </View>
            <View accessible role="summary" aria-label={badgeLabels.join(', ')} style={styles.badges}>
                {/* A narrow card wraps between the two groups, so that no badge is alone on its line. */}
                <BadgeGroup labels={badgeLabels.slice(0, -2)} />
                <BadgeGroup labels={badgeLabels.slice(-2)} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    pane: { flex: 1 },
    pinned: { flex: 1, borderRadius: 0 },
    fill: { flex: 1 },
    badges: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
});
