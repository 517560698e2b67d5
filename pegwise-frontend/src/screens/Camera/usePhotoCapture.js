import { useNavigation, useRoute } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useImageErrorDialog } from '../../hooks/useImageErrorDialog.js';

/** Returns `capturePhoto()`, which takes a photo and returns it to the route that opened Camera. */
export function usePhotoCapture(cameraRef) {
    const navigation = useNavigation();
    const { returnRouteName } = useRoute().params;
    const { fileStore, imageDecoder } = useServices();
    const showImageError = useImageErrorDialog();
    const { runAction, isPending } = useExclusiveAction();

    async function capturePhoto() {
        try {
            const { uri } = await cameraRef.current.takePictureAsync();
            const capturedImage = await imageDecoder.importImage(uri).finally(() => fileStore.deleteFile(uri));
            if (navigation.isFocused()) {
                navigation.popTo(returnRouteName, { capturedImage }, { merge: true });
            } else {
                fileStore.deleteFile(capturedImage.uri);
            }
        } catch (error) {
            // Leaving the screen rejects a pending capture.
            if (navigation.isFocused()) {
                showImageError(error);
            }
        }
    }

    return { capturePhoto: () => runAction(capturePhoto), isCapturing: isPending };
}
