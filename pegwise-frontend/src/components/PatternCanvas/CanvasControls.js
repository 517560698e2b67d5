import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { MAX_CELL_SIZE, RULER_SIZE } from '../../core/viewport/canvasLayout.js';
import { colors, radii, shadows, spacing } from '../../styles/tokens.js';
import IconButton from '../IconButton.js';
import Minimap from './Minimap.js';

/** What floats over the canvas: the toolbar, which starts with `children`, and the minimap while zoomed in. */
export default function CanvasControls({ commands, children, ...minimapProps }) {
    const { getText } = useLocalization();
    const [isZoomedIn, setIsZoomedIn] = useState(false);
    const { layout, transform } = minimapProps;

    useAnimatedReaction(
        () => transform.get().cellSize > layout.fitCellSize,
        (isLargerThanFit, wasLargerThanFit) => {
            if (isLargerThanFit !== Boolean(wasLargerThanFit)) {
                scheduleOnRN(setIsZoomedIn, isLargerThanFit);
            }
        },
    );

    return (
        <View style={styles.layer}>
            {isZoomedIn && <Minimap {...minimapProps} />}
            <View role="toolbar" style={[styles.toolbar, !layout.isToolbarVertical && styles.row]}>
                {children}
                <IconButton
                    icon={isZoomedIn ? ZoomOut : ZoomIn}
                    label={getText(isZoomedIn ? 'canvas.fit' : 'canvas.zoomIn')}
                    isDisabled={layout.fitCellSize === MAX_CELL_SIZE}
                    onPress={isZoomedIn ? commands.fitGrid : commands.zoomToCenter}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // Where both do not fit side by side, the minimap wraps above the toolbar.
    layer: {
        position: 'absolute',
        left: RULER_SIZE + spacing.sm,
        right: spacing.sm,
        bottom: spacing.sm,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        gap: spacing.sm,
        pointerEvents: 'box-none',
    },
    toolbar: {
        marginLeft: 'auto',
        gap: 2,
        padding: 2,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        boxShadow: shadows.control,
    },
    row: { flexDirection: 'row' },
});
