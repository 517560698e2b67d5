import { useNavigation, useRoute } from '@react-navigation/native';
import AdjustLayout from '../../components/AdjustLayout.js';
import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';
import Screen from '../../components/Screen.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { areAdjustmentsEquivalent, DEFAULT_ADJUSTMENTS } from '../../core/image/imageAdjustments.js';
import { useDisabledBackSwipe } from '../../hooks/useDisabledBackSwipe.js';
import { useIsCreationStep } from '../../hooks/useIsCreationStep.js';
import AdjustControls from './AdjustControls.js';
import CropEditor from './CropEditor.js';
import { useImageAdjustments } from './useImageAdjustments.js';
import { useSourceImage } from './useSourceImage.js';

function AdjustImageForm({ sourceImage }) {
    const navigation = useNavigation();
    const { params } = useRoute();
    const project = useOpenProject()?.project;
    const storedAdjustments = project?.imageAdjustments ?? DEFAULT_ADJUSTMENTS;
    const editor = useImageAdjustments(sourceImage, storedAdjustments);
    const { adjustments } = editor;

    function openGridSetup() {
        const isUnchanged = project && areAdjustmentsEquivalent(sourceImage, adjustments, storedAdjustments);
        navigation.navigate('GridSetup', isUnchanged ? params : { ...params, sourceImage, adjustments });
    }

    return (
        <AdjustLayout
            editor={
                <CropEditor
                    sourceImage={sourceImage}
                    adjustments={adjustments}
                    aspectRatio={editor.aspectRatio}
                    onCropChange={editor.setCropRect}
                />
            }
            controls={<AdjustControls editor={editor} onNext={openGridSetup} />}
        />
    );
}

/** Takes `{ sourceImage, presetId }` for a new project, or `{ projectId, isCreationStep }` for a saved one. */
export default function AdjustImageScreen({ route }) {
    const { getText } = useLocalization();
    const isCreationStep = useIsCreationStep();
    const { sourceImage, error, retryTask } = useSourceImage(route.params.sourceImage);
    useDisabledBackSwipe();

    return (
        <Screen title={getText('adjustImage.title')} subtitle={isCreationStep && getText('adjustImage.step')}>
            {sourceImage && <AdjustImageForm sourceImage={sourceImage} />}
            {!sourceImage && !error && <LoadingState />}
            {error && (
                <ErrorState
                    title={getText('adjustImage.errorTitle')}
                    message={getText('adjustImage.errorMessage')}
                    onAction={retryTask}
                />
            )}
        </Screen>
    );
}
