import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { checkConnectivity } from '../../core/editing/connectivity/checkConnectivity.js';
import { joinLooseBeads, removeLooseBeads } from '../../core/editing/connectivity/repairConnectivity.js';
import { useAsyncTask } from '../../hooks/useAsyncTask.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar.js';

/** Returns the connectivity check. While it is open, `report` describes the current project or is `null`. */
export function useConnectivityCheck() {
    const { getText } = useLocalization();
    const { project, session } = useOpenProject();
    const showUndoSnackbar = useUndoSnackbar();
    const isFocused = useIsFocused();
    const [isOpen, setIsOpen] = useState(false);
    const runCheck = useMemo(
        () => (isOpen ? (options) => checkConnectivity(project, options) : null),
        [isOpen, project],
    );
    const { value, error, isPending, progress, retryTask } = useAsyncTask(runCheck);
    const report = isOpen && !isPending && !error ? value : null;
    const closeCheck = () => setIsOpen(false);
    useHardwareBack(closeCheck, isOpen && isFocused);

    return {
        isOpen,
        report,
        error,
        progress,
        retryTask,
        openCheck: () => setIsOpen(true),
        closeCheck,

        removeBeads() {
            removeLooseBeads(session, report);
            closeCheck();
            showUndoSnackbar(getText('editor.connectivity.removed', { count: report.looseIndices.length }));
        },

        joinBeads() {
            joinLooseBeads(session, report);
            closeCheck();
            showUndoSnackbar(getText('editor.connectivity.joined', { count: report.bridgeCells.size }));
        },
    };
}
