import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useProjects } from '../contexts/ProjectsContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { appendNameSuffix } from '../core/project/appendNameSuffix.js';
import { useProjectLimit } from './useProjectLimit.js';
import { useSampleFactory } from './useSampleFactory.js';

/** Returns what a project or sample card can do, each action with its confirmation and its error message. */
export function useProjectActions({ id, name, isSample, markedCount = 0 }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { confirmAction, showMessage } = useDialog();
    const { showSnackbar } = useSnackbar();
    const { runWithinProjectLimit } = useProjectLimit();
    const library = useProjects();
    const createSample = useSampleFactory();

    async function runAction(actionName, action) {
        try {
            await action();
        } catch {
            await showMessage({
                title: getText(`projects.${actionName}.failed`),
                message: getText('projects.storageHint'),
            });
        }
    }

    async function storeCopy() {
        const copyName = appendNameSuffix(name, getText('projects.duplicate.nameSuffix'));
        await library.duplicateProject(id, copyName, createSample);
        showSnackbar({ message: getText('projects.duplicate.done', { name: copyName }) });
    }

    return {
        openProject: () => navigation.navigate(markedCount > 0 ? 'Build' : 'Colors', { projectId: id }),
        renameProject: (newName) => runAction('rename', () => library.renameProject(id, newName)),
        duplicateProject: () => runWithinProjectLimit(() => runAction('duplicate', storeCopy)),

        /** Deletes a regular project, or resets a sample. */
        async deleteProject() {
            const actionName = isSample ? 'reset' : 'delete';
            const isConfirmed = await confirmAction({
                title: getText(`projects.${actionName}.title`, { name }),
                message: getText(`projects.${actionName}.message`),
                confirmLabel: getText(`common.${actionName}`),
            });
            if (isConfirmed) {
                await runAction(actionName, () => library.deleteProject(id));
            }
        },
    };
}
