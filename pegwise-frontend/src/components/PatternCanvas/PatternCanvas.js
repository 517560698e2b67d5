import { useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createCanvasLayout } from '../../core/viewport/canvasLayout.js';
import { useDisabledBackSwipe } from '../../hooks/useDisabledBackSwipe.js';
import { useElementSize } from '../../hooks/useElementSize.js';
import { usePatternAppearance } from '../../hooks/usePatternAppearance.js';
import { getDisplayedArea } from '../../rendering/appearance.js';
import { colors } from '../../styles/tokens.js';
import CanvasControls from './CanvasControls.js';
import CanvasSurface from './CanvasSurface.js';
import { useCanvasGesture } from './useCanvasGesture.js';
import { useStrokeTracker } from './useStrokeTracker.js';
import { useViewport } from './useViewport.js';

function MeasuredCanvas({
    ref,
    size,
    session,
    label,
    controls,
    renderOverlay,
    view = 'chart',
    hasGrid = true,
    isStrokeEnabled = false,
    followedCell = null,
    selection = null,
    symmetry = null,
    onStrokeStart,
    onStrokeMove,
    onStrokeEnd,
    onStrokeCancel,
    ...appearanceOptions
}) {
    const pattern = session.getProject();
    const appearance = usePatternAppearance(pattern, { ...appearanceOptions, view, hasGrid });
    const { region } = appearance;
    const layout = useMemo(() => createCanvasLayout(size, region), [size, region]);
    const { viewport, transform, commands } = useViewport(layout, region, followedCell);
    const strokeTracker = useStrokeTracker({
        pattern,
        appearance,
        onStrokeStart,
        onStrokeMove,
        onStrokeEnd,
        onStrokeCancel,
    });
    const gesture = useCanvasGesture({ layout, viewport, isStrokeEnabled, strokeTracker });
    const geometry = { appearance, layout, transform };

    useImperativeHandle(ref, () => ({
        showCell: ({ x, y }) => commands.showCell(getDisplayedArea({ x, y, width: 1, height: 1 }, appearance)),
    }));

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
                    <CanvasSurface
                        {...geometry}
                        session={session}
                        selection={selection}
                        symmetry={symmetry}
                        highlightedRow={followedCell?.y ?? null}
                    />
                    {renderOverlay?.({ layout, transform })}
                </View>
            </GestureDetector>
            <CanvasControls {...geometry} pattern={pattern} viewport={viewport} commands={commands}>
                {controls}
            </CanvasControls>
        </>
    );
}

/**
 * The zoomable canvas of a session's pattern, with rulers and a minimap. It fills its parent, and takes the options of
 * `resolveAppearance` as props. Its other props:
 *
 * - `controls`: buttons for the floating toolbar.
 * - `renderOverlay({ layout, transform })`: a layer over the pattern. `transform` is a shared value of `getTransform`.
 * - `followedCell`: the displayed `{ x, y }` in the region of a cell to keep in view. Its row is outlined.
 * - `selection`: a shared value with a rectangle of stored cells to outline, or `null`.
 * - `symmetry`: `{ isLeftRight, isTopBottom }`, the axes to draw.
 * - `isStrokeEnabled`: one finger calls `onStrokeStart(segment)`, `onStrokeMove(segment)`, then `onStrokeEnd()`, or
 *   `onStrokeCancel()` when a second finger lands. A segment is `{ x, y, cellIndices }`: the stored cell under the
 *   finger, which may lie outside the pattern, and the visible cells crossed since the last call, without gaps.
 * - `ref`: `{ showCell({ x, y }) }` zooms to a stored cell.
 */
export default function PatternCanvas(props) {
    const insets = useSafeAreaInsets();
    const [size, handleLayout] = useElementSize();
    useDisabledBackSwipe();

    return (
        <View style={[styles.background, { paddingBottom: insets.bottom }]}>
            <View testID="pattern-canvas" style={styles.canvas} onLayout={handleLayout}>
                {size && <MeasuredCanvas {...props} size={size} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    background: { flex: 1, backgroundColor: colors.canvasBackground },
    canvas: { flex: 1, overflow: 'hidden' },
});
