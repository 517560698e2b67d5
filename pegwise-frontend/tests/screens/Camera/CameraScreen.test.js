import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Linking } from 'react-native';
import { createTestProject } from '../../support/createTestProject.js';
import { pressButton, setAppState } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { encodeTestImage } from '../../support/testImages.js';

const mockGetPermission = jest.fn();

jest.mock('expo-camera', () => {
    const { createPermissionHook } = jest.requireActual('expo');
    const getPermission = () => mockGetPermission();
    return {
        ...jest.requireActual('expo-camera'),
        useCameraPermissions: createPermissionHook({ getMethod: getPermission, requestMethod: getPermission }),
    };
});

function mockPermission(isGranted) {
    mockGetPermission.mockResolvedValue({ granted: isGranted, canAskAgain: false });
}

async function openCamera({ isGranted = true } = {}) {
    mockPermission(isGranted);
    const app = await renderApp({ route: { name: 'NewSource' } });
    await pressButton('Take a photo');
    return app;
}

function fireCameraEvent(eventName) {
    fireEvent(screen.UNSAFE_getByType(CameraView), eventName);
}

async function takePhoto({ services }) {
    const uri = 'file:///cache/Camera/photo.jpg';
    services.fileStore.writeBytes(uri, encodeTestImage({ format: 'jpeg' }));
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri });
    fireCameraEvent('cameraReady');
    await pressButton('Take photo');
}

test('a denied permission links to Settings', async () => {
    await openCamera({ isGranted: false });

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the viewfinder appears when the user returns from Settings with access granted', async () => {
    await openCamera({ isGranted: false });

    mockPermission(true);
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('the shutter is disabled until the camera is ready', async () => {
    await openCamera();

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('a camera that fails to start shows an error', async () => {
    await openCamera();

    fireCameraEvent('mountError');

    expect(screen.getByRole('heading', { name: "The camera didn't start" })).toBeVisible();
});

test('a photo opens Adjust Image', async () => {
    const app = await openCamera();

    await takePhoto(app);

    expect(await screen.findByRole('heading', { name: 'Adjust image' })).toBeVisible();
});

test('a finished photo that cannot be stored shows an error', async () => {
    mockPermission(true);
    const route = { name: 'Compare', params: { projectId: 'test-project', imageKind: 'finished' } };
    const app = await renderApp({ projects: [createTestProject()], route });
    jest.spyOn(app.services.fileStore, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Take a photo');

    await takePhoto(app);

    expect(await screen.findByText(/free storage/)).toBeOnTheScreen();
});

test('a failed capture can be repeated', async () => {
    await openCamera();
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockRejectedValue(new Error('ENOSPC'));
    fireCameraEvent('cameraReady');

    await pressButton('Take photo');
    await pressButton('OK');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
