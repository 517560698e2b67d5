import { Asset } from 'expo-asset';
import { createImageDecoder } from 'pegwise-frontend/src/device/createImageDecoder.js';
import { manipulateImage } from 'pegwise-frontend/src/device/manipulateImage.js';
import { pickers } from 'pegwise-frontend/src/device/pickers.js';
import { createTemporaryUri } from 'pegwise-frontend/src/utilities/createTemporaryUri.js';
import { createDevServices } from '../createDevServices.js';
import { createBrowserPrinting } from './createBrowserPrinting.js';
import { manipulateOnCanvas } from './manipulateOnCanvas.js';

async function fetchBytes(url) {
    const response = await fetch(url);
    return new Uint8Array(await response.arrayBuffer());
}

// In a browser, the Expo modules return a blob or data URL where the phone returns a file in the cache directory.
async function storeUrl(fileStore, url, extension = 'tmp') {
    const uri = createTemporaryUri(fileStore, extension);
    fileStore.writeBytes(uri, await fetchBytes(url));
    URL.revokeObjectURL(url);
    return uri;
}

function createBrowserImageDecoder(fileStore) {
    const imageDecoder = createImageDecoder({
        fileStore,
        async manipulateImage(uri, options) {
            // expo-image-manipulator's browser build resizes in JavaScript, which takes many seconds for a photo.
            const isLargeImage = options.format === 'jpeg' || options.actions?.some(({ type }) => type === 'resize');
            const imageFile = await (isLargeImage ? manipulateOnCanvas(uri, options) : manipulateImage(uri, options));
            const extension = options.format === 'jpeg' ? 'jpg' : 'png';
            return { ...imageFile, uri: await storeUrl(fileStore, imageFile.uri, extension) };
        },
    });

    return {
        ...imageDecoder,
        async importImage(uri) {
            const isCameraPhoto = uri.startsWith('data:');
            return imageDecoder.importImage(isCameraPhoto ? await storeUrl(fileStore, uri) : uri);
        },
    };
}

function createBrowserPickers(fileStore) {
    const storePickedFile = async (file) => file && { ...file, uri: await storeUrl(fileStore, file.uri) };
    return {
        pickLibraryImage: () => pickers.pickLibraryImage().then(storePickedFile),
        pickImageFile: () => pickers.pickImageFile().then(storePickedFile),
        pickFile: () => pickers.pickFile().then(storePickedFile),
    };
}

export function createBrowserServices(fileStore) {
    const readBlob = async ({ uri, mimeType }) => new Blob([await fileStore.readBytes(uri)], { type: mimeType });

    async function downloadFile(uri, { mimeType } = {}) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(await readBlob({ uri, mimeType }));
        link.download = decodeURIComponent(uri.split('/').at(-1));
        link.click();
    }

    const deviceServices = {
        fileStore,
        imageDecoder: createBrowserImageDecoder(fileStore),
        assetLoader: { readAssetBytes: (assetModule) => fetchBytes(Asset.fromModule(assetModule).uri) },
        pickers: createBrowserPickers(fileStore),
        sharing: { shareFile: downloadFile },
        printing: createBrowserPrinting(fileStore),
        photoLibrary: { requestPermission: async () => true, saveImage: downloadFile },
    };
    return createDevServices(deviceServices, { createFilePart: readBlob });
}
