import { useCallback, useEffect, useMemo, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createPatternRecorder } from '../../rendering/canvas/createPatternRecorder.js';
import { getRecordingRequest } from '../../rendering/canvas/getRecordingRequest.js';
import { skiaRenderer } from '../../rendering/canvas/skiaRenderer.js';

// A change this large is recorded in the next frame, so that the edit and its tiles do not block as one task.
const MIN_LARGE_CHANGE_CELL_COUNT = 50_000;

/**
 * Returns a shared value with the picture of the session's pattern, recorded on the JavaScript thread without a React
 * render. It is the only pattern data that the UI thread sees. That thread may still be drawing a replaced picture, so
 * the garbage collector frees them.
 */
export function usePatternPicture({ session, appearance, typeface, layout, transform }) {
    const picture = useSharedValue(null);
    const stateRef = useRef({ recorder: null, request: null, isScheduled: false });
    const { cells, palette } = session.getProject();
    const recorder = useMemo(
        () => createPatternRecorder({ renderer: skiaRenderer, appearance, typeface, pixelRatio: PixelRatio.get() }),
        [appearance, typeface],
    );

    // One user action can change cells several times, and the deferred task records only its final state.
    const scheduleRecording = useCallback(
        ({ request = stateRef.current.request, deferTask = queueMicrotask } = {}) => {
            const state = stateRef.current;
            state.request = request;
            if (state.isScheduled) {
                return;
            }
            state.isScheduled = true;
            deferTask(() => {
                state.isScheduled = false;
                if (state.recorder && state.request) {
                    picture.set(state.recorder.recordPattern(session.getProject(), state.request));
                }
            });
        },
        [session, picture],
    );

    useEffect(() => {
        const state = stateRef.current;
        state.recorder = recorder;
        const unsubscribe = session.subscribeToCells(({ indices }) => {
            recorder.invalidateCells(session.getProject(), indices);
            const isLargeChange = indices.length >= MIN_LARGE_CHANGE_CELL_COUNT;
            scheduleRecording({ deferTask: isLargeChange ? requestAnimationFrame : queueMicrotask });
        });
        return () => {
            unsubscribe();
            recorder.clearTiles();
            state.recorder = null;
        };
    }, [session, recorder, scheduleRecording]);

    useEffect(() => scheduleRecording(), [scheduleRecording, recorder, cells, palette]);

    useAnimatedReaction(
        () => getRecordingRequest(layout, transform.get()),
        (request, previousRequest) => {
            if (JSON.stringify(request) !== JSON.stringify(previousRequest)) {
                scheduleOnRN(scheduleRecording, { request });
            }
        },
    );

    return picture;
}
