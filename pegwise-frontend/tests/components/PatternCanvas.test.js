import { NavigationContext } from '@react-navigation/native';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PatternCanvas from '../../src/components/PatternCanvas/PatternCanvas.js';
import AppProviders from '../../src/contexts/AppProviders.js';
import { createProjectSession } from '../../src/core/editing/createProjectSession.js';
import { createTestProject } from '../support/createTestProject.js';
import { createTestServices } from '../support/createTestServices.js';
import { pressButton } from '../support/interactions.js';
import { emitPanEvent, firePanGesture, layOutPatternCanvas } from '../support/patternCanvas.js';
import { renderPixels } from '../support/skia.js';

const GRID_SIZE = { width: 30, height: 30 };
// Orange, with one blue bead at column 10, row 10.
const ROWS = Array(30).fill('1'.repeat(30)).with(10, '11111111114'.padEnd(30, '1'));
const BLUE = '#0F54C0';
const TOUCHES_DOWN_EVENT_TYPE = 1;

async function renderCanvas({ rows = ROWS, gridSize = GRID_SIZE, ...props } = {}) {
    const session = createProjectSession(createTestProject({ rows }));
    const navigation = { setOptions: jest.fn() };
    const onRender = jest.fn();
    const strokeEvents = [];
    await renderAsync(
        <AppProviders services={createTestServices()}>
            <NavigationContext value={navigation}>
                <Profiler id="canvas" onRender={onRender}>
                    <PatternCanvas
                        session={session}
                        isStrokeEnabled
                        hasGrid={false}
                        onStrokeStart={({ cellIndices }) => strokeEvents.push(`start ${cellIndices}`)}
                        onStrokeMove={({ cellIndices }) => strokeEvents.push(`move ${cellIndices}`)}
                        onStrokeEnd={() => strokeEvents.push('end')}
                        onStrokeCancel={() => strokeEvents.push('cancel')}
                        {...props}
                    />
                </Profiler>
            </NavigationContext>
        </AppProviders>,
    );
    return { ...(await layOutPatternCanvas(gridSize)), session, navigation, onRender, strokeEvents };
}

/** Returns the color of the current frame at a canvas point. */
function readFrameHex({ x, y }) {
    const picture = screen.UNSAFE_getByType('skPicture').props.picture.get();
    const pixels = renderPixels({ width: 1, height: 1 }, (canvas) => {
        canvas.translate(-x, -y);
        canvas.drawPicture(picture);
    });
    return pixels.getHex(0, 0);
}

function emitSecondFinger({ x, y }) {
    const { handlerTag } = getByGestureTestId('canvas-pan');
    const allTouches = [x - 20, x + 20].map((touchX) => ({ x: touchX, y }));
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        eventType: TOUCHES_DOWN_EVENT_TYPE,
        numberOfTouches: 2,
        allTouches,
    });
}

async function pinchAround(focalPoint, scale) {
    await act(async () => {
        emitSecondFinger(focalPoint);
        fireGestureHandler(getByGestureTestId('canvas-pinch'), [{ scale: 1 }, { scale }]);
    });
    await screen.findByRole('button', { name: 'Fit to screen' });
}

function panHorizontally({ numberOfPointers, translationX = 0, velocityX = 0 }) {
    const event = { x: 200, y: 200, numberOfPointers, translationX: 0, translationY: 0, velocityX, velocityY: 0 };
    return firePanGesture([event, event, { ...event, translationX }]);
}

describe('strokes', () => {
    test('a tap is a stroke of one cell', async () => {
        const { tapCell, strokeEvents } = await renderCanvas();

        await tapCell([2, 1]);

        expect(strokeEvents).toEqual(['start 32', 'end']);
    });

    test('a fast drag reports every cell between its events', async () => {
        const { dragAcrossCells, strokeEvents } = await renderCanvas();

        await dragAcrossCells([0, 5].map((column) => [column, 0]));

        expect(strokeEvents).toEqual(['start 0', 'move 1,2,3,4,5', 'end']);
    });

    test('a drag over a mirrored region reports the stored cells inside it', async () => {
        const region = { x: 28, y: 1, width: 4, height: 4 };
        const { dragAcrossCells, strokeEvents } = await renderCanvas({ region, gridSize: region, isMirrored: true });

        await dragAcrossCells([0, 4].map((column) => [column, 0]));

        expect(strokeEvents).toEqual(['start ', 'move 59,58', 'end']);
    });

    test('a second finger cancels the stroke, which does not resume when that finger lifts', async () => {
        const { getCellCenter, strokeEvents } = await renderCanvas();

        await firePanGesture(
            [1, 1, 2, 1].map((numberOfPointers, column) => ({ ...getCellCenter([column, 0]), numberOfPointers })),
        );

        expect(strokeEvents).toEqual(['start 0', 'cancel']);
    });

    test('a two-finger tap is no stroke', async () => {
        const { getCellCenter, strokeEvents } = await renderCanvas();
        const point = getCellCenter([5, 5]);

        await act(async () => {
            emitPanEvent({ ...point, oldState: State.UNDETERMINED, state: State.BEGAN });
            emitSecondFinger(point);
            fireGestureHandler(getByGestureTestId('canvas-tap'), [point]);
        });

        expect(strokeEvents).toEqual([]);
    });

    test('a gesture that the system interrupts cancels the stroke', async () => {
        const { getCellCenter, strokeEvents } = await renderCanvas();

        await firePanGesture([getCellCenter([0, 0]), getCellCenter([1, 0]), { state: State.CANCELLED }]);

        expect(strokeEvents).toEqual(['start 0', 'cancel']);
    });

    test('unmounting cancels the open stroke', async () => {
        const { getCellCenter, strokeEvents } = await renderCanvas();
        await act(async () => {
            emitPanEvent({ ...getCellCenter([0, 0]), oldState: State.UNDETERMINED, state: State.BEGAN });
            emitPanEvent({ ...getCellCenter([0, 0]), oldState: State.BEGAN, state: State.ACTIVE });
        });

        await screen.unmountAsync();

        expect(strokeEvents).toEqual(['start 0', 'cancel']);
    });

    test('no touch is a stroke without isStrokeEnabled', async () => {
        const { tapCell, strokeEvents } = await renderCanvas({ isStrokeEnabled: false });

        await tapCell([2, 1]);
        await panHorizontally({ numberOfPointers: 1, translationX: 50 });

        expect(strokeEvents).toEqual([]);
    });
});

