import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RULER_SIZE } from '../../core/viewport/canvasLayout.js';
import { getGridPoint, getTransform, getVisibleArea, panViewport, zoomViewport } from '../../core/viewport/viewport.js';
import { animateViewport } from './useViewport.js';

const DRAG_SLOP = 6;
const MAX_TAP_DURATION_MS = 10_000;
const MOMENTUM_DURATION_MS = 700;
// A cubic ease-out starts at three times its mean speed, so this distance continues the finger's velocity.
const MOMENTUM_SECONDS = MOMENTUM_DURATION_MS / 1000 / 3;

/*
 * `mode` is 'pending' while one finger is down and has not moved, 'stroke' once it draws, and 'navigation' from the
 * moment a second finger lands until all fingers are up. Everything here runs on the UI thread.
 */

function getCentroid(touches) {
    'worklet';
    return {
        x: touches.reduce((total, touch) => total + touch.x, 0) / touches.length,
        y: touches.reduce((total, touch) => total + touch.y, 0) / touches.length,
    };
}

function startStroke({ layout, viewport, mode, touchDownPoint, strokeTracker }) {
    'worklet';
    const transform = getTransform(layout, viewport.get());
    mode.set('stroke');
    scheduleOnRN(
        strokeTracker.startStroke,
        getGridPoint(transform, touchDownPoint.get()),
        getVisibleArea(layout, transform),
    );
}

function stopStroke({ mode, strokeTracker }, isCompleted) {
    'worklet';
    if (mode.get() === 'stroke') {
        scheduleOnRN(isCompleted ? strokeTracker.finishStroke : strokeTracker.cancelStroke);
    }
    mode.set('navigation');
}

function trackDrag(context, event) {
    'worklet';
    const { layout, viewport, mode, strokeTracker } = context;
    if (event.numberOfPointers > 1) {
        stopStroke(context, false);
    }
    if (mode.get() === 'pending') {
        startStroke(context);
    }
    if (mode.get() === 'stroke') {
        scheduleOnRN(strokeTracker.extendStroke, getGridPoint(getTransform(layout, viewport.get()), event));
    }
}

function createPanGesture(context) {
    const { layout, viewport, mode, touchDownPoint, focalPoint, isStrokeEnabled } = context;

    return Gesture.Pan()
        .withTestId('canvas-pan')
        .minDistance(DRAG_SLOP)
        .averageTouches(true)
        .onBegin(({ x, y, numberOfPointers }) => {
            const canStroke = isStrokeEnabled && numberOfPointers <= 1 && x >= RULER_SIZE && y >= RULER_SIZE;
            cancelAnimation(viewport);
            touchDownPoint.set({ x, y });
            mode.set(canStroke ? 'pending' : 'navigation');
        })
        .onTouchesDown(({ numberOfTouches, allTouches }) => {
            if (numberOfTouches > 1) {
                stopStroke(context, false);
                focalPoint.set(getCentroid(allTouches));
            }
        })
        .onTouchesMove(({ allTouches }) => {
            if (allTouches.length > 1) {
                focalPoint.set(getCentroid(allTouches));
            }
        })
        .onStart((event) => trackDrag(context, event))
        .onChange((event) => {
            trackDrag(context, event);
            if (mode.get() === 'navigation') {
                viewport.set(panViewport(layout, viewport.get(), { x: event.changeX, y: event.changeY }));
            }
        })
        .onEnd(({ velocityX, velocityY }, isCompleted) => {
            if (isCompleted && mode.get() === 'navigation') {
                const offset = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
                const target = panViewport(layout, viewport.get(), offset);
                animateViewport(viewport, { layout, target, duration: MOMENTUM_DURATION_MS });
            }
            stopStroke(context, isCompleted);
        });
}

function createCanvasGesture(context) {
    const { layout, viewport, mode, focalPoint } = context;
    const tapGesture = Gesture.Tap()
        .withTestId('canvas-tap')
        .maxDuration(MAX_TAP_DURATION_MS)
        .onEnd((_, isCompleted) => {
            if (isCompleted && mode.get() === 'pending') {
                startStroke(context);
                stopStroke(context, true);
            }
        });
    const pinchGesture = Gesture.Pinch()
        .withTestId('canvas-pinch')
        .onChange(({ scaleChange }) => {
            viewport.set(zoomViewport(layout, viewport.get(), { focalPoint: focalPoint.get(), factor: scaleChange }));
        });

    return Gesture.Race(Gesture.Simultaneous(createPanGesture(context), pinchGesture), tapGesture);
}

/** Returns the canvas's gesture: one finger draws, or pans without `isStrokeEnabled`, and two fingers pan and zoom. */
export function useCanvasGesture({ layout, viewport, isStrokeEnabled, strokeTracker }) {
    const mode = useSharedValue('navigation');
    const touchDownPoint = useSharedValue({ x: 0, y: 0 });
    const focalPoint = useSharedValue({ x: 0, y: 0 });

    return useMemo(
        () =>
            createCanvasGesture({ layout, viewport, mode, touchDownPoint, focalPoint, isStrokeEnabled, strokeTracker }),
        [layout, viewport, mode, touchDownPoint, focalPoint, isStrokeEnabled, strokeTracker],
    );
}
