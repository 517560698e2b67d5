import { useMemo } from 'react';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { findNextRowIndex, isolateColor } from '../../core/boards/buildPosition.js';
import { getBoardState } from '../../core/boards/getBoardState.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';

/** Returns the result of `getBoardState` for the open project, with the actions that move and store its position. */
export function useBoardState() {
    const { project, session } = useOpenProject();
    const buildProgress = useBuildProgress();
    const boardState = useMemo(() => getBoardState(project, buildProgress), [project, buildProgress]);
    const { position, boardPattern, isolatedCellValue } = boardState;

    const storePosition = (buildPosition) => session.updateProject({ buildPosition });
    const selectRow = (rowIndex) => storePosition({ ...position, rowIndex });

    return {
        ...boardState,
        selectRow,
        selectColor: (legendEntry) => storePosition(isolateColor(position, boardPattern, legendEntry)),
        toggleRowGuide: () =>
            selectRow(position.rowIndex === null ? findNextRowIndex(boardPattern, isolatedCellValue, 0) : null),
    };
}
