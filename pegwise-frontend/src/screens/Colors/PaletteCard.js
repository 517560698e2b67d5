import { StyleSheet, View } from 'react-native';
import BrandPicker from '../../components/BrandPicker.js';
import Card from '../../components/Card.js';
import KitPicker from '../../components/KitPicker.js';
import PatternPreview from '../../components/PatternPreview.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';

/** The brand, the kit and Simplify, beside the pattern unless it has its own pane. */
export default function PaletteCard({ onChangeBrand, onChangeKit }) {
    const { isTwoPane } = useLayout();
    const { project } = useOpenProject();

    return (
        <Card style={styles.card}>
            {!isTwoPane && <PatternPreview pattern={project} label={project.name} style={styles.preview} />}
            <View style={styles.controls}>
                <BrandPicker brandId={project.brandId} onChange={onChangeBrand} />
                <KitPicker brandId={project.brandId} kitId={project.kitId} onChange={onChangeKit} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.md },
    preview: { flex: 5 },
    controls: { flex: 6, gap: 6 },
});
