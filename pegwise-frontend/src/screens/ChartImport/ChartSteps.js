import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import HeaderButton from '../../components/HeaderButton.js';
import LoadingState from '../../components/LoadingState.js';
import Screen from '../../components/Screen.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { SOURCE_IMAGE_LIMITS } from '../../core/image/imageLimits.js';
import { useDecodedImage } from '../../hooks/useDecodedImage.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useSkiaImage } from '../../hooks/useSkiaImage.js';
import AlignStep from './Align/AlignStep.js';
import { useChartGrid } from './Align/useChartGrid.js';
import ChartErrorState from './ChartErrorState.js';
import ReviewStep from './Review/ReviewStep.js';
import { useChartPattern } from './Review/useChartPattern.js';

/** The two steps for one chart. Their state lives here, so that going back and forth loses nothing. */
export default function ChartSteps({ imageFile, onBack }) {
    const { getText } = useLocalization();
    const { image, ...decoding } = useDecodedImage(imageFile.uri, SOURCE_IMAGE_LIMITS.maxDimension);
    const skiaImage = useSkiaImage(image);
    const gridEditor = useChartGrid(image);
    const [confirmedGrid, setConfirmedGrid] = useState(null);
    const recognition = useChartPattern(image, confirmedGrid);
    const handleBack = confirmedGrid ? () => setConfirmedGrid(null) : onBack;
    useHardwareBack(handleBack, useIsFocused());

    if (confirmedGrid) {
        return (
            <Screen
                title={getText('chartImport.review.title')}
                subtitle={getText('chartImport.step', { number: 2 })}
                headerActions={
                    recognition.hasCorrections && (
                        <HeaderButton label={getText('common.reset')} onPress={recognition.resetCorrections} />
                    )
                }
                onBack={handleBack}
            >
                <ReviewStep
                    imageFile={imageFile}
                    skiaImage={skiaImage}
                    grid={confirmedGrid}
                    recognition={recognition}
                    onBack={handleBack}
                />
            </Screen>
        );
    }
    return (
        <Screen
            title={getText('chartImport.align.title')}
            subtitle={getText('chartImport.step', { number: 1 })}
            headerActions={
                gridEditor.canReset && <HeaderButton label={getText('common.reset')} onPress={gridEditor.resetGrid} />
            }
            onBack={handleBack}
        >
            {decoding.isPending && <LoadingState message={getText('chartImport.opening')} />}
            {decoding.error && <ChartErrorState onRetry={decoding.retryTask} />}
            {skiaImage && (
                <AlignStep
                    skiaImage={skiaImage}
                    gridEditor={gridEditor}
                    onNext={() => setConfirmedGrid(gridEditor.grid)}
                />
            )}
        </Screen>
    );
}
