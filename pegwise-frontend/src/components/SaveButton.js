import { useRef, useState } from 'react';
import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import Button from './Button.js';

/** Runs one `onSave` at a time. After a failure, the form keeps its values for another try. */
export default function SaveButton({ onSave, ...buttonProps }) {
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const [isSaving, setIsSaving] = useState(false);
    // A second tap can arrive before the render that disables the button.
    const isSavingRef = useRef(false);

    async function handlePress() {
        if (isSavingRef.current) {
            return;
        }
        isSavingRef.current = true;
        setIsSaving(true);
        try {
            await onSave();
        } catch {
            showMessage({ title: getText('gridSetup.saveErrorTitle'), message: getText('gridSetup.saveErrorMessage') });
        } finally {
            isSavingRef.current = false;
            setIsSaving(false);
        }
    }

    return <Button isLoading={isSaving} onPress={handlePress} {...buttonProps} />;
}
