import StoredProjectCard from '../../components/StoredProjectCard.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import DamagedProjectCard from './DamagedProjectCard.js';

/** `actions` comes from `useProjectActions`. */
export default function ProjectCard({ summary, width, actions, onRequestRename }) {
    const { getText } = useLocalization();
    const name = summary.name || getText('projects.damaged.unknownName');
    const deleteItem = {
        label: getText('common.delete'),
        isDestructive: true,
        onSelect: () => actions.deleteProject({ ...summary, name }),
    };

    if (summary.isDamaged) {
        return <DamagedProjectCard name={name} width={width} menuItems={[deleteItem]} />;
    }
    const menuItems = [
        { label: getText('rename.action'), onSelect: () => onRequestRename(summary) },
        { label: getText('projects.duplicate.action'), onSelect: () => actions.duplicateProject(summary) },
        deleteItem,
    ];
    return (
        <StoredProjectCard
            summary={summary}
            width={width}
            menuItems={menuItems}
            onPress={() => actions.openProject(summary)}
        />
    );
}
