import { StyleSheet, View } from 'react-native';
import AdjustLayout from '../../../components/AdjustLayout.js';
import TaskProgress from '../../../components/TaskProgress.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useDisabledBackSwipe } from '../../../hooks/useDisabledBackSwipe.js';
import { useElementSize } from '../../../hooks/useElementSize.js';
import ChartErrorState from '../ChartErrorState.js';
import AlignCanvas from './AlignCanvas.js';
import AlignControls from './AlignControls.js';

/** `gridEditor` comes from `useChartGrid`. */
export default function AlignStep({ skiaImage, gridEditor, onNext }) {
    const { getText } = useLocalization();
    const [size, handleLayout] = useElementSize();
    const { detection, counting } = gridEditor;
    const failedTask = [detection, counting].find(({ error }) => error);
    useDisabledBackSwipe();

    if (failedTask) {
        return <ChartErrorState onRetry={failedTask.retryTask} />;
    }
    const editor = (
        <View style={styles.editor} onLayout={handleLayout}>
            {size && (
                <AlignCanvas
                    size={size}
                    skiaImage={skiaImage}
                    grid={gridEditor.grid}
                    onCornersChange={gridEditor.setCornerPoints}
                    onCountsChange={gridEditor.setCounts}
                />
            )}
            {detection.isPending && (
                <TaskProgress
                    message={getText('chartImport.align.finding')}
                    progress={detection.progress}
                    onCancel={gridEditor.cancelDetection}
                />
            )}
            {counting.isPending && (
                <TaskProgress message={getText('chartImport.align.counting')} progress={counting.progress} />
            )}
        </View>
    );
    return <AdjustLayout editor={editor} controls={<AlignControls gridEditor={gridEditor} onNext={onNext} />} />;
}

const styles = StyleSheet.create({
    editor: { flex: 1, overflow: 'hidden' },
});
