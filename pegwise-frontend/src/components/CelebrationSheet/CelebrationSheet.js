import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { StyleSheet, View } from 'react-native';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { countBeads } from '../../core/inventory/countBeads.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, sizes, spacing } from '../../styles/tokens.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import BottomSheet from '../BottomSheet.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import PatternPreview from '../PatternPreview.js';
import Text from '../Text.js';
import BeadConfetti from './BeadConfetti.js';

// The height of the preview, as a fraction of the window's shorter side.
const PREVIEW_FRACTION = 0.6;

/** Shown when every bead is placed. It offers the finished photo, and one deduction from the inventory. */
export default function CelebrationSheet({ onClose }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { width, height } = useLayout();
    const { addOwnedCounts } = useInventory();
    const { project, session } = useOpenProject();
    const { beadCount } = useBuildProgress();

    function deductInventory() {
        // The live project, because a second tap can arrive before the next render.
        if (!session.getProject().hasDeductedInventory) {
            session.updateProject({ hasDeductedInventory: true });
            const deltas = countBeads(project).map((material) => [material.color.code, -material.beadCount]);
            addOwnedCounts(project.brandId, Object.fromEntries(deltas));
        }
    }

    function openFinishedPhoto() {
        onClose();
        resetToRoute(navigation, 'Compare', { projectId: project.id, imageKind: 'finished' });
    }

    const preview = (
        <View style={[styles.preview, { height: PREVIEW_FRACTION * Math.min(width, height) }]}>
            <BeadConfetti />
            <PatternPreview
                pattern={project}
                label={project.name}
                view="ironed"
                hasPegs={false}
                style={styles.pattern}
            />
        </View>
    );

    return (
        <BottomSheet title={getText('build.celebration.title')} preview={preview} onClose={onClose}>
            <Text align="center" style={styles.message}>
                {getText('build.celebration.message', { count: beadCount })}
            </Text>
            <Button label={getText('build.celebration.addPhoto')} icon={Camera} onPress={openFinishedPhoto} />
            {project.hasDeductedInventory ? (
                <Notice icon={CircleCheck} message={getText('build.celebration.deducted')} style={styles.notice} />
            ) : (
                <Button
                    label={getText('build.celebration.deduct')}
                    icon={PackageMinus}
                    variant="neutral"
                    onPress={deductInventory}
                />
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    preview: {
        maxHeight: 380,
        alignItems: 'center',
        paddingVertical: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.accentTint,
    },
    pattern: { flex: 1, width: '60%' },
    message: { marginVertical: spacing.sm },
    notice: { minHeight: sizes.buttonHeight, backgroundColor: colors.accentTint },
});
