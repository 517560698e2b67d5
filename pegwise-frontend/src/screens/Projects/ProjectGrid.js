import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CardGrid from '../../components/CardGrid.js';
import RenameDialog from '../../components/RenameDialog.js';
import Touchable from '../../components/Touchable.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useWindowInsets } from '../../contexts/OverlayContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useProjectActions } from '../../hooks/useProjectActions.js';
import { colors, radii, shadows, spacing } from '../../styles/tokens.js';
import ProjectCard from './ProjectCard.js';
import ProjectsHeading from './ProjectsHeading.js';
import SamplesRow from './SamplesRow.js';

const ADD_BUTTON_SIZE = 64;
const ADD_ICON_SIZE = 30;

/** The samples and the cards of the user's projects, under the floating add button. */
export default function ProjectGrid({ summaries, onCreate }) {
    const { getText } = useLocalization();
    const insets = useWindowInsets();
    const { isCompactHeight } = useLayout();
    const actions = useProjectActions();
    // A rotation remounts the cards that change rows, so the dialog's state lives here.
    const [summaryToRename, setSummaryToRename] = useState(null);

    // In a short window, the samples would push the projects out of view, so they follow them.
    const header = (
        <View style={!isCompactHeight && styles.headerWithSamples}>
            {!isCompactHeight && <SamplesRow />}
            <ProjectsHeading projectCount={summaries.length} />
        </View>
    );

    function renderCard(summary, width) {
        return (
            <ProjectCard
                key={summary.id}
                summary={summary}
                width={width}
                actions={actions}
                onRequestRename={setSummaryToRename}
            />
        );
    }

    return (
        <View style={styles.container}>
            <CardGrid
                sections={[{ key: 'projects', header, items: summaries }]}
                renderCard={renderCard}
                footer={isCompactHeight && <SamplesRow />}
                bottomPadding={ADD_BUTTON_SIZE + spacing.lg}
            />
            <Touchable
                aria-label={getText('projects.create')}
                onPress={onCreate}
                style={[styles.addButton, { bottom: insets.bottom + spacing.lg }]}
            >
                <Plus size={ADD_ICON_SIZE} color={colors.textInverse} />
            </Touchable>
            {summaryToRename && (
                <RenameDialog
                    name={summaryToRename.name}
                    onRename={(name) => actions.renameProject(summaryToRename, name)}
                    onClose={() => setSummaryToRename(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    // The touch target of "See all" already adds space above the first heading.
    headerWithSamples: { marginTop: -spacing.sm },
    addButton: {
        position: 'absolute',
        right: spacing.lg,
        width: ADD_BUTTON_SIZE,
        height: ADD_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
        boxShadow: shadows.floating,
    },
});
