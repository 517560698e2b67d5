import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export const assetLoader = {
    /** Returns the content of an imported asset. */
    async readAssetBytes(assetModule) {
        // In an Android release, an image asset is marked as downloaded, with a resource name as its `localUri`.
        // A new `Asset` is not, so `downloadAsync` copies the resource to a file.
        const { name, type, hash, uri } = Asset.fromModule(assetModule);
        const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
        return new File(localUri).bytes();
    },
};
