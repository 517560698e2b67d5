import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, spacing } from '../../styles/tokens.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import PagePreview from './PagePreview.js';
import ProjectFilePreview from './ProjectFilePreview.js';

const INLINE_HEIGHT = 256;
const NARROW_INLINE_HEIGHT = 212;
const BLOCKER_ICONS = { emptyPattern: Pencil, emptyBoard: SquareDashed, unreadableLabels: Images };

function BlockerState({ blocker, projectId, onSelectAllBoards }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { isTwoPane } = useLayout();
    const openEditor = () => resetToRoute(navigation, 'Editor', { projectId, isTabSwitch: true });

    return (
        <EmptyState
            icon={isTwoPane ? BLOCKER_ICONS[blocker] : undefined}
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
    const height = isNarrow ? NARROW_INLINE_HEIGHT : INLINE_HEIGHT;
    // The frame grows with a blocker's text, which keeps its button visible at large font sizes.
    const inlineSize = blocker ? { minHeight: height } : { height };

    return (
        <View style={isTwoPane ? styles.pane : [styles.inlineFrame, inlineSize]}>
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
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.canvasBackground,
    },
});
