import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fireLayout, pressButton, resizeWindow } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { DETECTION_TIMEOUT, openChart, pickChart } from './openChart.js';

// The chart is 246 × 205 pixels, so this canvas shows it at one point per pixel.
const CANVAS_SIZE = { width: 294, height: 400 };

function getCounts() {
    return ['Columns', 'Rows'].map((label) => screen.getByLabelText(label).props.value);
}

async function dragHandle(testId, translation) {
    await fireLayout(CANVAS_SIZE);
    const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({ ...translation, state }));
    await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

test('a picked chart shows its detected columns and rows', async () => {
    await openChart();

    expect(screen.getByText('Grid found')).toBeOnTheScreen();
    expect(getCounts()).toEqual(['12', '10']);
});

test('an image without a grid says so and offers the corner handles', async () => {
    await openChart({ lineStyle: 'none', figureRadius: 0 });
    await fireLayout(CANVAS_SIZE);

    expect(screen.getByText('No grid found')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /corner$/ })).toHaveLength(4);
});

test('moving the corners counts the cells again', async () => {
    await openChart();

    await dragHandle('corner-topRight', { translationX: -32, translationY: 0 });
    await dragHandle('corner-bottomRight', { translationX: -32, translationY: 0 });

    await waitFor(() => expect(getCounts()).toEqual(['10', '10']), DETECTION_TIMEOUT);
});

test('dragging the column spacing handle outward makes fewer, wider columns', async () => {
    await openChart();

    await dragHandle('spacing-columnCount', { translationX: 48, translationY: 0 });

    expect(getCounts()).toEqual(['8', '10']);
});

test('a screen reader can move a corner', async () => {
    await openChart();
    await fireLayout(CANVAS_SIZE);

    fireEvent(screen.getByRole('button', { name: 'Top left corner' }), 'accessibilityAction', {
        nativeEvent: { actionName: 'right' },
    });

    expect(await screen.findByText('Adjust the grid')).toBeOnTheScreen();
});

test('the plus button adds a row', async () => {
    await openChart();

    await pressButton('One row more');

    expect(getCounts()).toEqual(['12', '11']);
});

test('601 columns shows an error and blocks Next', async () => {
    await openChart();

    fireEvent.changeText(screen.getByLabelText('Columns'), '601');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 600 columns.');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('Reset restores the detected grid', async () => {
    await openChart();
    fireEvent.changeText(screen.getByLabelText('Columns'), '30');

    await pressButton('Reset');

    expect(getCounts()).toEqual(['12', '10']);
});

test('a typed count survives a rotation', async () => {
    await openChart();
    fireEvent.changeText(screen.getByLabelText('Columns'), '30');

    await resizeWindow({ width: 844, height: 390 });

    expect(getCounts()).toEqual(['30', '10']);
});

test('Back returns to the choice of a source', async () => {
    await openChart();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Import a chart' })).toBeOnTheScreen();
});

test('a chart that fails to decode opens on the next try', async () => {
    const app = await renderApp({ route: { name: 'ChartImport' } });
    jest.spyOn(app.services.imageDecoder, 'decodeImage').mockRejectedValueOnce(new Error('Out of memory'));
    await pickChart(app);

    await pressButton('Try again');

    expect(await screen.findByText('Grid found', {}, DETECTION_TIMEOUT)).toBeOnTheScreen();
});
