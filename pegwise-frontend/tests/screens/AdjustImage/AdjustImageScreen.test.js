import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestProject } from '../../support/createTestProject.js';
import { continueToGridSetup, listCacheFiles, openAdjustImage, selectOption } from '../../support/creationFlow.js';
import { fireLayout, pressButton, resizeWindow } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { encodeTestImage } from '../../support/testImages.js';

// The 320 x 240 test photo is then shown at one point per pixel, 32 points from each edge.
const EDITOR_SIZE = { width: 384, height: 304 };

async function getResultingGridSize() {
    await continueToGridSetup();
    return screen.getByRole('summary').props['aria-label'].split(',')[0];
}

test('a fixed ratio crops the image', async () => {
    await openAdjustImage();

    await selectOption('1:1');

    expect(await getResultingGridSize()).toBe('58 × 58');
});

test('Rotate turns a landscape image upright', async () => {
    await openAdjustImage();

    await pressButton('Rotate');

    expect(await getResultingGridSize()).toBe('43 × 57');
});

test('Reset restores the whole image', async () => {
    await openAdjustImage();
    await selectOption('16:9');
    await pressButton('Rotate');

    await pressButton('Reset');

    expect(await getResultingGridSize()).toBe('58 × 44');
});

test('dragging a corner crops freely', async () => {
    await openAdjustImage();
    await fireLayout(EDITOR_SIZE);
    const dragEnd = { x: 352, y: 112, translationX: 0, translationY: -160 };

    await act(async () =>
        fireGestureHandler(getByGestureTestId('cropPan'), [
            { state: State.ACTIVE, ...dragEnd },
            { state: State.END, ...dragEnd },
        ]),
    );

    expect(await getResultingGridSize()).toBe('58 × 15');
});

test('a screen reader can move a corner', async () => {
    await openAdjustImage();
    await fireLayout(EDITOR_SIZE);

    fireEvent(screen.getByRole('slider', { name: 'Top left crop corner' }), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
    });

    expect(await getResultingGridSize()).toBe('58 × 43');
});

test('the crop survives a rotation of the device', async () => {
    await openAdjustImage();
    await selectOption('1:1');

    await resizeWindow({ width: 844, height: 390 });

    expect(await getResultingGridSize()).toBe('58 × 58');
});

test('going back from both steps leaves no temporary file', async () => {
    const app = await openAdjustImage();
    await continueToGridSetup();

    await pressButton('Back');
    await pressButton('Back');

    expect(listCacheFiles(app)).toEqual([]);
});

test('a saved project whose source image is unreadable shows an error', async () => {
    const app = await renderApp({
        projects: [createTestProject({ origin: 'image', images: { sourceUri: encodeTestImage() } })],
    });
    jest.spyOn(app.services.imageDecoder, 'getImageSize').mockRejectedValue(new Error('ENOENT'));

    await app.openRoute('AdjustImage', { projectId: 'test-project' });

    expect(await screen.findByRole('heading', { name: "Couldn't open the original image" })).toBeVisible();
});
