import { createMemoryFileStore } from '../../../dev/fakes/createMemoryFileStore.js';
import { deleteTemporaryFiles } from '../../src/device/deleteTemporaryFiles.js';
import { createTemporaryUri } from '../../src/utilities/createTemporaryUri.js';

test('deleteTemporaryFiles keeps only projects and cached assets', () => {
    const fileStore = createMemoryFileStore();
    const retainedUris = ['file:///documents/projects/a/source.png', 'file:///cache/ExponentAsset-font.ttf'];
    const temporaryUris = [createTemporaryUri(fileStore, 'png'), 'file:///cache/ImagePicker/photo.heic'];
    [...retainedUris, ...temporaryUris].forEach((uri) => fileStore.writeText(uri, 'content'));

    deleteTemporaryFiles(fileStore);

    expect([...fileStore.files.keys()]).toEqual(retainedUris);
});
