import { useLocalization } from '../contexts/LocalizationContext.js';
import { useProjectSummaries } from '../contexts/ProjectsContext.js';
import { getSampleProjectId } from '../core/project/sampleProjectId.js';
import { useProjectActions } from './useProjectActions.js';

/**
 * Returns `{ summary, cardProps }` for the sample of a gallery design. `summary` is `null` unless the sample has stored,
 * readable changes, and `cardProps` go to a `MenuCard`.
 */
export function useSampleCard(design) {
    const { getText } = useLocalization();
    const id = getSampleProjectId(design.id);
    const storedSummary = useProjectSummaries().find((projectSummary) => projectSummary.id === id);
    const summary = storedSummary && !storedSummary.isDamaged ? storedSummary : null;
    const name = summary?.name ?? getText(`gallery.designs.${design.id}`);
    const { openProject, duplicateProject, deleteProject } = useProjectActions(summary ?? { id, name, isSample: true });

    const duplicateItem = { label: getText('projects.duplicate.sampleAction'), onSelect: duplicateProject };
    const resetItem = { label: getText('projects.reset.action'), isDestructive: true, onSelect: deleteProject };
    const menuItems = storedSummary ? [duplicateItem, resetItem] : [duplicateItem];
    return { summary, cardProps: { name, menuItems, onPress: openProject } };
}
