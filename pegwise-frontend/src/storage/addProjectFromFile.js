import { assertProjectFileImage } from '../core/project/projectFile/assertProjectFileImage.js';
import { parseProjectFile } from '../core/project/projectFile/parseProjectFile.js';
import { ProjectFileError } from '../core/project/projectFile/ProjectFileError.js';
import { assertProjectFileSize } from '../core/project/projectFile/projectFileFormat.js';
import { createTemporaryUri } from '../utilities/createTemporaryUri.js';

// iOS rejects the read of a file that is not text, such as a photo picked by mistake.
function readFileText(uri, fileStore) {
    return fileStore.readText(uri).catch((error) => {
        throw new ProjectFileError('unrecognized', `uri must be a text file, received ${uri}`, { cause: error });
    });
}

/**
 * Stores the project in the file at `uri` under `projectId`. The whole file is validated first, so a rejection with a
 * `ProjectFileError` changes nothing.
 */
export async function addProjectFromFile(uri, { projectId, fileStore, imageDecoder, addProject }) {
    assertProjectFileSize(fileStore.getFileSize(uri));
    const { project, images } = parseProjectFile(await readFileText(uri, fileStore), projectId);

    const imageUris = {};
    try {
        for (const [field, { base64, extension }] of Object.entries(images)) {
            imageUris[field] = createTemporaryUri(fileStore, extension);
            fileStore.writeBase64(imageUris[field], base64);
            await assertProjectFileImage(imageUris[field], imageDecoder);
        }
        await addProject(project, imageUris);
    } finally {
        Object.values(imageUris).forEach((imageUri) => fileStore.deleteFile(imageUri));
    }
}
