import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { flipPattern } from '../../core/editing/flipPattern.js';
import { outlinePattern } from '../../core/editing/outlinePattern.js';
import { hasMarks } from '../../core/project/projectStatus.js';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar.js';

/** Returns the operations on the whole pattern. */
export function usePatternActions({ session, color }) {
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();
    const { showSnackbar } = useSnackbar();
    const showUndoSnackbar = useUndoSnackbar();

    function confirmFlip() {
        return confirmAction({
            title: getText('editor.flip.confirmTitle'),
            message: getText('editor.flip.confirmMessage'),
            confirmLabel: getText('editor.flip.confirm'),
        });
    }

    return {
        addOutline() {
            const count = outlinePattern(session, color);
            if (count > 0) {
                showUndoSnackbar(getText('editor.outline.added', { count, code: color.code }));
            } else {
                showSnackbar({ message: getText('editor.outline.unchanged') });
            }
        },

        async requestFlip(direction) {
            if (hasMarks(session.getProject()) && !(await confirmFlip())) {
                return;
            }
            if (flipPattern(session, direction)) {
                showUndoSnackbar(getText('editor.flip.done'));
            } else {
                showSnackbar({ message: getText('editor.flip.unchanged') });
            }
        },
    };
}
