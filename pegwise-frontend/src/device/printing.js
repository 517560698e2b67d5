import * as Print from 'expo-print';

// Without it, Android scales the page's text by the system's font size setting.
const TEXT_ZOOM_PERCENT = 100;

// iOS rejects with this code when the user closes the print dialog.
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printing = {
    /** Returns the URI of a temporary PDF of `html`. `width` and `height` are the page size in whole points. */
    async printToFile({ html, width, height }) {
        const { uri } = await Print.printToFileAsync({ html, width, height, textZoom: TEXT_ZOOM_PERCENT });
        return uri;
    },

    /** Opens the print dialog for a PDF. */
    async printFile(uri) {
        try {
            await Print.printAsync({ uri });
        } catch (error) {
            if (error.code !== CANCELLATION_ERROR_CODE) {
                throw error;
            }
        }
    },
};
