import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, spacing } from '../../styles/tokens.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import PagePreview from './PagePreview.js';
import ProjectFilePreview from './ProjectFilePreview.js';

function BlockerState({ blocker, projectId, onSelectAllBoards }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const openEditor = () => resetToRoute(navigation, 'Editor', { projectId, isTabSwitch: true });

    return (
        <EmptyState
            title={getText(`export.blockers.${blocker}.title`)}
            message={getText(`export.blockers.${blocker}.message`)}
            actionLabel={getText(`export.blockers.${blocker}.action`)}
            onAction={blocker === 'emptyPattern' ? openEditor : onSelectAllBoards}
        />
    );
}

/** Shows what the export will contain, or the `blocker` that prevents it. */
export default function ExportPreview({ project, format, preview, blocker, onOpenPage, onSelectAllBoards }) {
    const { isTwoPane, isNarrow } = useLayout();

    return (
        <View style={isTwoPane ? styles.pane : [styles.inlineFrame, isNarrow && styles.shortFrame]}>
            {blocker && <BlockerState blocker={blocker} projectId={project.id} onSelectAllBoards={onSelectAllBoards} />}
            {preview && <PagePreview key={format} preview={preview} onOpenPage={onOpenPage} />}
            {format === 'projectFile' && <ProjectFilePreview project={project} />}
        </View>
    );
}

const styles = StyleSheet.create({
    // Pages scroll to the edges of the pane, through its padding.
    pane: { flex: 1, margin: -spacing.lg, marginBottom: -spacing.sm },
    inlineFrame: {
        height: 256,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.canvasBackground,
    },
    shortFrame: { height: 212 },
});
