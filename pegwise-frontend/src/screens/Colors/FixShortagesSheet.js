import PackageSearch from 'lucide-react-native/icons/package-search';
import { useMemo, useState } from 'react';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Notice from '../../components/Notice.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { getOwnedColors } from '../../core/inventory/getOwnedColors.js';
import { suggestSubstitutes } from '../../core/inventory/suggestSubstitutes.js';
import ReplacementPreview from './ReplacementPreview.js';
import SubstituteRow from './SubstituteRow.js';

export default function FixShortagesSheet({ materials, onReplace, onClose }) {
    const { getText } = useLocalization();
    const { project } = useOpenProject();
    const ownedCounts = useInventory().getOwnedCounts(project.brandId);
    const [rejectedSubstitutes, setRejectedSubstitutes] = useState([]);
    const suggestions = useMemo(
        () => suggestSubstitutes(materials, getOwnedColors(project.brandId, ownedCounts), ownedCounts),
        [materials, project.brandId, ownedCounts],
    );
    const replacements = useMemo(
        () => suggestions.filter((suggestion) => suggestion.toColor && !rejectedSubstitutes.includes(suggestion)),
        [suggestions, rejectedSubstitutes],
    );
    const substitutes = suggestions.filter(({ toColor }) => toColor);
    const unmatchedCount = suggestions.length - substitutes.length;

    function toggleSubstitute(substitute) {
        setRejectedSubstitutes((rejected) =>
            rejected.includes(substitute)
                ? rejected.filter((other) => other !== substitute)
                : [...rejected, substitute],
        );
    }

    function handleApply() {
        onClose();
        onReplace({
            replacements,
            shouldKeepMarkedCells: true,
            message: getText('fixShortages.applied', { count: replacements.length }),
        });
    }

    if (substitutes.length === 0) {
        return (
            <BottomSheet title={getText('fixShortages.title')} onClose={onClose}>
                <EmptyState
                    icon={PackageSearch}
                    title={getText('fixShortages.empty.title')}
                    message={getText('fixShortages.empty.message')}
                />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet
            title={getText('fixShortages.title')}
            subtitle={getText('fixShortages.subtitle')}
            preview={<ReplacementPreview project={project} replacements={replacements} shouldKeepMarkedCells />}
            footer={
                <Button
                    label={getText('fixShortages.apply', { count: replacements.length })}
                    isDisabled={replacements.length === 0}
                    onPress={handleApply}
                />
            }
            onClose={onClose}
        >
            {substitutes.map((substitute) => (
                <SubstituteRow
                    key={substitute.fromColor.code}
                    substitute={substitute}
                    isAccepted={replacements.includes(substitute)}
                    onToggle={() => toggleSubstitute(substitute)}
                />
            ))}
            {unmatchedCount > 0 && (
                <Notice tone="warning" message={getText('fixShortages.unmatchedCount', { count: unmatchedCount })} />
            )}
        </BottomSheet>
    );
}
