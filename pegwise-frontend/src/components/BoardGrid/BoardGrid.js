import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { getBoard, getBoardIndex } from '../../core/boards/boardLayout.js';
import { getBoardProgress } from '../../core/boards/boardProgress.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';
import { useElementSize } from '../../hooks/useElementSize.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import BoardTile from './BoardTile.js';
import { createGridGeometry } from './gridGeometry.js';
import { useAxisWindow } from './useAxisWindow.js';

/** Returns the fields that the tiles draw. A mark replaces the project but not this object, so it redraws no tile. */
function useTilePattern() {
    const { widthCells, heightCells, cells, palette, boardW, boardH, isMirrored } = useOpenProject().project;
    return useMemo(
        () => ({ widthCells, heightCells, cells, palette, boardW, boardH, isMirrored }),
        [widthCells, heightCells, cells, palette, boardW, boardH, isMirrored],
    );
}

function VirtualizedTiles({ viewport, currentBoardIndex, onSelect }) {
    const pattern = useTilePattern();
    const buildProgress = useBuildProgress();
    const fontScale = useFontScale();
    const geometry = useMemo(() => createGridGeometry(pattern, viewport, fontScale), [pattern, viewport, fontScale]);
    const { columnAxis, rowAxis } = geometry;
    const currentBoard = getBoard(pattern, currentBoardIndex);
    const columns = useAxisWindow(columnAxis, 'x', currentBoard.columnIndex);
    const rows = useAxisWindow(rowAxis, 'y', currentBoard.rowIndex);
    const boardIndices = rows.indices.flatMap((rowIndex) =>
        columns.indices.map((columnIndex) => getBoardIndex(pattern, columnIndex, rowIndex)),
    );

    return (
        <ScrollView {...rows.scrollViewProps}>
            <ScrollView horizontal contentContainerStyle={styles.centered} {...columns.scrollViewProps}>
                <View style={{ width: columnAxis.contentSize, height: rowAxis.contentSize }}>
                    {boardIndices.map((boardIndex) => (
                        <BoardTile
                            key={boardIndex}
                            pattern={pattern}
                            geometry={geometry}
                            boardIndex={boardIndex}
                            isCurrent={boardIndex === currentBoardIndex}
                            onSelect={onSelect}
                            {...getBoardProgress(buildProgress, boardIndex)}
                        />
                    ))}
                </View>
            </ScrollView>
        </ScrollView>
    );
}

/**
 * The boards of the open project, arranged as on the table. Only the tiles near the viewport are rendered, so the cost
 * does not depend on the number of boards. `onSelect(boardIndex)` should be memoized.
 */
export default function BoardGrid(props) {
    const [viewport, handleLayout] = useElementSize();

    return (
        <View onLayout={handleLayout} style={styles.grid}>
            {viewport && <VirtualizedTiles viewport={viewport} {...props} />}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
    centered: { flexGrow: 1, justifyContent: 'center' },
});
