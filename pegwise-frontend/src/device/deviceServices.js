import { assetLoader } from './assetLoader.js';
import { createImageDecoder } from './createImageDecoder.js';
import { fileStore } from './fileStore.js';
import { manipulateImage } from './manipulateImage.js';
import { photoLibrary } from './photoLibrary.js';
import { pickers } from './pickers.js';
import { printing } from './printing.js';
import { sharing } from './sharing.js';

/** The services that the phone itself provides. An entry point adds `billing` and `cartoonService`. */
export const deviceServices = {
    fileStore,
    imageDecoder: createImageDecoder({ fileStore, manipulateImage }),
    assetLoader,
    pickers,
    sharing,
    printing,
    photoLibrary,
};
