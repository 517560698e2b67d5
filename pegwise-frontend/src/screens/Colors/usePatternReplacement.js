import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { countClearedMarks } from '../../core/editing/countClearedMarks.js';
import { replacePattern } from '../../core/editing/replacePattern.js';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar.js';

/**
 * Returns `applyPattern({ pattern, fields, message })`, which replaces the open project's pattern as one operation and
 * shows `message` with Undo. It asks first when marks would be cleared, and resolves to `false` if the user declines.
 */
export function usePatternReplacement() {
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();
    const { session } = useOpenProject();
    const showUndoSnackbar = useUndoSnackbar();

    function confirmClearedMarks(count) {
        return confirmAction({
            title: getText('colors.clearMarks.title'),
            message: getText('colors.clearMarks.message', { count }),
            confirmLabel: getText('colors.clearMarks.confirm'),
        });
    }

    return async function applyPattern({ pattern, fields, message }) {
        const clearedCount = countClearedMarks(session.getProject(), pattern);
        if (clearedCount > 0 && !(await confirmClearedMarks(clearedCount))) {
            return false;
        }
        if (replacePattern(session, pattern, fields)) {
            showUndoSnackbar(message);
        }
        return true;
    };
}
