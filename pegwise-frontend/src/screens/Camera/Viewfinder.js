import { CameraView } from 'expo-camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import Touchable from '../../components/Touchable.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useWindowInsets } from '../../contexts/OverlayContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, spacing } from '../../styles/tokens.js';
import { usePhotoCapture } from './usePhotoCapture.js';

export default function Viewfinder({ onMountError }) {
    const { getText } = useLocalization();
    const { isLandscape } = useLayout();
    const { left, right, bottom } = useWindowInsets();
    const cameraRef = useRef(null);
    const { capturePhoto, isCapturing } = usePhotoCapture(cameraRef);
    const [isReady, setIsReady] = useState(false);
    const [isFlashOn, setIsFlashOn] = useState(false);
    const [isFrontFacing, setIsFrontFacing] = useState(false);

    const insetStyle = isLandscape
        ? { marginLeft: -left, marginRight: -right, paddingRight: right }
        : { paddingBottom: bottom };

    return (
        <View style={[styles.viewfinder, isLandscape && styles.row, insetStyle]}>
            <CameraView
                ref={cameraRef}
                facing={isFrontFacing ? 'front' : 'back'}
                flash={isFlashOn ? 'on' : 'off'}
                onCameraReady={() => setIsReady(true)}
                onMountError={onMountError}
                style={styles.camera}
            />
            <View style={[styles.controls, !isLandscape && styles.row]}>
                <IconButton
                    icon={isFlashOn ? Zap : ZapOff}
                    label={getText('camera.flash')}
                    color="textInverse"
                    isSelected={isFlashOn}
                    onPress={() => setIsFlashOn(!isFlashOn)}
                />
                <Touchable
                    aria-label={getText('camera.shutter')}
                    aria-busy={isCapturing}
                    isDisabled={!isReady || isCapturing}
                    onPress={capturePhoto}
                    style={styles.shutter}
                >
                    <View style={styles.shutterCenter}>
                        {isCapturing && <ActivityIndicator color={colors.primary} />}
                    </View>
                </Touchable>
                <IconButton
                    icon={SwitchCamera}
                    label={getText('camera.switchCamera')}
                    color="textInverse"
                    isDisabled={isCapturing}
                    onPress={() => setIsFrontFacing(!isFrontFacing)}
                />
            </View>
        </View>
    );
}

const SHUTTER_SIZE = 76;

const styles = StyleSheet.create({
    viewfinder: { flex: 1, backgroundColor: colors.surfaceInverse },
    row: { flexDirection: 'row' },
    camera: { flex: 1 },
    controls: { alignItems: 'center', justifyContent: 'space-evenly', padding: spacing.lg },
    shutter: {
        width: SHUTTER_SIZE,
        height: SHUTTER_SIZE,
        padding: spacing.xs,
        borderWidth: spacing.xs,
        borderColor: colors.accent,
        borderRadius: radii.pill,
    },
    shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.surface },
});
