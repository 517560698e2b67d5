/**
 * Returns a fileStore that keeps its data in `files`, a map from absolute URI to bytes. A directory exists while it
 * contains a file.
 */
export function createMemoryFileStore({ rootUri = 'file:///', files = new Map() } = {}) {
    function writeBytes(uri, bytes) {
        files.set(uri, new Uint8Array(bytes));
    }

    function getStoredBytes(uri) {
        if (!files.has(uri)) {
            throw new Error(`uri must be an existing file, received ${uri}`);
        }
        return files.get(uri);
    }

    async function readBytes(uri) {
        return getStoredBytes(uri).slice();
    }

    function appendBytes(uri, bytes) {
        const storedBytes = getStoredBytes(uri);
        const joinedBytes = new Uint8Array(storedBytes.length + bytes.length);
        joinedBytes.set(storedBytes);
        joinedBytes.set(bytes, storedBytes.length);
        files.set(uri, joinedBytes);
    }

    function listDescendants(directoryUri) {
        const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
        return Array.from(files.keys())
            .filter((uri) => uri.startsWith(prefix))
            .map((uri) => ({ uri, childName: uri.slice(prefix.length).split('/')[0] }));
    }

    return {
        files,
        documentDirectoryUri: `${rootUri}documents/`,
        cacheDirectoryUri: `${rootUri}cache/`,

        writeBytes,
        appendBytes,
        writeText: (uri, text) => writeBytes(uri, new TextEncoder().encode(text)),
        writeBase64: (uri, base64) =>
            writeBytes(
                uri,
                Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
            ),
        copyFile: async (sourceUri, destinationUri) => writeBytes(destinationUri, await readBytes(sourceUri)),

        readBytes,
        readText: async (uri) => new TextDecoder().decode(await readBytes(uri)),
        readBase64: async (uri) => btoa(Array.from(await readBytes(uri), (byte) => String.fromCharCode(byte)).join('')),
        getFileSize: (uri) => files.get(uri)?.length ?? null,
        listDirectory: (uri) => [...new Set(listDescendants(uri).map(({ childName }) => childName))],

        deleteFile(uri) {
            files.delete(uri);
        },

        deleteDirectory(directoryUri) {
            listDescendants(directoryUri).forEach(({ uri }) => files.delete(uri));
        },
    };
}
