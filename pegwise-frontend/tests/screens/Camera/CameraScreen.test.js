import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Linking } from 'react-native';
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
    const { services } = await openCamera();
    services.fileStore.writeBytes('file:///cache/Camera/photo.jpg', encodeTestImage({ format: 'jpeg' }));
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///cache/Camera/photo.jpg' });
    fireCameraEvent('cameraReady');

    await pressButton('Take photo');

    expect(await screen.findByRole('heading', { name: 'Adjust image' })).toBeVisible();
});

test('a failed capture can be repeated', async () => {
    await openCamera();
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockRejectedValue(new Error('ENOSPC'));
    fireCameraEvent('cameraReady');

    await pressButton('Take photo');
    await pressButton('OK');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
