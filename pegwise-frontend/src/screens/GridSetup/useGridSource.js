import { useCallback } from 'react';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { detectFlatArtwork } from '../../core/conversion/detectFlatArtwork.js';
import { detectPixelGrid } from '../../core/conversion/detectPixelGrid.js';
import { PATTERN_SOURCE_MAX_DIMENSION } from '../../core/image/imageLimits.js';
import { useAsyncTask } from '../../hooks/useAsyncTask.js';
import { usePatternSource } from '../../hooks/usePatternSource.js';
import { useTemporaryFile } from '../../hooks/useTemporaryFile.js';

async function analyzeImage(image, signal) {
    const pixelGrid = await detectPixelGrid(image, { signal });
    const isFlatArtwork = await detectFlatArtwork(image, { signal });
    return { image, pixelGrid, isFlatArtwork };
}

/**
 * Decodes and analyzes the image to convert: `sourceImage` with `adjustments` applied, or without them, the open
 * project's pattern source. The task's value is `{ image, pixelGrid, isFlatArtwork, newCropUri }`, where `newCropUri`
 * is the temporary file of the adjusted image, or `null`.
 */
export function useGridSource({ sourceImage, adjustments }) {
    const { fileStore, imageDecoder } = useServices();
    const { loadPatternSource } = usePatternSource();
    const session = useOpenProject()?.session;

    const loadSource = useCallback(
        async ({ signal }) => {
            if (!adjustments) {
                return {
                    ...(await analyzeImage(await loadPatternSource(session.getProject()), signal)),
                    newCropUri: null,
                };
            }
            const { uri } = await imageDecoder.transformImage(sourceImage.uri, { adjustments });
            try {
                const image = await imageDecoder.decodeImage(uri, { maxDimension: PATTERN_SOURCE_MAX_DIMENSION });
                return { ...(await analyzeImage(image, signal)), newCropUri: uri };
            } catch (error) {
                fileStore.deleteFile(uri);
                throw error;
            }
        },
        [sourceImage, adjustments, session, fileStore, imageDecoder, loadPatternSource],
    );
    const task = useAsyncTask(loadSource);
    useTemporaryFile(task.value?.newCropUri);
    return task;
}
