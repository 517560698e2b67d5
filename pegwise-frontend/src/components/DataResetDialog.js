import { useState } from 'react';
import { useLocalization } from '../contexts/LocalizationContext.js';
import Dialog from './Dialog.js';

/** Tells the user, once, that the value of `storageKey` was unreadable and is now at its default. */
export default function DataResetDialog({ storageKey }) {
    const { getText } = useLocalization();
    const [isOpen, setIsOpen] = useState(true);
    const closeDialog = () => setIsOpen(false);

    return (
        isOpen && (
            <Dialog
                title={getText(`launch.dataReset.${storageKey}.title`)}
                message={getText(`launch.dataReset.${storageKey}.message`)}
                actions={[{ label: getText('common.ok'), onPress: closeDialog }]}
                onClose={closeDialog}
            />
        )
    );
}
