import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';
import Screen from '../../components/Screen.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useIsCreationStep } from '../../hooks/useIsCreationStep.js';
import BlankGridForm from './BlankGridForm.js';
import ImageGridForm from './ImageGridForm.js';
import { useGridSource } from './useGridSource.js';

function ImageGridScreen({ navigation, route }) {
    const { getText } = useLocalization();
    const { projectId } = route.params;
    const isCreationStep = useIsCreationStep();
    const { value: source, error, retryTask } = useGridSource(route.params);

    // After Back from Cartoon, Adjust Image is no longer in the stack. `popTo` then puts it in place of this route.
    const isReopenedStep = Boolean(projectId) && isCreationStep;
    const openAdjustImage = () => navigation.popTo('AdjustImage', { projectId, isCreationStep });
    useHardwareBack(openAdjustImage, isReopenedStep);

    return (
        <Screen
            title={getText('gridSetup.title')}
            subtitle={isCreationStep && getText('gridSetup.step')}
            onBack={isReopenedStep ? openAdjustImage : undefined}
        >
            {source && <ImageGridForm source={source} />}
            {!source && !error && <LoadingState message={getText('gridSetup.preparing')} />}
            {error && (
                <ErrorState
                    title={getText('gridSetup.sourceErrorTitle')}
                    message={getText('gridSetup.sourceErrorMessage')}
                    onAction={retryTask}
                />
            )}
        </Screen>
    );
}

/**
 * Takes `{ isBlank: true }` for a blank board, `{ sourceImage, adjustments, presetId }` for a new crop, and
 * `{ projectId, isCreationStep }` for a saved project, with or without a new crop.
 */
export default function GridSetupScreen({ navigation, route }) {
    const { getText } = useLocalization();

    if (!route.params.isBlank) {
        return <ImageGridScreen navigation={navigation} route={route} />;
    }
    return (
        <Screen title={getText('newSource.blankBoard.title')}>
            <BlankGridForm />
        </Screen>
    );
}
