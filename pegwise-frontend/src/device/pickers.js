import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

async function pickDocument(type) {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({ type, copyToCacheDirectory: true });
    return canceled ? null : { uri: assets[0].uri, name: assets[0].name };
}

/** Each picker resolves to `{ uri, name }` of a copy that the caller deletes, or to `null` when the user cancels. */
export const pickers = {
    /** The system picker needs no permission. Its file names (IMG_0042) mean nothing to the user, so `name` is null. */
    async pickLibraryImage() {
        // With these options, both platforms copy the original file and do not decode it.
        const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
            mediaTypes: ['images'],
            quality: 1,
            preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
        });
        return canceled ? null : { uri: assets[0].uri, name: null };
    },

    pickImageFile: () => pickDocument('image/*'),
    pickFile: () => pickDocument('*/*'),
};
