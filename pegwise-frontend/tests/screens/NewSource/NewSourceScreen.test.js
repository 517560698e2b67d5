import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { listCacheFiles } from '../../support/creationFlow.js';
import { pressButton } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { encodeTestImage } from '../../support/testImages.js';

const renderNewSource = () => renderApp({ route: { name: 'NewSource' } });

test.each([
    ['Gallery', 'Gallery'],
    ['Blank board', 'GridSetup'],
    ['Import a chart', 'ChartImport'],
])('"%s" opens route %s', async (buttonName, expectedRouteName) => {
    const app = await renderNewSource();

    await pressButton(buttonName);

    expect(app.getCurrentRoute().name).toBe(expectedRouteName);
});

test('a library photo opens Adjust Image', async () => {
    const { services } = await renderNewSource();
    services.pickers.queueFile(encodeTestImage());

    await pressButton('Photo library');

    expect(await screen.findByRole('heading', { name: 'Adjust image' })).toBeVisible();
});

test('a cancelled picker changes nothing', async () => {
    await renderNewSource();

    await pressButton('Photo library');

    expect(screen.getByRole('heading', { name: 'New pattern' })).toBeVisible();
});

test('a double tap opens one picker', async () => {
    const { services } = await renderNewSource();
    services.pickers.pickImageFile.mockReturnValue(new Promise(() => {}));

    await pressButton('Image file');
    await pressButton('Image file');

    expect(services.pickers.pickImageFile).toHaveBeenCalledTimes(1);
});

test.each([
    ['a truncated image', encodeTestImage({ format: 'jpeg' }).slice(0, -20), 'Part of this image is missing'],
    ['a text file', new TextEncoder().encode('not an image'), "Couldn't read this image"],
    ['an empty file', new Uint8Array(), "Couldn't read this image"],
])('%s gets its message', async (_, bytes, expectedTitle) => {
    const { services } = await renderNewSource();
    services.pickers.queueFile(bytes);

    await pressButton('Image file');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a file over the size limit gets a message with the limit', async () => {
    const { services } = await renderNewSource();
    services.pickers.queueFile(encodeTestImage());
    jest.spyOn(services.fileStore, 'getFileSize').mockReturnValue(100_000_001);

    await pressButton('Image file');

    expect(await screen.findByText(/100 MB or less/)).toBeOnTheScreen();
});

test('a refused file is deleted from the cache', async () => {
    const app = await renderNewSource();
    app.services.pickers.queueFile(new Uint8Array(10));

    await pressButton('Image file');
    await pressButton('OK');

    expect(listCacheFiles(app)).toEqual([]);
});

test('a library that refuses access links to Settings', async () => {
    const { services } = await renderNewSource();
    services.pickers.pickLibraryImage.mockRejectedValue(new Error('User rejected permissions'));

    await pressButton('Photo library');
    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
