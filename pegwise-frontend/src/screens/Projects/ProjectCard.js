import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import StoredProjectCard from '../../components/StoredProjectCard.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import DamagedProjectCard from './DamagedProjectCard.js';

/** `actions` comes from `useProjectActions`. */
export default function ProjectCard({ summary, width, actions, onRequestRename }) {
    const { getText } = useLocalization();
    const name = summary.name || getText('projects.damaged.unknownName');
    const deleteItem = {
        label: getText('common.delete'),
        icon: Trash2,
        isDestructive: true,
        onSelect: () => actions.deleteProject({ ...summary, name }),
    };

    if (summary.isDamaged) {
        return <DamagedProjectCard name={name} width={width} menuItems={[deleteItem]} />;
    }
    const menuItems = [
        { label: getText('rename.action'), icon: PencilLine, onSelect: () => onRequestRename(summary) },
        { label: getText('projects.duplicate.action'), icon: Copy, onSelect: () => actions.duplicateProject(summary) },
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
