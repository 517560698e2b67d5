import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './interactions.js';
import { pressControl } from './pressControl.js';
import { renderApp } from './renderApp.js';
import { encodeTestImage } from './testImages.js';

/** Returns a smooth, textured image that is detected as neither pixel art nor flat artwork. */
export function encodeTestPhoto({ width = 320, height = 240 } = {}) {
    const getPixel = (x, y) => [(x * 255) / width, (y * 255) / height, 128 + 100 * Math.sin((x + 2 * y) / 15), 255];
    return encodeTestImage({ width, height, getPixel });
}

/** Launches the app and picks `imageBytes` on New Source. The other options go to `renderApp`. */
export async function openAdjustImage({ imageBytes = encodeTestPhoto(), fileName, ...appOptions } = {}) {
    const app = await renderApp({ route: { name: 'NewSource' }, ...appOptions });
    app.services.pickers.queueFile(imageBytes, fileName);
    await pressButton('Image file');
    await screen.findByRole('heading', { name: 'Adjust image' });
    return app;
}

export async function waitForPreview() {
    await screen.findByRole('summary', { name: /\d bead/ });
}

export async function continueToGridSetup() {
    await pressButton('Next');
    await waitForPreview();
}

export async function openGridSetup(options) {
    const app = await openAdjustImage(options);
    await continueToGridSetup();
    return app;
}

export function selectOption(name) {
    return pressControl('radio', name);
}

export async function enterText(label, text) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Leaves Grid Setup with the button `buttonName`, and returns the stored project. */
export async function saveGridSetup(app, buttonName = 'Next') {
    await pressButton(buttonName);
    await waitFor(() => expect(app.getCurrentRoute().name).not.toBe('GridSetup'));
    return app.loadStoredProject(app.getCurrentRoute().params.projectId);
}

export function listCacheFiles({ services: { fileStore } }) {
    return fileStore.listDirectory(`${fileStore.cacheDirectoryUri}temporary/`);
}
