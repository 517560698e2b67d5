import { useCallback, useState } from 'react';
import { useSettings } from '../../../contexts/SettingsContext.js';
import { getCandidateColors } from '../../../core/catalog/getCandidateColors.js';
import { ALL_COLORS_KIT_ID } from '../../../core/catalog/kits.js';
import { createChartPattern } from '../../../core/chartImport/createChartPattern.js';
import { detectChartBrand } from '../../../core/chartImport/detectChartBrand.js';
import { matchChartColors } from '../../../core/chartImport/matchChartColors.js';
import { readChartColors } from '../../../core/chartImport/readChartColors.js';
import { useAsyncTask } from '../../../hooks/useAsyncTask.js';

/**
 * Reads the cells of `grid` in `image`, and matches them to beads under the user's brand and corrections. The chart is
 * read once per grid, so a change of brand or color applies at once. `pattern` is `null` until `grid` has been read.
 */
export function useChartPattern(image, grid) {
    const defaultBrandId = useSettings().settings.brandId;
    const [selectedBrandId, setBrandId] = useState(null);
    const [shouldMergeIsolatedCells, setShouldMergeIsolatedCells] = useState(false);
    const [corrections, setCorrections] = useState(new Map());

    const readColors = useCallback(
        async (options) => {
            const colors = await readChartColors(image, grid, options);
            return { ...colors, brandId: await detectChartBrand(colors.chartColors, { ...options, defaultBrandId }) };
        },
        [image, grid, defaultBrandId],
    );
    const readingTask = useAsyncTask(grid ? readColors : null);
    const reading = grid && !readingTask.isPending ? readingTask.value : null;
    const brandId = selectedBrandId ?? reading?.brandId;

    const matchColors = useCallback(
        async ({ signal }) => {
            const candidateColors = getCandidateColors({ brandId, kitId: ALL_COLORS_KIT_ID });
            const beadColors = await matchChartColors(reading.chartColors, candidateColors, { corrections, signal });
            const pattern = await createChartPattern(reading, beadColors, { shouldMergeIsolatedCells, signal });
            return { reading, beadColors, pattern };
        },
        [reading, brandId, corrections, shouldMergeIsolatedCells],
    );
    const matchingTask = useAsyncTask(reading ? matchColors : null);
    const match = matchingTask.value?.reading === reading ? matchingTask.value : null;

    /** Gives the cells of `fromColor` the bead `toColor`, or none for `null`. Returns the function that undoes it. */
    function replaceColor(fromColor, toColor) {
        const replacedColors = reading.chartColors.filter((_, index) => match.beadColors[index] === fromColor);
        setCorrections(new Map([...corrections, ...replacedColors.map((chartColor) => [chartColor, toColor])]));
        return () => setCorrections(corrections);
    }

    return {
        pattern: match?.pattern ?? null,
        doubtfulCellIndices: reading?.doubtfulCellIndices,
        progress: readingTask.progress,
        isMatching: matchingTask.isPending,
        failedTask: [readingTask, matchingTask].find(({ error }) => error),
        brandId,
        setBrandId,
        shouldMergeIsolatedCells,
        setShouldMergeIsolatedCells,
        replaceColor,
        hasCorrections: corrections.size > 0,
        resetCorrections: () => setCorrections(new Map()),
    };
}
