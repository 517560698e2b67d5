import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { createFakeBilling } from '../../../dev/fakes/createFakeBilling.js';
import { createFakeCartoonService } from '../../../dev/fakes/createFakeCartoonService.js';
import { createMemoryFileStore } from '../../../dev/fakes/createMemoryFileStore.js';
import { createImageDecoder } from '../../src/device/createImageDecoder.js';
import { createTemporaryUri } from '../../src/utilities/createTemporaryUri.js';
import { createSkiaManipulator } from './createSkiaManipulator.js';

function createTestPickers(fileStore) {
    const queuedFiles = [];
    const pickQueuedFile = async () => queuedFiles.shift() ?? null;

    return {
        pickLibraryImage: jest.fn(pickQueuedFile),
        pickImageFile: jest.fn(pickQueuedFile),
        pickFile: jest.fn(pickQueuedFile),

        /** Makes the next picker return a file with the content `bytes`. With no file queued, the user cancels. */
        queueFile(bytes, name = null) {
            const uri = createTemporaryUri(fileStore, 'tmp');
            fileStore.writeBytes(uri, bytes);
            queuedFiles.push({ uri, name });
        },
    };
}

function createTestPrinting(fileStore) {
    async function writeBlankPdf({ width, height }) {
        const pdf = await PDFDocument.create();
        pdf.addPage([width, height]);
        const uri = createTemporaryUri(fileStore, 'pdf');
        fileStore.writeBytes(uri, await pdf.save());
        return uri;
    }
    return { printToFile: jest.fn(writeBlankPdf), printFile: jest.fn(async () => {}) };
}

/** Returns every service of the app, on an in-memory `fileStore`. `overrides` replaces single services. */
export function createTestServices({ fileStore = createMemoryFileStore(), ...overrides } = {}) {
    const sharedFiles = [];
    const savedFiles = [];
    const createFileRecorder = (files) =>
        jest.fn(async (uri) => {
            files.push({ uri, bytes: await fileStore.readBytes(uri) });
        });

    return {
        fileStore,
        imageDecoder: createImageDecoder({ fileStore, manipulateImage: createSkiaManipulator(fileStore) }),
        assetLoader: { readAssetBytes: async ({ uri }) => new Uint8Array(readFileSync(uri)) },
        pickers: createTestPickers(fileStore),
        sharing: { sharedFiles, shareFile: createFileRecorder(sharedFiles) },
        printing: createTestPrinting(fileStore),
        photoLibrary: {
            savedFiles,
            requestPermission: jest.fn(async () => true),
            saveImage: createFileRecorder(savedFiles),
        },
        billing: createFakeBilling({ delayMs: 0 }),
        cartoonService: createFakeCartoonService({ createResult: fileStore.readBytes, durationMs: 0 }),
        ...overrides,
    };
}
