import { StyleSheet } from 'react-native';
import CardGrid from '../../components/CardGrid.js';
import ImportProgress from '../../components/ImportProgress.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import SectionHeader from '../../components/SectionHeader.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { PRESET_IDS } from '../../core/conversion/presets.js';
import { useImageAcquisition } from '../../hooks/useImageAcquisition.js';
import { useProjectActions } from '../../hooks/useProjectActions.js';
import { spacing } from '../../styles/tokens.js';
import { GALLERY_CATEGORIES } from '../../utilities/galleryDesigns.js';
import DesignCard from './DesignCard.js';
import SampleCard from './SampleCard.js';

/** A design starts a new pattern or, with the route parameter `isSampleList`, opens as a sample. */
export default function GalleryScreen({ navigation, route }) {
    const { getText } = useLocalization();
    const { importAssetImage, isImporting } = useImageAcquisition((sourceImage) =>
        navigation.navigate('AdjustImage', { sourceImage, presetId: PRESET_IDS.flatArtwork }),
    );
    const sampleActions = useProjectActions();
    const isSampleList = route.params?.isSampleList ?? false;

    const sections = GALLERY_CATEGORIES.map(({ id, designs }, categoryIndex) => ({
        key: id,
        items: designs,
        header: (
            <>
                {categoryIndex === 0 && (
                    <Notice
                        message={getText(isSampleList ? 'gallery.sampleHint' : 'gallery.hint')}
                        style={styles.hint}
                    />
                )}
                <SectionHeader title={getText(`gallery.categories.${id}`)} isLarge />
            </>
        ),
    }));

    function renderCard(design, width) {
        if (isSampleList) {
            return <SampleCard key={design.id} actions={sampleActions} design={design} width={width} />;
        }
        const handlePress = () => importAssetImage(design.image, getText(`gallery.designs.${design.id}`));
        return <DesignCard key={design.id} design={design} width={width} onPress={handlePress} />;
    }

    return (
        <Screen title={getText(isSampleList ? 'projects.samples' : 'gallery.title')} hasBackdrop>
            <CardGrid sections={sections} renderCard={renderCard} />
            {isImporting && <ImportProgress />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    hint: { marginBottom: spacing.lg },
});
