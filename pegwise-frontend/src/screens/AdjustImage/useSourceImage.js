import { useCallback } from 'react';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAsyncTask } from '../../hooks/useAsyncTask.js';
import { useTemporaryFile } from '../../hooks/useTemporaryFile.js';

/** Returns the image to adjust: the open project's source, or else `newImage`, whose file is deleted on unmount. */
export function useSourceImage(newImage) {
    const { imageDecoder } = useServices();
    const { getProjectImageUri } = useProjects();
    const project = useOpenProject()?.project;
    useTemporaryFile(newImage?.uri);

    const uri = project && getProjectImageUri(project, project.sourceUri ?? project.croppedUri);
    const loadStoredImage = useCallback(
        async () => ({ uri, ...(await imageDecoder.getImageSize(uri)) }),
        [imageDecoder, uri],
    );
    const { value: storedImage, error, retryTask } = useAsyncTask(uri ? loadStoredImage : null);

    return { sourceImage: newImage ?? storedImage, error, retryTask };
}
