import uuid from 'react-native-uuid';

/** Returns an unused file URI in the directory that is emptied at launch. */
export function createTemporaryUri(fileStore, extension) {
    return `${fileStore.cacheDirectoryUri}temporary/${uuid.v4()}.${extension}`;
}
