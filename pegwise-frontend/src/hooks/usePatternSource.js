import { useCallback, useRef } from 'react';
import { useProjects } from '../contexts/ProjectsContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { PATTERN_SOURCE_MAX_DIMENSION } from '../core/image/imageLimits.js';

/**
 * Returns `loadPatternSource(project)`, which decodes the image that the project's pattern is generated from.
 * Repeated calls for one file resolve to the same object, so `generatePattern` reuses its cached stages.
 */
export function usePatternSource() {
    const { imageDecoder } = useServices();
    const { getProjectImageUri } = useProjects();
    const cacheRef = useRef(null);

    const loadPatternSource = useCallback(
        async (project) => {
            const uri = getProjectImageUri(project, project.cartoonUri ?? project.croppedUri);
            if (cacheRef.current?.uri !== uri) {
                const image = await imageDecoder.decodeImage(uri, { maxDimension: PATTERN_SOURCE_MAX_DIMENSION });
                cacheRef.current = { uri, image };
            }
            return cacheRef.current.image;
        },
        [imageDecoder, getProjectImageUri],
    );

    return { loadPatternSource };
}
