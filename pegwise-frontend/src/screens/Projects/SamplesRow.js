import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import SectionHeader from '../../components/SectionHeader.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useProjectSummaries } from '../../contexts/ProjectsContext.js';
import { getSampleDesignId } from '../../core/project/sampleProjectId.js';
import { useProjectActions } from '../../hooks/useProjectActions.js';
import { spacing } from '../../styles/tokens.js';
import { getGalleryDesign } from '../../utilities/galleryDesigns.js';
import SampleTile from './SampleTile.js';

const FEATURED_DESIGN_IDS = [
    'strawberry',
    'toadstool',
    'cactus',
    'rainbow',
    'fox',
    'bubbleTea',
    'penguin',
    'rocket',
    'butterfly',
    'cat',
    'lighthouse',
    'cupcake',
];

/** The samples that the user has changed, then the featured ones. The row scrolls under its parent's side padding. */
export default function SamplesRow() {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const actions = useProjectActions();
    const changedDesignIds = useProjectSummaries()
        .filter((summary) => summary.isSample)
        .map((summary) => getSampleDesignId(summary.id));
    // A stored sample can outlive its design, when a release removes that design from the gallery.
    const designs = [...new Set([...changedDesignIds, ...FEATURED_DESIGN_IDS])].map(getGalleryDesign).filter(Boolean);

    return (
        <View>
            <SectionHeader title={getText('projects.samples')}>
                <Button
                    label={getText('projects.seeAll')}
                    variant="text"
                    isCompact
                    onPress={() => navigation.navigate('Gallery', { isSampleList: true })}
                    style={styles.seeAllButton}
                />
            </SectionHeader>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.scrollView}
                contentContainerStyle={styles.tiles}
            >
                {designs.map((design) => (
                    <SampleTile key={design.id} design={design} actions={actions} />
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    seeAllButton: { paddingRight: 0 },
    scrollView: { marginHorizontal: -spacing.lg },
    tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
