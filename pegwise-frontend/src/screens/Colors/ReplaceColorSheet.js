import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import BeadSwatch from '../../components/BeadSwatch.js';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import ColorPickerSheet from '../../components/ColorPickerSheet.js';
import SectionHeader from '../../components/SectionHeader.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { findReplacementColors } from '../../core/inventory/findReplacementColors.js';
import { useLayout } from '../../hooks/useLayout.js';
import { sizes } from '../../styles/tokens.js';
import ReplacementPreview from './ReplacementPreview.js';
import SimilarColorGrid from './SimilarColorGrid.js';

export default function ReplaceColorSheet({ material, onReplace, onClose }) {
    const { color: fromColor, beadCount, markedCount } = material;
    const { getText } = useLocalization();
    const { isNarrow } = useLayout();
    const { project } = useOpenProject();
    const ownedCounts = useInventory().getOwnedCounts(project.brandId);
    const similarColors = useMemo(
        () => findReplacementColors(fromColor, project, ownedCounts),
        [fromColor, project, ownedCounts],
    );
    const [selectedColor, setSelectedColor] = useState(similarColors[0] ?? null);
    const [shouldKeepMarkedCells, setShouldKeepMarkedCells] = useState(markedCount > 0);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const replacements = useMemo(() => [{ fromColor, toColor: selectedColor }], [fromColor, selectedColor]);
    const replacedCount = shouldKeepMarkedCells ? beadCount - markedCount : beadCount;

    function replaceColor(toColor) {
        const message = getText(toColor ? 'replaceColor.replaced' : 'replaceColor.emptied', {
            fromCode: fromColor.code,
            toCode: toColor?.code,
        });
        onClose();
        onReplace({ replacements: [{ fromColor, toColor }], shouldKeepMarkedCells, message });
    }

    function handlePickerSelect(color) {
        setSelectedColor(color);
        setIsPickerOpen(false);
    }

    const footer = (
        <>
            <Button
                label={
                    shouldKeepMarkedCells
                        ? getText('replaceColor.replaceUnplaced', { count: replacedCount })
                        : getText('replaceColor.replaceEverywhere')
                }
                isCompact={isNarrow}
                isDisabled={!selectedColor || selectedColor.code === fromColor.code || replacedCount === 0}
                onPress={() => replaceColor(selectedColor)}
            />
            <Button
                label={getText('replaceColor.replaceWithEmpty')}
                variant="neutral"
                isCompact={isNarrow}
                isDisabled={replacedCount === 0}
                onPress={() => replaceColor(null)}
            />
        </>
    );

    return (
        <>
            <BottomSheet
                title={getText('replaceColor.title', { code: fromColor.code })}
                subtitle={getText('replaceColor.subtitle', { count: beadCount })}
                leading={<BeadSwatch hex={fromColor.hex} size={sizes.touchTarget} />}
                preview={
                    <ReplacementPreview
                        project={project}
                        replacements={replacements}
                        shouldKeepMarkedCells={shouldKeepMarkedCells}
                    />
                }
                footer={footer}
                onClose={onClose}
            >
                <View>
                    {markedCount > 0 && (
                        <SwitchRow
                            title={getText('replaceColor.unplacedOnly')}
                            subtitle={getText(
                                shouldKeepMarkedCells ? 'replaceColor.marksKept' : 'replaceColor.marksCleared',
                                { count: markedCount },
                            )}
                            value={shouldKeepMarkedCells}
                            onChange={setShouldKeepMarkedCells}
                        />
                    )}
                    <SectionHeader title={getText('replaceColor.similarColors')}>
                        <Button
                            label={getText('replaceColor.otherColor')}
                            icon={Search}
                            variant="text"
                            isCompact
                            onPress={() => setIsPickerOpen(true)}
                        />
                    </SectionHeader>
                    <SimilarColorGrid
                        fromColor={fromColor}
                        similarColors={similarColors}
                        selectedColor={selectedColor}
                        onSelect={setSelectedColor}
                    />
                </View>
            </BottomSheet>
            {isPickerOpen && (
                <ColorPickerSheet
                    title={getText('replaceColor.otherColor')}
                    brandId={project.brandId}
                    selectedCode={selectedColor?.code}
                    onSelect={handlePickerSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
