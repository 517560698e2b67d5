import { useDialog } from '../../contexts/DialogContext.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { getBrand } from '../../core/catalog/brands.js';
import { ALL_COLORS_KIT_ID, getKit } from '../../core/catalog/kits.js';
import { convertPatternColors } from '../../core/conversion/convertPatternColors.js';
import { generateProjectPattern } from '../../core/conversion/generateProjectPattern.js';
import { getProjectCandidateColors } from '../../core/conversion/getProjectCandidateColors.js';
import { getAvailableColors } from '../../core/inventory/getAvailableColors.js';
import { getOwnedColors } from '../../core/inventory/getOwnedColors.js';
import { getPaletteFields } from '../../core/project/getPaletteFields.js';
import { canRegeneratePattern } from '../../core/project/projectStatus.js';
import { isAbortError } from '../../core/scheduling/abortError.js';
import { useCancellableAction } from '../../hooks/useCancellableAction.js';
import { usePatternSource } from '../../hooks/usePatternSource.js';

/** Returns the actions that match the open project to other beads, each of which ends in `applyPattern`. */
export function usePaletteChange(applyPattern) {
    const { getText, language } = useLocalization();
    const { showMessage } = useDialog();
    const { getOwnedCounts } = useInventory();
    const { project, session } = useOpenProject();
    const { loadPatternSource } = usePatternSource();
    const { runAction, ...matching } = useCancellableAction();

    async function matchPattern(nextProject, taskOptions) {
        if (canRegeneratePattern(nextProject)) {
            return generateProjectPattern(await loadPatternSource(nextProject), nextProject, taskOptions);
        }
        const availableColors = getAvailableColors(nextProject, getOwnedCounts(nextProject.brandId));
        return convertPatternColors(nextProject, getProjectCandidateColors(nextProject), availableColors);
    }

    async function changePalette(selection, message) {
        const fields = getPaletteFields(project, selection);
        try {
            const pattern = await runAction((taskOptions) => matchPattern({ ...project, ...fields }, taskOptions));
            // Undo and Redo are reachable until the progress dialog appears, and make `pattern` stale.
            if (session.getProject() === project) {
                await applyPattern({ pattern, fields, message });
            }
        } catch (error) {
            if (!isAbortError(error)) {
                showMessage({
                    title: getText('colors.matchFailed.title'),
                    message: getText('colors.matchFailed.message'),
                });
            }
        }
    }

    const { brandId, kitId } = project;
    const getMatchedMessage = ({ names }) => getText('colors.matchedTo', { name: names[language] });

    return {
        matching,
        changeBrand: (nextBrandId) =>
            changePalette({ brandId: nextBrandId, kitId: ALL_COLORS_KIT_ID }, getMatchedMessage(getBrand(nextBrandId))),
        changeKit: (nextKitId) =>
            changePalette({ brandId, kitId: nextKitId }, getMatchedMessage(getKit({ brandId, kitId: nextKitId }))),
        matchOwnedColors() {
            const ownedCodes = getOwnedColors(brandId, getOwnedCounts(brandId)).map(({ code }) => code);
            return changePalette({ brandId, kitId, ownedCodes }, getText('colors.matchedToOwned'));
        },
    };
}
