import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { generateProjectPattern } from '../../core/conversion/generateProjectPattern.js';
import { assertNotAborted } from '../../core/scheduling/abortError.js';
import { usePatternSource } from '../../hooks/usePatternSource.js';

/**
 * Returns `saveCartoon({ imageUri, cartoonJobId }, { signal, onProgress })`, which makes the image the source of the
 * open project's pattern and saves the project. A `null` `imageUri` removes the cartoon. When it rejects, the project
 * has its previous cartoon and pattern.
 */
export function useCartoonSaving() {
    const { session, saveProject } = useOpenProject();
    const { storeProjectImage } = useProjects();
    const { loadPatternSource } = usePatternSource();

    return async function saveCartoon({ imageUri, cartoonJobId = null }, taskOptions) {
        const project = session.getProject();
        const cartoonUri = imageUri && (await storeProjectImage(project.id, imageUri));
        const image = await loadPatternSource({ ...project, cartoonUri });
        const pattern = await generateProjectPattern(image, project, taskOptions);
        assertNotAborted(taskOptions.signal);

        session.resetPattern({ ...pattern, cartoonUri, cartoonJobId });
        try {
            await saveProject();
        } catch (error) {
            session.resetPattern(project);
            // A save can fail after its revision is committed, and that revision must not outlive the refund.
            await saveProject();
            throw error;
        }
    };
}
