import { assertProjectFileImage } from '../../core/project/projectFile/assertProjectFileImage.js';
import { ProjectFileError } from '../../core/project/projectFile/ProjectFileError.js';
import { serializeProjectFile } from '../../core/project/projectFile/serializeProjectFile.js';
import { assertNotAborted } from '../../core/scheduling/abortError.js';

async function readImages(imageUris, fileStore) {
    const base64ByField = {};
    for (const [field, uri] of Object.entries(imageUris)) {
        if (fileStore.getFileSize(uri) === null) {
            throw new ProjectFileError('unrecognized', `${field} must name an existing file, received ${uri}`);
        }
        base64ByField[field] = await fileStore.readBase64(uri);
    }
    return base64ByField;
}

/**
 * Writes the project file of `project` to `uri`. `imageUris` has the absolute URI for each image field that the project
 * fills. Rejects with a `ProjectFileError` when an import would refuse the file, which the caller then deletes.
 */
export async function writeProjectFile(uri, { project, imageUris, services, signal, onProgress }) {
    const { fileStore, imageDecoder } = services;
    const base64ByField = await readImages(imageUris, fileStore);
    assertNotAborted(signal);
    fileStore.writeText(uri, serializeProjectFile(project, base64ByField));

    // Decoding also fails on a full disk, so it follows the write, which reports that cause correctly.
    const uris = Object.values(imageUris);
    for (const [imageIndex, imageUri] of uris.entries()) {
        onProgress((imageIndex + 1) / (uris.length + 1));
        await assertProjectFileImage(imageUri, imageDecoder);
    }
}
