import { Linking } from 'react-native';
import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';

/** Returns `showPermissionDialog({ title, message })`, which explains a missing permission and offers Settings. */
export function usePermissionDialog() {
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();

    return async function showPermissionDialog({ title, message }) {
        if (await confirmAction({ title, message, confirmLabel: getText('common.openSettings') })) {
            await Linking.openSettings();
        }
    };
}
