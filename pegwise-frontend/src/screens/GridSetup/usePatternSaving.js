import { useNavigation, useRoute } from '@react-navigation/native';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { updateBoardSettings } from '../../core/boards/buildPosition.js';
import { generateProjectPattern } from '../../core/conversion/generateProjectPattern.js';
import { useIsCreationStep } from '../../hooks/useIsCreationStep.js';
import { useLossConfirmation } from '../../hooks/useLossConfirmation.js';
import { useProjectCreation } from '../../hooks/useProjectCreation.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';

/**
 * Returns `savePattern()`, which creates or updates the project and opens the next screen. `conversion` comes from
 * `useConversionDraft`, and `pattern` is its result, or `null` while that is pending.
 */
export function usePatternSaving({ source, conversion, board, pattern }) {
    const navigation = useNavigation();
    const { sourceImage, adjustments, projectId } = useRoute().params;
    const isCreationStep = useIsCreationStep();
    const { storeProjectImage } = useProjects();
    const { project, session } = useOpenProject() ?? {};
    const saveNewProject = useProjectCreation();
    const confirmLosses = useLossConfirmation();
    const { draft, isUnchanged, isPixelForPixel } = conversion;

    async function getPatternFields() {
        return { ...draft, ...board, ...(pattern ?? (await generateProjectPattern(source.image, draft))) };
    }

    // A cartoon was made from the previous crop, so it is dropped with it.
    async function storeNewCrop() {
        const croppedUri = await storeProjectImage(projectId, source.newCropUri);
        return { croppedUri, imageAdjustments: adjustments, cartoonUri: null, cartoonJobId: null };
    }

    // Pixel art is copied exactly, so it skips the Cartoon step.
    function openNextScreen(savedProjectId) {
        if (isCreationStep && !isPixelForPixel) {
            resetToRoute(navigation, 'Cartoon', { projectId: savedProjectId, isCreationStep });
        } else {
            resetToRoute(navigation, 'Colors', { projectId: savedProjectId });
        }
    }

    async function createImageProject() {
        const savedProject = await saveNewProject(
            { ...(await getPatternFields()), name: sourceImage.name, imageAdjustments: adjustments },
            { sourceUri: sourceImage.uri, croppedUri: source.newCropUri },
        );
        openNextScreen(savedProject.id);
    }

    function updateBoard() {
        updateBoardSettings(session, board);
        openNextScreen(projectId);
    }

    async function regeneratePattern() {
        const hasNewCrop = source.newCropUri !== null;
        if (await confirmLosses(project, { hasNewCrop })) {
            const patternFields = await getPatternFields();
            session.resetPattern(hasNewCrop ? { ...patternFields, ...(await storeNewCrop()) } : patternFields);
            openNextScreen(projectId);
        }
    }

    if (!project) {
        return createImageProject;
    }
    return isUnchanged ? updateBoard : regeneratePattern;
}
