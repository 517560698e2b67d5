import { useMemo } from 'react';
import { resolveAppearance } from '../rendering/appearance.js';

/** Returns the result of `resolveAppearance`, which keeps its identity until one of its values changes. */
export function usePatternAppearance(pattern, options) {
    const { view, region, isMirrored, hasPegs, hasMarks, hasGrid, hasBoardLines, isolatedCellValue, flaggedCells } =
        resolveAppearance(pattern, options);
    const { x, y, width, height } = region;
    const stableRegion = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);

    return useMemo(
        () => ({
            view,
            region: stableRegion,
            isMirrored,
            hasPegs,
            hasMarks,
            hasGrid,
            hasBoardLines,
            isolatedCellValue,
            flaggedCells,
        }),
        [view, stableRegion, isMirrored, hasPegs, hasMarks, hasGrid, hasBoardLines, isolatedCellValue, flaggedCells],
    );
}
