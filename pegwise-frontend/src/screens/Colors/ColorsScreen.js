import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import HistoryButtons from '../../components/HistoryButtons.js';
import PatternPreview from '../../components/PatternPreview.js';
import PreviewPanes from '../../components/PreviewPanes.js';
import ProgressDialog from '../../components/ProgressDialog.js';
import ProjectScreen from '../../components/ProjectScreen.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { replaceColors } from '../../core/editing/replaceColors.js';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar.js';
import { sizes } from '../../styles/tokens.js';
import MaterialList from './MaterialList.js';
import PaletteCard from './PaletteCard.js';
import ReplaceColorSheet from './ReplaceColorSheet.js';
import ShortageNotice from './ShortageNotice.js';
import StockCard from './StockCard.js';
import { useMaterials } from './useMaterials.js';
import { usePaletteChange } from './usePaletteChange.js';
import { usePatternReplacement } from './usePatternReplacement.js';

export default function ColorsScreen() {
    const { getText } = useLocalization();
    const { project, session } = useOpenProject();
    const materials = useMaterials(project);
    // Without an inventory of the brand, every color is short, which needs no warning.
    const hasInventory = Object.keys(useInventory().getOwnedCounts(project.brandId)).length > 0;
    const showUndoSnackbar = useUndoSnackbar();
    const applyPattern = usePatternReplacement();
    const { matching, changeBrand, changeKit, matchOwnedColors } = usePaletteChange(applyPattern);
    const [selectedCode, setSelectedCode] = useState(null);
    const selectedMaterial = materials.find(({ color }) => color.code === selectedCode);

    function applyReplacements({ replacements, shouldKeepMarkedCells, message }) {
        if (replaceColors(session, replacements, { shouldKeepMarkedCells })) {
            showUndoSnackbar(message);
        }
    }

    return (
        <ProjectScreen activeTab="Colors" headerActions={<HistoryButtons />}>
            <PreviewPanes
                preview={
                    <Card style={[styles.previewCard, { aspectRatio: project.widthCells / project.heightCells }]}>
                        <PatternPreview pattern={project} label={project.name} style={styles.fill} />
                    </Card>
                }
            >
                <MaterialList materials={materials} hasInventory={hasInventory} onSelectCode={setSelectedCode}>
                    <PaletteCard
                        hasBeads={materials.length > 0}
                        onChangeBrand={changeBrand}
                        onChangeKit={changeKit}
                        onSimplify={applyPattern}
                    />
                    <ShortageNotice materials={materials} hasInventory={hasInventory} />
                    {materials.length > 0 && (
                        <StockCard
                            materials={materials}
                            onMatchOwnedColors={matchOwnedColors}
                            onMatchKit={() => changeKit(project.kitId)}
                            onReplace={applyReplacements}
                        />
                    )}
                </MaterialList>
            </PreviewPanes>
            {selectedMaterial && (
                <ReplaceColorSheet
                    material={selectedMaterial}
                    onReplace={applyReplacements}
                    onClose={() => setSelectedCode(null)}
                />
            )}
            {matching.isPending && (
                <ProgressDialog
                    title={getText('colors.matching')}
                    progress={matching.progress}
                    onCancel={matching.cancelAction}
                />
            )}
        </ProjectScreen>
    );
}

const styles = StyleSheet.create({
    previewCard: { width: '100%', minHeight: sizes.buttonHeight, maxHeight: '100%', alignSelf: 'center' },
    fill: { flex: 1 },
});
