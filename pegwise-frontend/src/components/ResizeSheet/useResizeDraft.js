import { useMemo, useState } from 'react';
import { countProgress } from '../../core/boards/countProgress.js';
import { resizeGrid } from '../../core/editing/resizeGrid.js';
import { GRID_SIZE_RANGE } from '../../core/project/limits.js';
import { useNumberField } from '../../hooks/useNumberField.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Holds the size and anchor fields, and returns the `resizedGrid` of `project` that they describe. */
export function useResizeDraft(project) {
    const [widthCells, setWidthCells] = useState(project.widthCells);
    const [heightCells, setHeightCells] = useState(project.heightCells);
    const [anchor, setAnchor] = useState(CENTER_ANCHOR);
    const widthField = useNumberField({ value: widthCells, range: GRID_SIZE_RANGE, onChange: setWidthCells });
    const heightField = useNumberField({ value: heightCells, range: GRID_SIZE_RANGE, onChange: setHeightCells });

    const result = useMemo(() => {
        const resizedGrid = resizeGrid(project, { widthCells, heightCells, anchor });
        return {
            resizedGrid,
            droppedBeadCount: countProgress(project).beadCount - countProgress(resizedGrid).beadCount,
        };
    }, [project, widthCells, heightCells, anchor]);

    const isSizeChanged = widthCells !== project.widthCells || heightCells !== project.heightCells;
    const canApply = isSizeChanged && !widthField.isInvalid && !heightField.isInvalid;
    return { ...result, widthField, heightField, anchor, setAnchor, canApply };
}
