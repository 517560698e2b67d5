import { useEffect, useRef } from 'react';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';

/**
 * Returns `showUndoSnackbar(message)`, to call right after an operation is committed. The next change to the project
 * dismisses the snackbar, so its Undo can never revert another operation.
 */
export function useUndoSnackbar() {
    const { getText } = useLocalization();
    const { showSnackbar } = useSnackbar();
    const { session } = useOpenProject();
    const dismissRef = useRef(null);

    useEffect(() => {
        const dismissSnackbar = () => dismissRef.current?.();
        const unsubscribe = session.subscribe(dismissSnackbar);
        return () => {
            unsubscribe();
            dismissSnackbar();
        };
    }, [session]);

    return function showUndoSnackbar(message) {
        dismissRef.current = showSnackbar({
            message,
            actionLabel: getText('common.undo'),
            onAction: session.undoOperation,
        });
    };
}
