import * as MediaLibrary from 'expo-media-library';

const IS_WRITE_ONLY = true;

export const photoLibrary = {
    /** Returns whether the app may add images. It never asks for read access. */
    async requestPermission() {
        const { granted } = await MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY);
        return granted;
    },

    async saveImage(uri) {
        await MediaLibrary.Asset.create(uri);
    },
};
