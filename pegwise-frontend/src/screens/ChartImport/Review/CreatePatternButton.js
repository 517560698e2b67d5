import { useNavigation } from '@react-navigation/native';
import SaveButton from '../../../components/SaveButton.js';
import { useDialog } from '../../../contexts/DialogContext.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useSettings } from '../../../contexts/SettingsContext.js';
import { useProjectCreation } from '../../../hooks/useProjectCreation.js';
import { useProjectLimit } from '../../../hooks/useProjectLimit.js';
import { resetToRoute } from '../../../utilities/resetToRoute.js';

export default function CreatePatternButton({ imageFile, recognition }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const { boardW, boardH, pegPitchMm } = useSettings().settings;
    const { runWithinProjectLimit } = useProjectLimit();
    const saveNewProject = useProjectCreation();
    const { pattern, brandId, isMatching } = recognition;

    async function createChartProject() {
        const project = await saveNewProject(
            { ...pattern, name: imageFile.name, origin: 'chart', brandId, boardW, boardH, pegPitchMm },
            { sourceUri: imageFile.uri },
        );
        resetToRoute(navigation, 'Colors', { projectId: project.id });
    }

    // After a purchase, the project is created outside the press that `SaveButton` watches.
    function showSaveError() {
        showMessage({ title: getText('gridSetup.saveErrorTitle'), message: getText('gridSetup.saveErrorMessage') });
    }

    return (
        <SaveButton
            label={getText('chartImport.review.create')}
            isDisabled={isMatching}
            onSave={() => runWithinProjectLimit(() => createChartProject().catch(showSaveError))}
        />
    );
}
