import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { suggestProjectName } from '../core/project/suggestProjectName.js';
import { createTemporaryUri } from '../utilities/createTemporaryUri.js';
import { useExclusiveAction } from './useExclusiveAction.js';
import { useImageErrorDialog } from './useImageErrorDialog.js';
import { usePermissionDialog } from './usePermissionDialog.js';

// Route Camera returns its image file in the `capturedImage` parameter of the route that opened it.
function useCameraRoute(onImage) {
    const navigation = useNavigation();
    const route = useRoute();
    const capturedImage = route.params?.capturedImage;
    const showImageError = useImageErrorDialog();
    const handleImage = useEffectEvent(async (imageFile) => {
        try {
            await onImage(imageFile);
        } catch (error) {
            showImageError(error);
        }
    });

    useEffect(() => {
        if (capturedImage) {
            navigation.setParams({ capturedImage: undefined });
            handleImage({ ...capturedImage, name: null });
        }
    }, [navigation, capturedImage]);

    return () => navigation.navigate('Camera', { returnRouteName: route.name });
}

/**
 * Returns the ways to bring an image into the app, and shows their errors. `onImage` receives
 * `{ uri, width, height, name }`: a temporary image file that it must delete, and a project name or `null`.
 */
export function useImageAcquisition(onImage) {
    const navigation = useNavigation();
    const { assetLoader, fileStore, imageDecoder, pickers } = useServices();
    const { getText } = useLocalization();
    const showPermissionDialog = usePermissionDialog();
    const showImageError = useImageErrorDialog();
    const takePhoto = useCameraRoute(onImage);
    const [isImporting, setIsImporting] = useState(false);
    const { runAction } = useExclusiveAction();

    async function importFile({ uri, name }) {
        const imageFile = await imageDecoder.importImage(uri).finally(() => fileStore.deleteFile(uri));
        if (navigation.isFocused()) {
            await onImage({ ...imageFile, name: name ? suggestProjectName(name) : null });
        } else {
            fileStore.deleteFile(imageFile.uri);
        }
    }

    function acquireImage(getFile) {
        return runAction(async () => {
            const file = await getFile();
            if (file) {
                setIsImporting(true);
                await importFile(file).finally(() => setIsImporting(false));
            }
        }).catch(showImageError);
    }

    async function pickLibraryFile() {
        try {
            return await pickers.pickLibraryImage();
        } catch {
            await showPermissionDialog({
                title: getText('imageImport.libraryErrorTitle'),
                message: getText('imageImport.libraryErrorMessage'),
            });
            return null;
        }
    }

    async function copyAssetFile(assetModule, name) {
        const uri = createTemporaryUri(fileStore, 'png');
        fileStore.writeBytes(uri, await assetLoader.readAssetBytes(assetModule));
        return { uri, name };
    }

    return {
        takePhoto,
        pickLibraryImage: () => acquireImage(pickLibraryFile),
        pickImageFile: () => acquireImage(() => pickers.pickImageFile()),
        importAssetImage: (assetModule, name) => acquireImage(() => copyAssetFile(assetModule, name)),
        isImporting,
    };
}
