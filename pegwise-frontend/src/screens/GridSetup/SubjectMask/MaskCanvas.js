import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { useCanvasGesture } from '../../../components/PatternCanvas/useCanvasGesture.js';
import { useViewport } from '../../../components/PatternCanvas/useViewport.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { RULER_SIZE } from '../../../core/viewport/canvasLayout.js';
import { colors } from '../../../styles/tokens.js';
import MaskedPhoto from './MaskedPhoto.js';
import { formatStrokePath, getPhotoGridSize, GRID_LENGTH } from './strokeGeometry.js';
import { useMaskStroke } from './useMaskStroke.js';

const STROKE_COLORS = { keep: colors.accent, remove: colors.primary };
const STROKE_PROPS = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round', opacity: 0.5 };

// The canvas gesture starts no stroke where a pattern has its rulers, so the photo keeps that margin on every side.
function createPhotoLayout(size, gridSize) {
    const fitBounds = {
        x: RULER_SIZE,
        y: RULER_SIZE,
        width: size.width - 2 * RULER_SIZE,
        height: size.height - 2 * RULER_SIZE,
    };
    return {
        canvasBounds: { x: 0, y: 0, ...size },
        gridBounds: { x: 0, y: 0, ...gridSize },
        fitBounds,
        fitCellSize: Math.min(fitBounds.width / gridSize.width, fitBounds.height / gridSize.height),
    };
}

/** The photo with its mask and strokes. One finger draws a stroke of `mode`, and two fingers pan and zoom. */
export default function MaskCanvas({ size, image, subjectMask, maskStrokes, mode, onStroke }) {
    const { getText } = useLocalization();
    const gridSize = useMemo(() => getPhotoGridSize(image), [image]);
    const layout = useMemo(() => createPhotoLayout(size, gridSize), [size, gridSize]);
    const { viewport, transform } = useViewport(layout, gridSize);
    const { strokeTracker, activePath, activeWidth } = useMaskStroke({ gridSize, transform, onStroke });
    const gesture = useCanvasGesture({ layout, viewport, isStrokeEnabled: true, strokeTracker });
    const gridTransform = useDerivedValue(() => {
        const { x, y, cellSize } = transform.get();
        return [{ translateX: x }, { translateY: y }, { scale: cellSize }];
    });

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="img"
                aria-label={getText('subjectMask.canvasLabel')}
                collapsable={false}
                style={StyleSheet.absoluteFill}
            >
                <Canvas colorSpace="srgb" style={size}>
                    <Group transform={gridTransform} clip={layout.gridBounds}>
                        <MaskedPhoto image={image} subjectMask={subjectMask} bounds={layout.gridBounds} />
                        {maskStrokes.map((stroke, strokeIndex) => (
                            <Path
                                key={strokeIndex}
                                path={formatStrokePath(stroke.points, gridSize)}
                                strokeWidth={2 * stroke.radius * GRID_LENGTH}
                                color={STROKE_COLORS[stroke.mode]}
                                {...STROKE_PROPS}
                            />
                        ))}
                        <Path
                            path={activePath}
                            strokeWidth={activeWidth}
                            color={STROKE_COLORS[mode]}
                            {...STROKE_PROPS}
                        />
                    </Group>
                </Canvas>
            </View>
        </GestureDetector>
    );
}
