import { useEffect } from 'react';
import uuid from 'react-native-uuid';
import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { ProjectFileError } from '../../core/project/projectFile/ProjectFileError.js';
import { MAX_PROJECT_FILE_MEGABYTES } from '../../core/project/projectFile/projectFileFormat.js';
import { isAbortError } from '../../core/scheduling/abortError.js';
import { useBlockingAction } from '../../hooks/useBlockingAction.js';
import { usePhotoLibrary } from '../../hooks/usePhotoLibrary.js';
import { encodePng, writeExportFile } from './writeExportFile.js';

/**
 * Returns `prepareDirectory()`, which returns the URI of an unused directory. On Android, the print dialog and a
 * receiving app read a file after their call has resolved, so it is deleted with the next export or when the screen closes.
 */
function useExportDirectory() {
    const { fileStore } = useServices();
    const rootUri = `${fileStore.cacheDirectoryUri}temporary/exports/`;

    useEffect(() => () => fileStore.deleteDirectory(rootUri), [fileStore, rootUri]);

    return function prepareDirectory() {
        fileStore.deleteDirectory(rootUri);
        return `${rootUri}${uuid.v4()}/`;
    };
}

/** Returns the actions that create the export and share, print or save it, with their progress. None rejects. */
export function useExportActions({ project, fileKind, plan }) {
    const services = useServices();
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const { savePng } = usePhotoLibrary();
    const { runAction, cancelAction, isPending, progress } = useBlockingAction();
    const imageUris = useProjects().getProjectImageUris(project);
    const prepareDirectory = useExportDirectory();
    const request = { fileKind, project, plan, imageUris, services };

    async function exportFile(deliverFile) {
        try {
            const { uri, type } = await runAction((taskOptions) =>
                writeExportFile(prepareDirectory(), { ...request, ...taskOptions }),
            );
            await deliverFile(uri, type);
        } catch (error) {
            if (!isAbortError(error)) {
                const code = error instanceof ProjectFileError ? error.code : 'unknown';
                showMessage({
                    title: getText('export.errorTitle'),
                    message: getText(`export.errorMessages.${code}`, { megabytes: MAX_PROJECT_FILE_MEGABYTES }),
                });
            }
        }
    }

    return {
        shareExport: (measureAnchor) =>
            exportFile((uri, type) =>
                services.sharing.shareFile(uri, { ...type, dialogTitle: project.name, anchor: measureAnchor() }),
            ),
        printExport: () => exportFile((uri) => services.printing.printFile(uri)),
        saveExport: () => savePng(() => runAction((taskOptions) => encodePng({ ...request, ...taskOptions }))),
        cancelExport: cancelAction,
        isPending,
        progress,
    };
}
