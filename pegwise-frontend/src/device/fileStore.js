import { Directory, File, FileMode, Paths } from 'expo-file-system';

function prepareFile(uri) {
    const file = new File(uri);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

function deleteEntry(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

/** The app's files, by absolute URI. Writes are synchronous, create parent directories, and are not atomic. */
export const fileStore = {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,

    readBytes: (uri) => new File(uri).bytes(),
    readText: (uri) => new File(uri).text(),
    readBase64: (uri) => new File(uri).base64(),

    writeBytes: (uri, bytes) => prepareFile(uri).write(bytes),
    writeText: (uri, text) => prepareFile(uri).write(text),
    writeBase64: (uri, base64) => prepareFile(uri).write(base64, { encoding: 'base64' }),

    deleteFile: (uri) => deleteEntry(new File(uri)),
    deleteDirectory: (uri) => deleteEntry(new Directory(uri)),

    /** The file must exist. A handle throws on a full disk, where `write` with `append` crashes the app on iOS. */
    appendBytes(uri, bytes) {
        const handle = new File(uri).open(FileMode.Append);
        try {
            handle.writeBytes(bytes);
        } finally {
            handle.close();
        }
    },

    async copyFile(sourceUri, destinationUri) {
        await new File(sourceUri).copy(prepareFile(destinationUri), { overwrite: true });
    },

    listDirectory(uri) {
        const directory = new Directory(uri);
        return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    getFileSize(uri) {
        const file = new File(uri);
        return file.exists ? file.size : null;
    },
};
