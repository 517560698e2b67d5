import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createCanvasLayout } from '../../src/core/viewport/canvasLayout.js';
import { FITTED_VIEWPORT, getTransform } from '../../src/core/viewport/viewport.js';

const DEFAULT_CANVAS_SIZE = { width: 390, height: 520 };

/** Emits one event of the pan gesture. `fireGestureHandler` can only emit a whole gesture that activates. */
export function emitPanEvent(event) {
    const { handlerTag } = getByGestureTestId('canvas-pan');
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, numberOfPointers: 1, ...event });
}

async function tapPoint(point) {
    await act(async () => {
        emitPanEvent({ ...point, oldState: State.UNDETERMINED, state: State.BEGAN });
        emitPanEvent({ ...point, oldState: State.BEGAN, state: State.FAILED });
        fireGestureHandler(getByGestureTestId('canvas-tap'), [point]);
    });
}

/** Fires a whole pan gesture that begins at the first of `events`. */
export async function firePanGesture([firstEvent, ...events]) {
    await act(async () => {
        fireGestureHandler(getByGestureTestId('canvas-pan'), [{ ...firstEvent, state: State.BEGAN }, ...events]);
    });
}

/**
 * Gives the mounted `PatternCanvas` a size, and returns gestures on its fitted grid of `gridSize` cells. A cell is a
 * displayed `[column, row]`, from 0.
 */
export async function layOutPatternCanvas(gridSize, canvasSize = DEFAULT_CANVAS_SIZE) {
    const canvasElement = await screen.findByTestId('pattern-canvas');
    await act(async () => fireEvent(canvasElement, 'layout', { nativeEvent: { layout: canvasSize } }));
    const { x, y, cellSize } = getTransform(createCanvasLayout(canvasSize, gridSize), FITTED_VIEWPORT);
    const getCellCenter = ([column, row]) => ({ x: x + (column + 0.5) * cellSize, y: y + (row + 0.5) * cellSize });

    return {
        getCellCenter,
        tapCell: (cell) => tapPoint(getCellCenter(cell)),
        dragAcrossCells: (cells) => firePanGesture(cells.map(getCellCenter)),
    };
}
