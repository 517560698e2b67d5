import { memo } from 'react';
import StoredProjectCard from '../../components/StoredProjectCard.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useProjectActions } from '../../hooks/useProjectActions.js';

function ProjectCard({ summary, width, onRequestRename }) {
    const { getText } = useLocalization();
    const { openProject, duplicateProject, deleteProject } = useProjectActions(summary);

    const menuItems = [
        { label: getText('rename.action'), onSelect: () => onRequestRename(summary) },
        { label: getText('projects.duplicate.action'), onSelect: duplicateProject },
        { label: getText('common.delete'), isDestructive: true, onSelect: deleteProject },
    ];

    return <StoredProjectCard summary={summary} width={width} menuItems={menuItems} onPress={openProject} />;
}

export default memo(ProjectCard);
