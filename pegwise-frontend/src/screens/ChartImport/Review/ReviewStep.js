import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppliedInsets from '../../../components/AppliedInsets.js';
import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';
import LoadingState from '../../../components/LoadingState.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useWindowInsets } from '../../../contexts/OverlayContext.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { colors, sizes } from '../../../styles/tokens.js';
import ChartErrorState from '../ChartErrorState.js';
import CreatePatternButton from './CreatePatternButton.js';
import RecognizedColors from './RecognizedColors.js';
import ReviewCanvas from './ReviewCanvas.js';
import ReviewOptions from './ReviewOptions.js';

/** `recognition` comes from `useChartPattern`. */
export default function ReviewStep({ imageFile, skiaImage, grid, recognition, onBack }) {
    const { getText } = useLocalization();
    const { isLandscape, sidePaneWidth } = useLayout();
    const { left } = useWindowInsets();
    const [view, setView] = useState('beads');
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
    const hasBeads = pattern.palette.length > 0;
    return (
        <View style={[styles.fill, isLandscape && styles.row]}>
            <View
                style={[styles.canvasPane, isLandscape ? { marginLeft: -left, paddingLeft: left } : styles.upperPane]}
            >
                <AppliedInsets isBottomApplied={!isLandscape}>
                    <ReviewCanvas recognition={recognition} view={view} skiaImage={skiaImage} grid={grid} />
                </AppliedInsets>
            </View>
            <View style={isLandscape ? { width: sidePaneWidth } : styles.lowerPane}>
                <AppliedInsets isBottomApplied>
                    <RecognizedColors recognition={recognition}>
                        {hasBeads && <ReviewOptions recognition={recognition} view={view} onViewChange={setView} />}
                    </RecognizedColors>
                </AppliedInsets>
                <Footer>
                    {hasBeads ? (
                        <CreatePatternButton imageFile={imageFile} recognition={recognition} />
                    ) : (
                        <Button label={getText('chartImport.review.adjustGrid')} onPress={onBack} />
                    )}
                </Footer>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    canvasPane: { flex: 1, backgroundColor: colors.canvasBackground },
    // Balances the toolbar at the right, so that the pattern is centered.
    upperPane: { paddingLeft: sizes.touchTarget },
    lowerPane: { flex: 1.45 },
});
