import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppliedInsets from '../../../components/AppliedInsets.js';
import Footer from '../../../components/Footer.js';
import LoadingState from '../../../components/LoadingState.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useLayout } from '../../../hooks/useLayout.js';
import ChartErrorState from '../ChartErrorState.js';
import CreatePatternButton from './CreatePatternButton.js';
import RecognizedColors from './RecognizedColors.js';
import ReviewCanvas from './ReviewCanvas.js';
import ReviewOptions from './ReviewOptions.js';

/** `recognition` comes from `useChartPattern`. */
export default function ReviewStep({ imageFile, image, grid, recognition, onBack }) {
    const { getText } = useLocalization();
    const { isLandscape, sidePaneWidth } = useLayout();
    const [view, setView] = useState('beads');
    const [hasOutlines, setHasOutlines] = useState(true);
    const { pattern, failedTask } = recognition;

    if (failedTask) {
        return <ChartErrorState onRetry={failedTask.retryTask} />;
    }
    if (!pattern) {
        return (
            <LoadingState
                message={getText('chartImport.review.reading')}
                progress={recognition.progress}
                onCancel={onBack}
            />
        );
    }
    return (
        <View style={[styles.fill, isLandscape && styles.row]}>
            <View style={styles.fill}>
                <AppliedInsets isBottomApplied={!isLandscape}>
                    <ReviewCanvas
                        pattern={pattern}
                        image={image}
                        grid={grid}
                        view={view}
                        outlinedCellIndices={hasOutlines ? recognition.doubtfulCellIndices : null}
                    />
                </AppliedInsets>
            </View>
            <View style={isLandscape ? { width: sidePaneWidth } : styles.lowerPane}>
                <AppliedInsets isBottomApplied>
                    <RecognizedColors recognition={recognition} onAdjustGrid={onBack}>
                        {pattern.palette.length > 0 && (
                            <ReviewOptions
                                recognition={recognition}
                                view={view}
                                onViewChange={setView}
                                hasOutlines={hasOutlines}
                                onOutlinesChange={setHasOutlines}
                            />
                        )}
                    </RecognizedColors>
                </AppliedInsets>
                <Footer>
                    <CreatePatternButton imageFile={imageFile} recognition={recognition} />
                </Footer>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    lowerPane: { flex: 1.3 },
});
