import { memo } from 'react';
import { StyleSheet } from 'react-native';
import PatternCard from '../../components/PatternCard.js';
import ProjectThumbnail from '../../components/ProjectThumbnail.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { getProgressPercent } from '../../core/boards/getProgressPercent.js';
import { useProjectActions } from '../../hooks/useProjectActions.js';
import { formatPatternDetails } from '../../utilities/formatPatternDetails.js';

function ProjectCard({ summary, width, onRequestRename }) {
    const { getText } = useLocalization();
    const { openProject, duplicateProject, deleteProject } = useProjectActions(summary);
    const isGridFull = summary.beadCount === summary.widthCells * summary.heightCells;

    const menuItems = [
        { label: getText('rename.action'), onSelect: () => onRequestRename(summary) },
        { label: getText('projects.duplicate.action'), onSelect: duplicateProject },
        { label: getText('common.delete'), isDestructive: true, onSelect: deleteProject },
    ];

    return (
        <PatternCard
            name={summary.name}
            details={formatPatternDetails(summary, getText)}
            progressPercent={getProgressPercent(summary)}
            picture={
                <ProjectThumbnail
                    summary={summary}
                    contentFit={isGridFull ? 'cover' : 'contain'}
                    style={StyleSheet.absoluteFill}
                />
            }
            width={width}
            menuItems={menuItems}
            onPress={openProject}
        />
    );
}

export default memo(ProjectCard);
