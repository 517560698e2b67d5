import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BrandPicker from '../../components/BrandPicker.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import KitPicker from '../../components/KitPicker.js';
import PatternPreview from '../../components/PatternPreview.js';
import Touchable from '../../components/Touchable.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { radii, spacing } from '../../styles/tokens.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import SimplifySheet from './Simplify/SimplifySheet.js';

const CONTROL_GAP = 6;

/** The brand, the kit and Simplify, beside the pattern unless it has its own pane. */
export default function PaletteCard({ hasBeads, onChangeBrand, onChangeKit, onSimplify }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { isTwoPane } = useLayout();
    const { project } = useOpenProject();
    const [isSimplifying, setIsSimplifying] = useState(false);

    function openLargePreview() {
        resetToRoute(navigation, 'Compare', { projectId: project.id, imageKind: 'pattern', isTabSwitch: true });
    }

    return (
        <Card style={styles.card}>
            {!isTwoPane && (
                <Touchable aria-label={getText('colors.enlarge')} onPress={openLargePreview} style={styles.preview}>
                    <PatternPreview pattern={project} borderRadius={radii.input} style={styles.fill} />
                </Touchable>
            )}
            <View style={styles.controls}>
                <View style={[styles.pickers, isTwoPane && styles.pickerRow]}>
                    <BrandPicker brandId={project.brandId} onChange={onChangeBrand} style={styles.picker} />
                    <KitPicker
                        brandId={project.brandId}
                        kitId={project.kitId}
                        onChange={onChangeKit}
                        style={styles.picker}
                    />
                </View>
                <Button
                    label={getText('colors.simplify')}
                    icon={SlidersHorizontal}
                    variant="accent"
                    isCompact
                    isDisabled={!hasBeads}
                    onPress={() => setIsSimplifying(true)}
                />
            </View>
            {isSimplifying && <SimplifySheet onApply={onSimplify} onClose={() => setIsSimplifying(false)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.md },
    preview: { flex: 5 },
    fill: { flex: 1 },
    controls: { flex: 6, gap: CONTROL_GAP },
    pickers: { gap: CONTROL_GAP },
    pickerRow: { flexDirection: 'row', flexWrap: 'wrap' },
    picker: { flexGrow: 1, flexShrink: 1 },
});
