import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useProjects } from '../contexts/ProjectsContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { appendNameSuffix } from '../core/project/appendNameSuffix.js';
import { useProjectLimit } from './useProjectLimit.js';
import { useSampleFactory } from './useSampleFactory.js';

/**
 * Returns the actions of project and sample cards, each with its confirmation and its error message. They take a
 * project summary. Call this hook above the grid: a rotation remounts cards, which would drop a blocked duplicate.
 */
export function useProjectActions() {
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

    async function storeCopy({ id, name }) {
        const copyName = appendNameSuffix(name, getText('projects.duplicate.nameSuffix'));
        await library.duplicateProject(id, copyName, createSample);
        showSnackbar({ message: getText('projects.duplicate.done', { name: copyName }) });
    }

    return {
        openProject: ({ id, markedCount }) =>
            navigation.navigate(markedCount > 0 ? 'Build' : 'Colors', { projectId: id }),
        renameProject: ({ id }, newName) => runAction('rename', () => library.renameProject(id, newName)),
        duplicateProject: (summary) => runWithinProjectLimit(() => runAction('duplicate', () => storeCopy(summary))),

        /** Deletes a regular project, or resets a sample. */
        async deleteProject({ id, name, isSample }) {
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
