import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useProjects } from '../contexts/ProjectsContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { ProjectFileError } from '../core/project/projectFile/ProjectFileError.js';
import { MAX_PROJECT_FILE_MEGABYTES } from '../core/project/projectFile/projectFileFormat.js';
import { addProjectFromFile } from '../storage/addProjectFromFile.js';
import { resetToRoute } from '../utilities/resetToRoute.js';
import { waitForIndicator } from './useBlockingAction.js';
import { useExclusiveAction } from './useExclusiveAction.js';
import { useProjectLimit } from './useProjectLimit.js';

/** Returns `importProjectFile()`, which lets the user pick a project file and then opens it or explains the error. */
export function useProjectFileImport() {
    const navigation = useNavigation();
    const { fileStore, imageDecoder, pickers } = useServices();
    const { addProject } = useProjects();
    const { runWithinProjectLimit } = useProjectLimit();
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const { showSnackbar } = useSnackbar();
    const [isImporting, setIsImporting] = useState(false);
    const { runAction } = useExclusiveAction();

    function showImportError(error) {
        const code = error instanceof ProjectFileError ? error.code : 'unknown';
        showMessage({
            title: getText(`projectFile.errors.${code}.title`),
            message: getText(`projectFile.errors.${code}.message`, { megabytes: MAX_PROJECT_FILE_MEGABYTES }),
        });
    }

    async function openFile(uri) {
        setIsImporting(true);
        await waitForIndicator();
        const projectId = uuid.v4();
        await addProjectFromFile(uri, { projectId, fileStore, imageDecoder, addProject }).finally(() =>
            fileStore.deleteFile(uri),
        );
        if (navigation.isFocused()) {
            resetToRoute(navigation, 'Colors', { projectId });
        }
        showSnackbar({ message: getText('projectFile.imported') });
    }

    async function pickAndOpenFile() {
        try {
            const file = await pickers.pickFile();
            if (file) {
                await openFile(file.uri);
            }
        } catch (error) {
            showImportError(error);
        } finally {
            setIsImporting(false);
        }
    }

    return { importProjectFile: () => runWithinProjectLimit(() => runAction(pickAndOpenFile)), isImporting };
}
