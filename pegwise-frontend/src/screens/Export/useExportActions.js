import { useEffect } from 'react';
import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { MAX_PROJECT_FILE_MEGABYTES } from '../../core/project/projectFile/projectFileFormat.js';
import { isAbortError } from '../../core/scheduling/abortError.js';
import { useCancellableAction } from '../../hooks/useCancellableAction.js';
import { usePhotoLibrary } from '../../hooks/usePhotoLibrary.js';
import { createExportFile } from './createExportFile.js';
import { useProjectImageUris } from './useProjectImageUris.js';

/**
 * Returns `writeFile(file)`, which returns the file's URI. On Android, the print dialog and a receiving app read the file
 * after their call has resolved, so it is deleted with the next export or when the screen closes.
 */
function useExportDirectory() {
    const { fileStore } = useServices();
    const directoryUri = `${fileStore.cacheDirectoryUri}temporary/export/`;

    useEffect(() => () => fileStore.deleteDirectory(directoryUri), [fileStore, directoryUri]);

    return function writeFile({ name, bytes, text }) {
        const uri = directoryUri + encodeURIComponent(name);
        fileStore.deleteDirectory(directoryUri);
        if (bytes) {
            fileStore.writeBytes(uri, bytes);
        } else {
            fileStore.writeText(uri, text);
        }
        return uri;
    };
}

/** Returns the actions that create the export and share, print or save it, with their progress. None rejects. */
export function useExportActions({ project, format, plan }) {
    const services = useServices();
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const { savePng } = usePhotoLibrary();
    const { runAction, cancelAction, isPending, progress } = useCancellableAction();
    const imageUris = useProjectImageUris(project);
    const writeFile = useExportDirectory();

    const createFile = () =>
        runAction((taskOptions) => createExportFile({ format, project, plan, imageUris, services }, taskOptions));

    async function exportFile(deliverFile) {
        try {
            const file = await createFile();
            await deliverFile(writeFile(file), file.type);
        } catch (error) {
            if (!isAbortError(error)) {
                const messageKey = error.code === 'tooLarge' ? 'export.tooLargeMessage' : 'export.errorMessage';
                showMessage({
                    title: getText('export.errorTitle'),
                    message: getText(messageKey, { megabytes: MAX_PROJECT_FILE_MEGABYTES }),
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
        saveExport: () => savePng(async () => (await createFile()).bytes),
        cancelExport: cancelAction,
        isPending,
        progress,
    };
}
