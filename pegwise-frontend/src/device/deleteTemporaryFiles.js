// The app's own directory, then those in which the Expo modules write their results.
const TEMPORARY_DIRECTORY_NAMES = ['temporary', 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Deletes the temporary files that an interrupted run left in the cache directory. Call it at launch only. */
export function deleteTemporaryFiles(fileStore) {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
        try {
            fileStore.deleteDirectory(`${fileStore.cacheDirectoryUri}${directoryName}/`);
        } catch {
            // A file that another app still holds must not stop the launch. The next launch tries again.
        }
    }
}
