import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { ImageError } from '../core/image/ImageError.js';
import { MAX_INPUT_MEGABYTES, MAX_INPUT_MEGAPIXELS } from '../core/image/imageLimits.js';

/** Returns `showImageError(error)`, which explains why an image could not be opened and what to do next. */
export function useImageErrorDialog() {
    const { getText } = useLocalization();
    const { showMessage } = useDialog();

    return function showImageError(error) {
        const code = error instanceof ImageError ? error.code : 'unknown';
        return showMessage({
            title: getText(`imageImport.errors.${code}.title`),
            message: getText(`imageImport.errors.${code}.message`, {
                megabytes: MAX_INPUT_MEGABYTES,
                megapixels: MAX_INPUT_MEGAPIXELS,
            }),
        });
    };
}
