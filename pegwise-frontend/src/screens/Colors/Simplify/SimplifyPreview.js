import { StyleSheet, View } from 'react-native';
import PatternPreview from '../../../components/PatternPreview.js';
import TaskProgress from '../../../components/TaskProgress.js';
import Text from '../../../components/Text.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { spacing } from '../../../styles/tokens.js';
import BeforeAfterFrame from '../BeforeAfterFrame.js';

// The preview takes this fraction of the window height that remains after the sheet's header, footer and first control.
const FREE_HEIGHT_FRACTION = 0.42;
const RESERVED_HEIGHT = 280;
const MAX_HEIGHT = 320;

/** A small picture of `project`, and a large one of the result of `previewTask`. */
export default function SimplifyPreview({ project, savedColorCount, previewTask, onCancel }) {
    const { getText } = useLocalization();
    const { height } = useLayout();
    const minHeight = Math.min((height - RESERVED_HEIGHT) * FREE_HEIGHT_FRACTION, MAX_HEIGHT);

    const before = (
        <View style={styles.savedColumn}>
            <PatternPreview pattern={project} label={getText('simplify.before')} style={styles.savedPattern} />
            <Text variant="caption" color="textSecondary" align="center">
                {getText('common.colorCount', { count: savedColorCount })}
            </Text>
        </View>
    );
    const after = (
        <PatternPreview
            pattern={previewTask.visiblePattern}
            label={getText('simplify.after')}
            style={styles.previewPattern}
        />
    );

    return (
        <BeforeAfterFrame before={before} after={after} minHeight={minHeight}>
            {previewTask.isPending && (
                <TaskProgress
                    message={getText('simplify.updating')}
                    progress={previewTask.progress}
                    onCancel={onCancel}
                />
            )}
        </BeforeAfterFrame>
    );
}

const styles = StyleSheet.create({
    savedColumn: { flex: 2, justifyContent: 'center', gap: spacing.xs },
    savedPattern: { width: '100%', maxHeight: '70%', aspectRatio: 1, alignSelf: 'center' },
    previewPattern: { flex: 5 },
});
