import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useExclusiveAction } from '../hooks/useExclusiveAction.js';
import Button from './Button.js';

/** Runs one `onSave` at a time. After a failure, the form keeps its values for another try. */
export default function SaveButton({ onSave, ...buttonProps }) {
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const { runAction, isPending } = useExclusiveAction();

    async function saveForm() {
        try {
            await onSave();
        } catch {
            showMessage({ title: getText('gridSetup.saveErrorTitle'), message: getText('gridSetup.saveErrorMessage') });
        }
    }

    return <Button isLoading={isPending} onPress={() => runAction(saveForm)} {...buttonProps} />;
}
