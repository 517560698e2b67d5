import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { Linking } from 'react-native';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';
import Screen from '../../components/Screen.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useCameraPermission } from './useCameraPermission.js';
import Viewfinder from './Viewfinder.js';

function CameraContent() {
    const { getText } = useLocalization();
    const { permission, requestPermission } = useCameraPermission();
    const [hasMountError, setHasMountError] = useState(false);

    if (!permission) {
        return <LoadingState message={getText('camera.starting')} />;
    }
    if (!permission.granted) {
        return (
            <EmptyState
                icon={CameraOff}
                title={getText('camera.deniedTitle')}
                message={getText('camera.deniedMessage')}
                actionLabel={getText('common.openSettings')}
                onAction={() => Linking.openSettings()}
            >
                {permission.canAskAgain && (
                    <Button label={getText('camera.askAgain')} variant="text" isCompact onPress={requestPermission} />
                )}
            </EmptyState>
        );
    }
    if (hasMountError) {
        return (
            <ErrorState
                title={getText('camera.errorTitle')}
                message={getText('camera.errorMessage')}
                onAction={() => setHasMountError(false)}
            />
        );
    }
    return <Viewfinder onMountError={() => setHasMountError(true)} />;
}

/** Opened by `useImageAcquisition`, with the `returnRouteName` that receives the photo. */
export default function CameraScreen() {
    const { getText } = useLocalization();

    return (
        <Screen title={getText('camera.title')}>
            <CameraContent />
        </Screen>
    );
}
