import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useImageAcquisition } from '../../hooks/useImageAcquisition.js';

/** Returns the actions that set, replace and remove the open project's finished photo. */
export function useFinishedPhoto() {
    const { fileStore } = useServices();
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();
    const { storeProjectImage } = useProjects();
    const { project, session } = useOpenProject();

    const { takePhoto, pickLibraryImage, isImporting } = useImageAcquisition(async ({ uri }) => {
        const finishedPhotoUri = await storeProjectImage(project.id, uri).finally(() => fileStore.deleteFile(uri));
        session.updateProject({ finishedPhotoUri });
    });

    async function removePhoto() {
        const isConfirmed = await confirmAction({
            title: getText('compare.removeTitle'),
            message: getText('compare.removeMessage'),
            confirmLabel: getText('compare.removePhoto'),
        });
        if (isConfirmed) {
            session.updateProject({ finishedPhotoUri: null });
        }
    }

    return { takePhoto, choosePhoto: pickLibraryImage, removePhoto, isImporting };
}
