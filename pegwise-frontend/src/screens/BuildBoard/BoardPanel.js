import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BoardGrid from '../../components/BoardGrid/BoardGrid.js';
import BuildSummary from '../../components/BuildSummary.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { selectBoard } from '../../core/boards/buildPosition.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, spacing } from '../../styles/tokens.js';
import ColorLegend from './ColorLegend.js';
import MarkingSwitch from './MarkingSwitch.js';

/** The controls beside or below the board. A tablet also has room for the overall progress and the other boards. */
export default function BoardPanel({ boardState, marking, mainAction }) {
    const insets = useSafeAreaInsets();
    const { isLandscape, isTwoPane, isCompactHeight } = useLayout();
    const { session } = useOpenProject();
    const handleSelectBoard = useCallback((boardIndex) => selectBoard(session, boardIndex), [session]);
    const portraitStyle = isTwoPane ? styles.tabletBottomPanel : styles.phoneBottomPanel;

    return (
        <View
            style={[
                isLandscape ? styles.sidePanel : portraitStyle,
                { paddingBottom: Math.max(insets.bottom, spacing.md) },
            ]}
        >
            {isTwoPane && !isCompactHeight && (
                <View style={styles.overview}>
                    <BuildSummary />
                    <BoardGrid currentBoardIndex={boardState.board.boardIndex} onSelect={handleSelectBoard} />
                </View>
            )}
            <View style={[styles.controls, isTwoPane && styles.fill]}>
                <ColorLegend boardState={boardState} isGrid={isTwoPane} />
                <View style={styles.actions}>
                    <MarkingSwitch
                        isMarking={marking.isMarking}
                        backgroundColor={isTwoPane ? colors.surface : colors.background}
                        onToggle={marking.toggleMarking}
                    />
                    {mainAction}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sidePanel: { width: '47%', minWidth: 280, maxWidth: 360 },
    tabletBottomPanel: { height: '33%', flexDirection: 'row' },
    phoneBottomPanel: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    overview: { flex: 1.1, gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.md },
    controls: { gap: spacing.sm, paddingTop: spacing.sm },
    fill: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.md },
});
