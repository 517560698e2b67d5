import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import PreviewLayout from '../../components/PreviewLayout.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { spacing } from '../../styles/tokens.js';
import CartoonPreview from './CartoonPreview.js';

/** The cartoon that the open project's pattern is made from. */
export default function AppliedCartoon({ finishLabel, isRemoving, onReplace, onRemove, onFinish }) {
    const { getText } = useLocalization();
    const { getProjectImageUri } = useProjects();
    const { project } = useOpenProject();

    return (
        <PreviewLayout
            preview={<CartoonPreview cartoonUri={getProjectImageUri(project, project.cartoonUri)} pattern={project} />}
            footer={<Button label={finishLabel} onPress={onFinish} />}
        >
            <Notice icon={CircleCheck} message={getText('cartoon.applied.message')} />
            <View style={styles.actions}>
                <Button
                    label={getText('cartoon.applied.replace')}
                    icon={WandSparkles}
                    variant="accent"
                    onPress={onReplace}
                    style={styles.action}
                />
                <Button
                    label={getText('common.remove')}
                    icon={Trash2}
                    variant="surface"
                    isLoading={isRemoving}
                    onPress={onRemove}
                    style={styles.action}
                />
            </View>
        </PreviewLayout>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
});
