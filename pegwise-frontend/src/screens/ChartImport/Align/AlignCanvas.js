import { Canvas } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { createManualGrid } from '../../../core/chartImport/gridEditing.js';
import CornerHandle, { CORNER_NAMES } from './CornerHandle.js';
import GridOverChart from './GridOverChart.js';
import Magnifier from './Magnifier.js';
import SpacingHandle from './SpacingHandle.js';
import { useImageViewport } from './useImageViewport.js';

const COUNT_NAMES = ['columnCount', 'rowCount'];

/** The zoomable chart with its grid and handles. A drag changes the shared value `liveGrid`, and causes no render. */
function AlignCanvas({ size, skiaImage, grid, onCornersChange, onCountsChange }) {
    const { getText } = useLocalization();
    const imageSize = useMemo(() => ({ width: skiaImage.width(), height: skiaImage.height() }), [skiaImage]);
    const { gesture, transform } = useImageViewport(size, imageSize);
    const liveGrid = useSharedValue(grid ?? createManualGrid(imageSize));
    const [draggedCornerIndex, setDraggedCornerIndex] = useState(null);
    const geometry = { liveGrid, transform };

    useEffect(() => {
        if (grid) {
            liveGrid.set(grid);
        }
    }, [liveGrid, grid]);

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={
                        grid
                            ? getText('chartImport.align.canvasLabel', grid)
                            : getText('chartImport.review.views.chart')
                    }
                    collapsable={false}
                    style={StyleSheet.absoluteFill}
                >
                    <Canvas colorSpace="srgb" style={size}>
                        <GridOverChart {...geometry} skiaImage={skiaImage} hasGrid={grid !== null} />
                        {draggedCornerIndex !== null && (
                            <Magnifier
                                {...geometry}
                                skiaImage={skiaImage}
                                cornerIndex={draggedCornerIndex}
                                canvasSize={size}
                            />
                        )}
                    </Canvas>
                </View>
            </GestureDetector>
            {grid &&
                COUNT_NAMES.map((countName) => (
                    <SpacingHandle key={countName} {...geometry} countName={countName} onChange={onCountsChange} />
                ))}
            {grid &&
                CORNER_NAMES.map((cornerName, cornerIndex) => (
                    <CornerHandle
                        key={cornerName}
                        {...geometry}
                        cornerIndex={cornerIndex}
                        imageSize={imageSize}
                        onDragChange={setDraggedCornerIndex}
                        onMove={onCornersChange}
                    />
                ))}
        </>
    );
}

// Each render redraws the chart, and the parent renders for every progress report.
export default memo(AlignCanvas);
