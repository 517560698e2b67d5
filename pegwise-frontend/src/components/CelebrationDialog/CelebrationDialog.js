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
import { colors } from '../../styles/tokens.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import Button from '../Button.js';
import Dialog from '../Dialog.js';
import Notice from '../Notice.js';
import PatternThumbnail from '../PatternThumbnail.js';
import BeadConfetti from './BeadConfetti.js';

const PICTURE_SIZE = 132;
const COMPACT_PICTURE_SIZE = 76;
const CONFETTI_WIDTH = 236;

/** Shown when every bead is placed. It offers the finished photo, and one deduction from the inventory. */
export default function CelebrationDialog({ onClose }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { isCompactHeight } = useLayout();
    const { addOwnedCounts } = useInventory();
    const { project, session } = useOpenProject();
    const { beadCount } = useBuildProgress();
    const pictureSize = isCompactHeight ? COMPACT_PICTURE_SIZE : PICTURE_SIZE;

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

    return (
        <Dialog
            title={getText('build.celebration.title')}
            message={getText('build.celebration.message', { count: beadCount })}
            actions={[
                { label: getText('common.close'), variant: 'neutral', onPress: onClose },
                { label: getText('build.celebration.takePhoto'), icon: Camera, onPress: openFinishedPhoto },
            ]}
            onClose={onClose}
        >
            <View style={styles.picture}>
                <BeadConfetti size={{ width: CONFETTI_WIDTH, height: pictureSize }} />
                <PatternThumbnail
                    pattern={project}
                    label={project.name}
                    view="ironed"
                    hasPegs={false}
                    style={{ width: pictureSize, height: pictureSize }}
                />
            </View>
            {project.hasDeductedInventory ? (
                <Notice icon={CircleCheck} message={getText('build.celebration.deducted')} style={styles.notice} />
            ) : (
                <Button
                    label={getText('build.celebration.deduct')}
                    icon={PackageMinus}
                    variant="accent"
                    isCompact
                    onPress={deductInventory}
                />
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    picture: { alignItems: 'center' },
    notice: { backgroundColor: colors.accentTint },
});
