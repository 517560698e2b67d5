import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useProjectSummaries } from '../contexts/ProjectsContext.js';
import { getSampleProjectId } from '../core/project/sampleProjectId.js';

/**
 * Returns `{ summary, cardProps }` for the sample of a gallery design. `actions` comes from `useProjectActions`.
 * `summary` is `null` unless the sample has stored, readable changes, and `cardProps` go to a `MenuCard`.
 */
export function useSampleCard(design, actions) {
    const { getText } = useLocalization();
    const id = getSampleProjectId(design.id);
    const storedSummary = useProjectSummaries().find((projectSummary) => projectSummary.id === id);
    const isStored = storedSummary !== undefined;
    const summary = isStored && !storedSummary.isDamaged ? storedSummary : null;
    const sample = summary ?? { id, name: getText(`gallery.designs.${design.id}`), isSample: true, markedCount: 0 };

    const duplicateItem = {
        label: getText('projects.duplicate.sampleAction'),
        icon: Copy,
        onSelect: () => actions.duplicateProject(sample),
    };
    const resetItem = {
        label: getText('projects.reset.action'),
        icon: RotateCcw,
        isDestructive: true,
        onSelect: () => actions.deleteProject(sample),
    };
    const cardProps = {
        name: sample.name,
        menuItems: isStored ? [duplicateItem, resetItem] : [duplicateItem],
        hasMenuButton: isStored,
        onPress: () => actions.openProject(sample),
    };
    return { summary, cardProps };
}
