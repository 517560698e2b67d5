import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestProject } from '../../support/createTestProject.js';
import { doubleTapButton, fireLayout, pressButton, selectMenuItem } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { decodePixels } from '../../support/skia.js';
import { encodeTestImage } from '../../support/testImages.js';

const PROJECT_ID = 'test-project';

const encodeSquare = (size) => encodeTestImage({ width: size, height: size });

async function openCompare({ imageKind, images } = {}) {
    const project = {
        ...createTestProject({ origin: 'image' }),
        images: { sourceUri: encodeSquare(40), croppedUri: encodeSquare(20), ...images },
    };
    const app = await renderApp({
        projects: [project],
        route: { name: 'Compare', params: { projectId: PROJECT_ID, imageKind } },
    });
    await screen.findByRole('radio', { name: 'Original' });
    return app;
}

const openFinishedPhoto = () => openCompare({ imageKind: 'finished', images: { finishedPhotoUri: encodeSquare(8) } });

async function saveImage({ photoLibrary }) {
    await pressButton('Save to Photos');
    await screen.findByText('Saved to your photo library');
    return decodePixels(photoLibrary.savedFiles[0].bytes);
}

test('it opens on the original photo', async () => {
    await openCompare();

    await fireLayout();

    expect(screen.getByLabelText('Original photo')).toBeOnTheScreen();
});

test.each([
    ['Original', 40],
    ['Cartoon', 30],
    ['Pattern', 96],
    ['Finished', 8],
])('%s is saved at its full width of %i pixels', async (segmentName, expectedWidth) => {
    const { services } = await openCompare({
        images: { cartoonUri: encodeSquare(30), finishedPhotoUri: encodeSquare(8) },
    });

    fireEvent.press(screen.getByRole('radio', { name: segmentName }));

    expect((await saveImage(services)).width).toBe(expectedWidth);
});

test('a double tap saves the image once', async () => {
    const { services } = await openCompare();

    await doubleTapButton('Save to Photos');
    await screen.findByText('Saved to your photo library');

    expect(services.photoLibrary.saveImage).toHaveBeenCalledTimes(1);
});

test('a denied permission is explained', async () => {
    const { services } = await openCompare();
    services.photoLibrary.requestPermission.mockResolvedValue(false);

    await pressButton('Save to Photos');

    expect(await screen.findByText('Allow Pegwise to add photos')).toBeOnTheScreen();
});

test('a failed save is explained', async () => {
    const { services } = await openCompare();
    services.photoLibrary.saveImage.mockRejectedValue(new Error('disk is full'));

    await pressButton('Save to Photos');

    expect(await screen.findByText("Couldn't save the image")).toBeOnTheScreen();
});

test('an unreadable image shows an error', async () => {
    await openCompare();
    await fireLayout();

    fireEvent(screen.getByLabelText('Original photo'), 'error', { nativeEvent: { error: 'missing file' } });

    expect(screen.getByText("Couldn't show this image")).toBeOnTheScreen();
});

test('a missing cartoon leads to the Cartoon screen', async () => {
    const { getCurrentRoute } = await openCompare({ imageKind: 'cartoon' });

    await pressButton('Make a cartoon');

    expect(getCurrentRoute()).toMatchObject({ name: 'Cartoon', params: { projectId: PROJECT_ID } });
});

describe('the finished photo', () => {
    test('can be taken with the camera', async () => {
        const { getCurrentRoute } = await openCompare({ imageKind: 'finished' });

        await pressButton('Take a photo');

        expect(getCurrentRoute().name).toBe('Camera');
    });

    test('is stored when chosen from the library', async () => {
        const { services, loadStoredProject } = await openCompare({ imageKind: 'finished' });
        services.pickers.queueFile(encodeSquare(12));

        await pressButton('Choose a photo');

        await screen.findByRole('button', { name: 'Change' });
        expect((await loadStoredProject(PROJECT_ID)).finishedPhotoUri).toMatch(/\.png$/);
    });

    test('can be replaced', async () => {
        const { services } = await openFinishedPhoto();
        services.pickers.queueFile(encodeSquare(12));

        await pressButton('Change');
        await selectMenuItem('Choose a photo');

        await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
        expect((await saveImage(services)).width).toBe(12);
    });

    test('is removed after a confirmation', async () => {
        const { loadStoredProject } = await openFinishedPhoto();

        await pressButton('Change');
        await selectMenuItem('Remove');
        await pressButton('Remove photo');

        expect((await loadStoredProject(PROJECT_ID)).finishedPhotoUri).toBeNull();
    });

    test('is kept when the removal is cancelled', async () => {
        const { loadStoredProject } = await openFinishedPhoto();

        await pressButton('Change');
        await selectMenuItem('Remove');
        await pressButton('Cancel');

        expect((await loadStoredProject(PROJECT_ID)).finishedPhotoUri).not.toBeNull();
    });
});
