import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { isAbortError } from '../core/scheduling/abortError.js';
import { createTemporaryUri } from '../utilities/createTemporaryUri.js';
import { usePermissionDialog } from './usePermissionDialog.js';

/**
 * Returns the two ways to add an image to the photo library: `saveImageFile(uri)`, and `savePng(encodePng)`, which calls
 * `encodePng()` for the bytes once permission is granted. Each tells the user its outcome and never rejects.
 */
export function usePhotoLibrary() {
    const { fileStore, photoLibrary } = useServices();
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const showPermissionDialog = usePermissionDialog();
    const { showSnackbar } = useSnackbar();

    async function runWithPermission(saveImage) {
        try {
            if (await photoLibrary.requestPermission()) {
                await saveImage();
                showSnackbar({ message: getText('photoLibrary.saved') });
            } else {
                await showPermissionDialog({
                    title: getText('photoLibrary.deniedTitle'),
                    message: getText('photoLibrary.deniedMessage'),
                });
            }
        } catch (error) {
            if (!isAbortError(error)) {
                showMessage({
                    title: getText('photoLibrary.errorTitle'),
                    message: getText('photoLibrary.errorMessage'),
                });
            }
        }
    }

    async function savePngBytes(bytes) {
        const uri = createTemporaryUri(fileStore, 'png');
        try {
            fileStore.writeBytes(uri, bytes);
            await photoLibrary.saveImage(uri);
        } finally {
            fileStore.deleteFile(uri);
        }
    }

    return {
        saveImageFile: (uri) => runWithPermission(() => photoLibrary.saveImage(uri)),
        savePng: (encodePng) => runWithPermission(async () => savePngBytes(await encodePng())),
    };
}
