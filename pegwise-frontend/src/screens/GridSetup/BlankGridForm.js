import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import SaveButton from '../../components/SaveButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useProjectCreation } from '../../hooks/useProjectCreation.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import BoardCard from './BoardCard.js';
import GridFormLayout from './GridFormLayout.js';
import GridPreview from './GridPreview.js';
import GridSizeFields from './GridSizeFields.js';
import { PRESET_SIZES } from './gridSizes.js';
import { useBoardDraft } from './useBoardDraft.js';
import { useGridSize } from './useGridSize.js';

const INITIAL_GRID = { widthCells: PRESET_SIZES.small, heightCells: PRESET_SIZES.small, fitMode: 'fit' };

export default function BlankGridForm() {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const saveNewProject = useProjectCreation();
    const sizeFields = useGridSize(INITIAL_GRID);
    const { board, boardFields } = useBoardDraft();
    const { widthCells, heightCells } = sizeFields.gridSize;
    const pattern = useMemo(
        () => ({ widthCells, heightCells, cells: new Uint16Array(widthCells * heightCells), palette: [], ...board }),
        [widthCells, heightCells, board],
    );

    async function saveBlankProject() {
        const project = await saveNewProject({ ...pattern, origin: 'blank', fitMode: sizeFields.fitMode });
        resetToRoute(navigation, 'Editor', { projectId: project.id });
    }

    return (
        <GridFormLayout
            preview={<GridPreview pattern={pattern} layout={pattern} hasBoardLines />}
            footer={
                <SaveButton
                    label={getText('gridSetup.startDrawing')}
                    isDisabled={sizeFields.isInvalid || boardFields.isInvalid}
                    onSave={saveBlankProject}
                />
            }
        >
            <GridSizeFields sizeFields={sizeFields} board={board} />
            <BoardCard fields={boardFields} />
        </GridFormLayout>
    );
}
