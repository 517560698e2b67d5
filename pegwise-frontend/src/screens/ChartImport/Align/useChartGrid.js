import { useCallback, useMemo, useState } from 'react';
import { detectChartGrid } from '../../../core/chartImport/detectChartGrid.js';
import { fitGridToCorners } from '../../../core/chartImport/fitGridToCorners.js';
import { createManualGrid } from '../../../core/chartImport/gridEditing.js';
import { useAsyncTask } from '../../../hooks/useAsyncTask.js';

function getStatus({ edit, detection, counting }) {
    if (edit) {
        return edit.shouldCount && !counting.isPending && !counting.value ? 'notCounted' : 'manual';
    }
    if (detection.isPending) {
        return 'detecting';
    }
    return detection.value ? 'found' : 'notFound';
}

/**
 * Holds the grid over `image`: first the detected one, then the user's changes to it. `grid` is `null` until `image` is
 * decoded and examined. Moving a corner counts the cells again, and a count that the user sets stays as it is.
 */
export function useChartGrid(image) {
    const [edit, setEdit] = useState(null);
    const [isDetectionCancelled, setIsDetectionCancelled] = useState(false);

    const detectGrid = useCallback((options) => detectChartGrid(image, options), [image]);
    const detection = useAsyncTask(image && !isDetectionCancelled ? detectGrid : null);
    const countCells = useCallback(
        (options) => fitGridToCorners(image, edit.grid.cornerPoints, options),
        [image, edit],
    );
    const counting = useAsyncTask(edit?.shouldCount ? countCells : null);
    const fittedGrid = edit?.shouldCount && !counting.isPending ? counting.value : null;

    const grid = useMemo(() => {
        if (edit) {
            return fittedGrid ?? edit.grid;
        }
        return image && !detection.isPending ? (detection.value ?? createManualGrid(image)) : null;
    }, [image, edit, fittedGrid, detection.isPending, detection.value]);

    const setCornerPoints = useCallback(
        (cornerPoints) => setEdit({ grid: { ...grid, cornerPoints }, shouldCount: true }),
        [grid],
    );
    const setCounts = useCallback((counts) => setEdit({ grid: { ...grid, ...counts }, shouldCount: false }), [grid]);

    return {
        grid,
        status: getStatus({ edit, detection, counting }),
        detection,
        counting,
        canReset: edit !== null,
        setCornerPoints,
        setCounts,
        cancelDetection() {
            setIsDetectionCancelled(true);
            setEdit({ grid: createManualGrid(image), shouldCount: false });
        },
        resetGrid() {
            setIsDetectionCancelled(false);
            setEdit(null);
        },
    };
}
