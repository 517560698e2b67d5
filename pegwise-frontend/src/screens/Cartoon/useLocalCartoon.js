import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { applyCartoonFilter } from '../../core/conversion/cartoon/applyCartoonFilter.js';
import { isAbortError } from '../../core/scheduling/abortError.js';
import { useCancellableAction } from '../../hooks/useCancellableAction.js';
import { usePatternSource } from '../../hooks/usePatternSource.js';
import { useCartoonConfirmation } from './useCartoonConfirmation.js';
import { useCartoonSaving } from './useCartoonSaving.js';

/**
 * Returns the changes that run on the device, `applyCartoon({ strength, analysisImage })` and `removeCartoon()`, with
 * their `isPending`, `progress` and `cancelAction`. Each resolves to whether the project was changed.
 */
export function useLocalCartoon() {
    const { fileStore, imageDecoder } = useServices();
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const { project } = useOpenProject();
    const { loadPatternSource } = usePatternSource();
    const { runAction, ...actionState } = useCancellableAction();
    const confirmChange = useCartoonConfirmation();
    const saveCartoon = useCartoonSaving();

    async function runChange(changeKind, runTask) {
        if (!(await confirmChange(changeKind))) {
            return false;
        }
        try {
            await runAction(runTask);
            return true;
        } catch (error) {
            if (!isAbortError(error)) {
                showMessage({
                    title: getText('cartoon.failure.storage.title'),
                    message: getText('cartoon.failure.storage.advice'),
                });
            }
            return false;
        }
    }

    async function saveFilteredImage(filterOptions, { signal, onProgress }) {
        const image = await loadPatternSource({ ...project, cartoonUri: null });
        const cartoon = await applyCartoonFilter(image, {
            ...filterOptions,
            signal,
            onProgress: (fraction) => onProgress(fraction / 2),
        });
        const { uri } = await imageDecoder.encodeImage(cartoon);
        try {
            await saveCartoon({ imageUri: uri }, { signal, onProgress: (fraction) => onProgress((1 + fraction) / 2) });
        } finally {
            fileStore.deleteFile(uri);
        }
    }

    return {
        ...actionState,
        applyCartoon: (filterOptions) =>
            runChange('local', (taskOptions) => saveFilteredImage(filterOptions, taskOptions)),
        removeCartoon: () => runChange('removal', (taskOptions) => saveCartoon({ imageUri: null }, taskOptions)),
    };
}
