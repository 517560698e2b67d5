import Eraser from 'lucide-react-native/icons/eraser';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import BeadSwatch from '../../../components/BeadSwatch.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import ColorOptionCard from '../../../components/ColorOptionCard.js';
import ColorPickerSheet from '../../../components/ColorPickerSheet.js';
import OptionGrid from '../../../components/OptionGrid.js';
import SectionHeader from '../../../components/SectionHeader.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { getCandidateColors } from '../../../core/catalog/getCandidateColors.js';
import { ALL_COLORS_KIT_ID } from '../../../core/catalog/kits.js';
import { findSimilarColors } from '../../../core/color/findSimilarColors.js';
import { getColorDifference } from '../../../core/color/getColorDifference.js';
import { sizes } from '../../../styles/tokens.js';

const COLUMN_COUNT = 4;

function listChoices(color, palette) {
    const getDifference = (other) => getColorDifference(color.lab, other.lab);
    const otherChartColors = palette.filter((other) => other !== color);
    const brandColors = getCandidateColors({ brandId: color.brandId, kitId: ALL_COLORS_KIT_ID });
    const unusedColors = brandColors.filter((other) => !palette.includes(other));
    return {
        mergeColors: otherChartColors.sort((a, b) => getDifference(a) - getDifference(b)).slice(0, COLUMN_COUNT),
        similarColors: findSimilarColors(color, unusedColors).map((match) => match.color),
    };
}

function ColorChoices({ title, choiceColors, onSelect, children }) {
    return (
        <>
            <SectionHeader title={title}>{children}</SectionHeader>
            <OptionGrid label={title} columnCount={COLUMN_COUNT}>
                {choiceColors.map((color) => (
                    <ColorOptionCard
                        key={color.code}
                        color={color}
                        isSelected={false}
                        onPress={() => onSelect(color)}
                    />
                ))}
            </OptionGrid>
        </>
    );
}

/** Calls `onReplace` with another color of `palette`, another bead of the brand, or `null` to empty the cells. */
export default function CorrectColorSheet({ material, palette, onReplace, onClose }) {
    const { getText } = useLocalization();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { color, beadCount } = material;
    const { mergeColors, similarColors } = listChoices(color, palette);
    const title = getText('chartImport.color.title', { code: color.code });

    if (isPickerOpen) {
        return (
            <ColorPickerSheet
                title={title}
                brandId={color.brandId}
                selectedCode={color.code}
                onSelect={onReplace}
                onClose={onClose}
            />
        );
    }
    return (
        <BottomSheet
            title={title}
            subtitle={getText('common.beadCount', { count: beadCount })}
            leading={<BeadSwatch hex={color.hex} size={sizes.touchTarget} />}
            footer={
                <Button
                    label={getText('chartImport.color.empty')}
                    icon={Eraser}
                    variant="neutral"
                    onPress={() => onReplace(null)}
                />
            }
            onClose={onClose}
        >
            {mergeColors.length > 0 && (
                <ColorChoices
                    title={getText('chartImport.color.merge')}
                    choiceColors={mergeColors}
                    onSelect={onReplace}
                />
            )}
            <ColorChoices
                title={getText('chartImport.color.correct')}
                choiceColors={similarColors}
                onSelect={onReplace}
            >
                <Button
                    label={getText('chartImport.color.otherColor')}
                    icon={Search}
                    variant="text"
                    isCompact
                    onPress={() => setIsPickerOpen(true)}
                />
            </ColorChoices>
        </BottomSheet>
    );
}
