import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useLossConfirmation } from '../../hooks/useLossConfirmation.js';

/**
 * Returns `confirmChange(changeKind)`, which asks before a change of the cartoon loses work or a paid result, and
 * resolves to whether to continue. `changeKind` is `'local'`, `'cloud'` or `'removal'`.
 */
export function useCartoonConfirmation() {
    const { getText } = useLocalization();
    const { project } = useOpenProject();
    const confirmLosses = useLossConfirmation();

    return function confirmChange(changeKind) {
        return confirmLosses(project, {
            isCartoonReplaced: true,
            title: getText(`cartoon.confirmation.${changeKind}.title`),
            confirmLabel: getText(`cartoon.confirmation.${changeKind}.action`),
        });
    };
}
