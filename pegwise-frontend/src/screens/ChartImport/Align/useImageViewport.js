import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useCanvasGesture } from '../../../components/PatternCanvas/useCanvasGesture.js';
import { useViewport } from '../../../components/PatternCanvas/useViewport.js';
import { createImageLayout, PIXELS_PER_UNIT } from './createImageLayout.js';

/**
 * Returns the pan and pinch `gesture` for an image on a canvas of `canvasSize`, and the shared value `transform`:
 * `{ x, y, scale }`, the canvas position of the image's top left corner and the points per pixel.
 */
export function useImageViewport(canvasSize, imageSize) {
    const layout = useMemo(() => createImageLayout(canvasSize, imageSize), [canvasSize, imageSize]);
    const { viewport, transform: unitTransform } = useViewport(layout, imageSize);
    const gesture = useCanvasGesture({ layout, viewport, isStrokeEnabled: false, strokeTracker: null });
    const transform = useDerivedValue(() => {
        const { x, y, cellSize } = unitTransform.get();
        return { x, y, scale: cellSize / PIXELS_PER_UNIT };
    });
    return { gesture, transform };
}
