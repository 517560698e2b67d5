import { useCallback, useMemo, useState } from 'react';
import { getCandidateColors } from '../../core/catalog/getCandidateColors.js';
import { getStarterColors } from '../../core/editing/getStarterColors.js';
import { countBeads } from '../../core/inventory/countBeads.js';
import { sortMaterials } from '../../core/inventory/sortMaterials.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';

// Counting reads every cell, so it waits for a pause between edits.
const RECOUNT_DELAY_MS = 1000;

function deduplicateColors(colors) {
    return [...new Map(colors.map((color) => [color.code, color])).values()];
}

/**
 * Returns the selectable colors and the current one. They start as the pattern's colors by count, and later ones are
 * appended, so no color moves or disappears during editing. A blank board also offers a basic set.
 */
export function useEditorColors(project) {
    const { brandId, kitId, origin, isSample } = project;
    const debouncedProject = useDebouncedValue(project, RECOUNT_DELAY_MS);
    const usedColors = useMemo(
        () => sortMaterials(countBeads(debouncedProject), 'count').map(({ color }) => color),
        [debouncedProject],
    );
    const [initialColors] = useState(usedColors);
    const [selectedColors, setSelectedColors] = useState([]);
    const selectColor = useCallback((color) => setSelectedColors((previousColors) => [...previousColors, color]), []);

    return useMemo(() => {
        // An undo can change the brand.
        const isInBrand = (color) => color.brandId === brandId;
        const shouldIncludeStarterColors = (origin === 'blank' && !isSample) || !usedColors.some(isInBrand);
        const starterColors = shouldIncludeStarterColors
            ? getStarterColors(getCandidateColors({ brandId, kitId }))
            : [];
        const colors = deduplicateColors(
            [...initialColors, ...starterColors, ...selectedColors, ...usedColors].filter(isInBrand),
        );
        return { colors, color: selectedColors.findLast(isInBrand) ?? colors[0], selectColor };
    }, [brandId, kitId, origin, isSample, initialColors, selectedColors, usedColors, selectColor]);
}
