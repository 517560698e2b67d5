import { useState } from 'react';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { MAX_PROJECT_NAME_LENGTH } from '../core/project/limits.js';
import Dialog from './Dialog.js';
import FieldError from './FieldError.js';
import TextField from './TextField.js';

export default function RenameDialog({ name, onRename, onClose }) {
    const { getText } = useLocalization();
    const [text, setText] = useState(name);
    const newName = text.trim();

    function handleSave() {
        if (newName) {
            onClose();
            onRename(newName);
        }
    }

    const actions = [
        { label: getText('common.cancel'), variant: 'neutral', onPress: onClose },
        { label: getText('common.save'), isDisabled: !newName, onPress: handleSave },
    ];

    return (
        <Dialog title={getText('rename.title')} actions={actions} onClose={onClose}>
            <TextField
                label={getText('rename.label')}
                value={text}
                isInvalid={!newName}
                maxLength={MAX_PROJECT_NAME_LENGTH}
                autoFocus
                selectTextOnFocus
                onChangeText={setText}
                onSubmitEditing={handleSave}
            />
            {!newName && <FieldError message={getText('rename.emptyError')} />}
        </Dialog>
    );
}
