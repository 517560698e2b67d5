import { Canvas, Group, Path, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { createGridHomography, invertHomography } from '../../../core/chartImport/homography.js';
import { RULER_SIZE } from '../../../core/viewport/canvasLayout.js';
import { colors } from '../../../styles/tokens.js';
import ChartImage from '../ChartImage.js';

// In points. A light line in a dark halo is visible on any bead.
const OUTLINE_WIDTH = 1.75;
const HALO_WIDTH = 3.5;

// More outlines than this mean a misplaced grid, and would only slow down each frame.
const MAX_OUTLINE_COUNT = 3000;

function formatOutlines(cellIndices, columnCount) {
    const formatOutline = (cellIndex) => `M${cellIndex % columnCount} ${Math.floor(cellIndex / columnCount)}h1v1h-1Z`;
    return cellIndices.slice(0, MAX_OUTLINE_COUNT).map(formatOutline).join('');
}

/** Draws the straightened chart and the outlines of `outlinedCellIndices` over a `PatternCanvas`, in its cells. */
export default function ReviewOverlay({ layout, transform, skiaImage, grid, isChartVisible, outlinedCellIndices }) {
    const { width, height } = layout.canvasBounds;
    const imageToCells = useMemo(() => Skia.Matrix(invertHomography(createGridHomography(grid))), [grid]);
    const outlinesPath = useMemo(
        () => formatOutlines(outlinedCellIndices ?? [], grid.columnCount),
        [outlinedCellIndices, grid],
    );
    const cellTransform = useDerivedValue(() => {
        const { x, y, cellSize } = transform.get();
        return [{ translateX: x }, { translateY: y }, { scale: cellSize }];
    });
    const outlineWidth = useDerivedValue(() => OUTLINE_WIDTH / transform.get().cellSize);
    const haloWidth = useDerivedValue(() => HALO_WIDTH / transform.get().cellSize);

    return (
        <View style={StyleSheet.absoluteFill}>
            <Canvas colorSpace="srgb" style={{ width, height }}>
                <Group clip={{ x: RULER_SIZE, y: RULER_SIZE, width, height }}>
                    <Group transform={cellTransform}>
                        {isChartVisible && (
                            <Group clip={layout.gridBounds}>
                                <Group matrix={imageToCells}>
                                    <ChartImage skiaImage={skiaImage} />
                                </Group>
                            </Group>
                        )}
                        {outlinesPath !== '' && (
                            <Group style="stroke">
                                <Path path={outlinesPath} strokeWidth={haloWidth} color={colors.textPrimary} />
                                <Path path={outlinesPath} strokeWidth={outlineWidth} color={colors.accent} />
                            </Group>
                        )}
                    </Group>
                </Group>
            </Canvas>
        </View>
    );
}