describe('navigation', () => {
    test('a pinch enlarges the cell at the focal point in place', async () => {
        const { getCellCenter } = await renderCanvas();

        await pinchAround(getCellCenter([10, 10]), 4);

        const hexes = [7, 9, 11, 13].map((index) => readFrameHex(getCellCenter([index, index])));
        expect(hexes).toEqual(['#F77C31', BLUE, BLUE, '#F77C31']);
    });

    test.each([
        ['two fingers pan', { numberOfPointers: 2, translationX: 70 }, true],
        ['one finger pans without isStrokeEnabled', { numberOfPointers: 1, translationX: 70 }, false],
        ['a pan continues with the velocity at release', { numberOfPointers: 2, velocityX: 300 }, true],
    ])('%s', async (_, panEvent, isStrokeEnabled) => {
        const { getCellCenter } = await renderCanvas({ isStrokeEnabled });
        const { x, y } = getCellCenter([10, 10]);
        await pinchAround({ x, y }, 3);

        await panHorizontally(panEvent);

        await waitFor(() => expect(readFrameHex({ x: x + 70, y })).toBe(BLUE));
    });

    test('Fit to screen restores the fitted position', async () => {
        const { getCellCenter } = await renderCanvas();
        await pinchAround(getCellCenter([25, 25]), 4);

        await pressButton('Fit to screen');

        await screen.findByRole('button', { name: 'Zoom in' });
        expect(readFrameHex(getCellCenter([10, 10]))).toBe(BLUE);
    });

    test('a touch on the minimap centers that cell', async () => {
        const { getCellCenter } = await renderCanvas();
        await pinchAround(getCellCenter([25, 25]), 4);

        // The 78-point map has a 6-point frame.
        const mapOffset = 6 + (78 * 10.5) / 30;
        await act(async () => fireGestureHandler(getByGestureTestId('minimap-pan'), [{ x: mapOffset, y: mapOffset }]));

        await waitFor(() => expect(readFrameHex(getCellCenter([14.5, 14.5]))).toBe(BLUE));
    });

    test('a pan causes no React render', async () => {
        const { getCellCenter, onRender } = await renderCanvas();
        const { x, y } = getCellCenter([10, 10]);
        await pinchAround({ x, y }, 3);
        onRender.mockClear();

        await panHorizontally({ numberOfPointers: 2, translationX: 150 });
        await waitFor(() => expect(readFrameHex({ x: x + 150, y })).toBe(BLUE));

        expect(onRender).not.toHaveBeenCalled();
    });

    test('the iOS back swipe is off', async () => {
        const { navigation } = await renderCanvas();

        expect(navigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: false });
    });
});

test('a change in an open operation is drawn without a React render', async () => {
    const { session, getCellCenter, onRender } = await renderCanvas();
    await waitFor(() => expect(readFrameHex(getCellCenter([10, 10]))).toBe(BLUE));
    onRender.mockClear();

    session.beginOperation('edit');
    session.setCells([0], 4);

    await waitFor(() => expect(readFrameHex(getCellCenter([0, 0]))).toBe(BLUE));
    expect(onRender).not.toHaveBeenCalled();
});

test('a change of every cell of a large pattern is drawn', async () => {
    const gridSize = { width: 230, height: 230 };
    const { session, getCellCenter } = await renderCanvas({ rows: Array(230).fill('1'.repeat(230)), gridSize });
    const point = getCellCenter([225, 225]);
    await waitFor(() => expect(readFrameHex(point)).toBe('#F77C31'));

    session.beginOperation('edit');
    session.setCells([...session.getProject().cells.keys()], 4);

    await waitFor(() => expect(readFrameHex(point)).toBe(BLUE));
});

describe('a followed cell', () => {
    // At 20 points per cell: the second column beside the ruler, and the eleventh row from the top.
    const FOLLOWED_POINT = { x: 54, y: 234 };

    test('is zoomed in on', async () => {
        await renderCanvas({ followedCell: { x: 10, y: 10 } });

        await waitFor(() => expect(readFrameHex(FOLLOWED_POINT)).toBe(BLUE));
    });

    test('has a mint outline around its row', async () => {
        await renderCanvas({ followedCell: { x: 10, y: 10 } });

        await waitFor(() => expect(readFrameHex({ x: 200, y: FOLLOWED_POINT.y - 11.5 })).toBe('#94FEEC'));
    });
});
