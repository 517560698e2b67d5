import { useCallback } from 'react';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { applyCartoonFilter, CARTOON_ANALYSIS_SIZE } from '../../core/conversion/cartoon/applyCartoonFilter.js';
import { generateProjectPattern } from '../../core/conversion/generateProjectPattern.js';
import { useAsyncTask } from '../../hooks/useAsyncTask.js';
import { useDecodedImage } from '../../hooks/useDecodedImage.js';
import { useTemporaryFile } from '../../hooks/useTemporaryFile.js';

/** Previews the local cartoon at `strength`. The image shows as soon as it is ready, and its pattern follows. */
export function useLocalPreview(strength) {
    const { imageDecoder } = useServices();
    const { getProjectImageUri } = useProjects();
    const { project } = useOpenProject();
    const decoding = useDecodedImage(getProjectImageUri(project, project.croppedUri), CARTOON_ANALYSIS_SIZE);
    const analysisImage = decoding.image;

    const filterImage = useCallback(
        async (taskOptions) => {
            const image = await applyCartoonFilter(analysisImage, { strength, ...taskOptions });
            const { uri } = await imageDecoder.encodeImage(image);
            return { image, uri };
        },
        [analysisImage, strength, imageDecoder],
    );
    const filtering = useAsyncTask(analysisImage && filterImage);
    const cartoon = filtering.value;
    useTemporaryFile(cartoon?.uri);

    const convertImage = useCallback(
        (taskOptions) => generateProjectPattern(cartoon.image, project, taskOptions),
        [cartoon, project],
    );
    const conversion = useAsyncTask(cartoon && !filtering.isPending ? convertImage : null);

    const tasks = [decoding, filtering, conversion];
    return {
        analysisImage,
        cartoonUri: cartoon?.uri,
        pattern: conversion.value,
        isPending: tasks.some((task) => task.isPending),
        progress: conversion.isPending ? (1 + conversion.progress) / 2 : filtering.progress / 2,
        failedTask: tasks.find((task) => task.error),
    };
}
