import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { countProgress } from '../core/boards/countProgress.js';

/**
 * Returns `confirmLosses(project, { hasNewCrop, isCartoonReplaced })`, which lists what regenerating the pattern would
 * lose and resolves to the user's answer. When nothing is lost, it resolves to `true` without a dialog. The options
 * `title` and `confirmLabel` replace the dialog's own.
 */
export function useLossConfirmation() {
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();

    return async function confirmLosses(
        project,
        { hasNewCrop = false, isCartoonReplaced = false, ...dialogTexts } = {},
    ) {
        const { markedCount } = countProgress(project);
        const lossIds = [
            project.hasManualEdits && 'edits',
            markedCount > 0 && 'progress',
            hasNewCrop && project.conversionOptions.subjectMask && 'mask',
            hasNewCrop && project.cartoonUri && !project.cartoonJobId && 'cartoon',
            (hasNewCrop || isCartoonReplaced) && project.cartoonJobId && 'paidCartoon',
        ].filter(Boolean);
        if (lossIds.length === 0) {
            return true;
        }
        const lossLines = lossIds.map((lossId) => `• ${getText(`gridSetup.losses.${lossId}`, { count: markedCount })}`);
        return confirmAction({
            title: getText('gridSetup.remakeTitle'),
            message: [getText('gridSetup.remakeMessage'), ...lossLines].join('\n'),
            confirmLabel: getText('gridSetup.remake'),
            ...dialogTexts,
        });
    };
}
