import * as Sharing from 'expo-sharing';

export const sharing = {
    /** Opens the share sheet. Android reads `mimeType` and `dialogTitle`; iOS reads `uti`, and `anchor` on iPad. */
    shareFile(uri, { mimeType, uti, dialogTitle, anchor }) {
        return Sharing.shareAsync(uri, { mimeType, UTI: uti, dialogTitle, anchor });
    },
};
