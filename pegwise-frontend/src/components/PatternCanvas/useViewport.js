import { useEffect, useMemo } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import {
    centerViewport,
    clampViewport,
    FITTED_VIEWPORT,
    followCell,
    getTransform,
} from '../../core/viewport/viewport.js';
import { MIN_LABEL_CELL_SIZE } from '../../rendering/detailLevel.js';
import { ANIMATION_DURATION_MS } from '../../styles/tokens.js';

// Large enough to read a label and to tap one cell.
const DETAIL_CELL_SIZE = 26;
const MIN_ZOOM_IN_FACTOR = 2;
// Shows labels and as much of a row as possible. Clamping turns the pan into the left edge of the grid.
const FOLLOWING_VIEWPORT = { panX: Infinity, panY: 0, cellSize: 20 };

/** Animates the shared value `viewport` to `target`, slowing down all the way. */
export function animateViewport(viewport, { layout, target, duration }) {
    'worklet';
    const config = { duration, easing: Easing.out(Easing.cubic) };
    viewport.set(clampViewport(layout, viewport.get()));
    viewport.set(
        withTiming(clampViewport(layout, target), config, (isFinished) => {
            'worklet';
            // Clamping turned FITTED_VIEWPORT into the cell size of this layout only.
            if (isFinished) {
                viewport.set(target);
            }
        }),
    );
}

function createCommands(viewport, layout) {
    function moveViewport(getTarget) {
        scheduleOnUI(() => {
            'worklet';
            animateViewport(viewport, { layout, target: getTarget(viewport.get()), duration: ANIMATION_DURATION_MS });
        });
    }

    function zoomToPoint(gridPoint, minCellSize) {
        moveViewport(({ cellSize }) => {
            'worklet';
            return centerViewport(layout, gridPoint, Math.max(cellSize, minCellSize));
        });
    }

    return {
        fitGrid() {
            moveViewport(() => {
                'worklet';
                return FITTED_VIEWPORT;
            });
        },
        panToCell(cell) {
            moveViewport((current) => {
                'worklet';
                return followCell(layout, current, cell);
            });
        },
        showCell: ({ x, y }) => zoomToPoint({ x: x + 0.5, y: y + 0.5 }, DETAIL_CELL_SIZE),
        zoomToCenter() {
            const { gridBounds, fitCellSize } = layout;
            const center = { x: gridBounds.width / 2, y: gridBounds.height / 2 };
            zoomToPoint(center, Math.max(DETAIL_CELL_SIZE, fitCellSize * MIN_ZOOM_IN_FACTOR));
        },
    };
}

/**
 * Returns the shared values `viewport` and `transform`, and the `commands` that move them from the JavaScript thread.
 * A new `region` resets the viewport. A `followedCell` zooms in once, when the fitted grid has no labels, and after
 * that it only pans.
 */
export function useViewport(layout, region, followedCell = null) {
    const viewport = useSharedValue(FITTED_VIEWPORT);
    const transform = useDerivedValue(() => getTransform(layout, viewport.get()));
    const commands = useMemo(() => createCommands(viewport, layout), [viewport, layout]);
    const shouldZoomIn = followedCell !== null && layout.fitCellSize < MIN_LABEL_CELL_SIZE;
    const { x, y } = followedCell ?? {};

    useEffect(
        () => viewport.set(shouldZoomIn ? FOLLOWING_VIEWPORT : FITTED_VIEWPORT),
        [viewport, region, shouldZoomIn],
    );

    useEffect(() => {
        if (x !== undefined) {
            commands.panToCell({ x, y });
        }
    }, [commands, x, y]);

    return { viewport, transform, commands };
}
