import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { formatStrokePath, getImagePoint, GRID_LENGTH, isInsideImage } from './strokeGeometry.js';

// In points on the screen, so zooming in gives a finer brush.
const BRUSH_RADIUS = 9;
const MAX_STROKE_RADIUS = 0.05;
const EMPTY_PATH = 'M0 0';

function createMaskStrokeTracker({ gridSize, transform, activePath, activeWidth, onStroke }) {
    let points = [];
    let radius = 0;

    function extendStroke(gridPoint) {
        points.push(getImagePoint(gridPoint, gridSize));
        activePath.set(formatStrokePath(points, gridSize));
    }

    function cancelStroke() {
        points = [];
        activePath.set(EMPTY_PATH);
    }

    return {
        extendStroke,
        cancelStroke,

        startStroke(gridPoint) {
            radius = Math.min(MAX_STROKE_RADIUS, BRUSH_RADIUS / (transform.get().cellSize * GRID_LENGTH));
            activeWidth.set(2 * radius * GRID_LENGTH);
            extendStroke(gridPoint);
        },

        finishStroke() {
            if (points.some(isInsideImage)) {
                onStroke({ radius, points });
            }
            cancelStroke();
        },
    };
}

/**
 * Returns the `strokeTracker` for `useCanvasGesture`, which calls the memoized `onStroke({ radius, points })` when the
 * finger lifts, and the shared values that draw the stroke until then.
 */
export function useMaskStroke({ gridSize, transform, onStroke }) {
    const activePath = useSharedValue(EMPTY_PATH);
    const activeWidth = useSharedValue(0);
    const strokeTracker = useMemo(
        () => createMaskStrokeTracker({ gridSize, transform, activePath, activeWidth, onStroke }),
        [gridSize, transform, activePath, activeWidth, onStroke],
    );
    return { strokeTracker, activePath, activeWidth };
}
