import { useMemo } from 'react';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { countProgress } from '../../core/boards/countProgress.js';

const IMAGE_FIELDS = { original: 'sourceUri', cartoon: 'cartoonUri', finished: 'finishedPhotoUri' };

/**
 * Returns `{ imageUri }` for a stored image, `{ isPattern }` for the pattern, or `{ missingKind }` when there is nothing
 * to show. `missingKind` is `imageKind`, or `'cartoonSource'` when the project has no photo to make a cartoon from.
 */
export function useComparedImage(project, imageKind) {
    const { getProjectImageUri } = useProjects();
    const hasBeads = useMemo(() => countProgress(project).beadCount > 0, [project]);

    if (imageKind === 'pattern') {
        return hasBeads ? { isPattern: true } : { missingKind: imageKind };
    }
    const fileName = project[IMAGE_FIELDS[imageKind]];
    if (fileName) {
        return { imageUri: getProjectImageUri(project, fileName) };
    }
    return { missingKind: imageKind === 'cartoon' && project.origin !== 'image' ? 'cartoonSource' : imageKind };
}
