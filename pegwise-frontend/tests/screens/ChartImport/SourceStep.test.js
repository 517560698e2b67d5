import { act, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { encodeChart, generateChart } from '../../support/charts/generateChart.js';
import { pressButton } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { DETECTION_TIMEOUT } from './openChart.js';

const PHOTO_URI = 'file:///cache/Camera/photo.png';

jest.mock('expo-camera', () => {
    const { createPermissionHook } = jest.requireActual('expo');
    const getPermission = async () => ({ granted: true });
    return {
        ...jest.requireActual('expo-camera'),
        useCameraPermissions: createPermissionHook({ getMethod: getPermission, requestMethod: getPermission }),
    };
});

test('a chart from the camera has its grid detected', async () => {
    const { services } = await renderApp({ route: { name: 'ChartImport' } });
    services.fileStore.writeBytes(PHOTO_URI, await encodeChart(await generateChart({ columnCount: 12, rowCount: 10 })));
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: PHOTO_URI });
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Take photo' });
    act(() => screen.UNSAFE_getByType(CameraView).props.onCameraReady());

    await pressButton('Take photo');

    expect(await screen.findByText('Grid found', {}, DETECTION_TIMEOUT)).toBeOnTheScreen();
});
