import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppliedInsets from '../../components/AppliedInsets.js';
import PatternCanvas from '../../components/PatternCanvas/PatternCanvas.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useWindowInsets } from '../../contexts/OverlayContext.js';
import { isFinished } from '../../core/boards/boardProgress.js';
import { colors } from '../../styles/tokens.js';
import BoardFinishedBar from './BoardFinishedBar.js';
import RowGuideBar from './RowGuideBar.js';

/** The board and the bar below it: the row guide, or on a finished board, a message with `finishedAction`. */
export default function BoardView({ boardState, marking, controls, finishedAction, isFullScreen }) {
    const insets = useSafeAreaInsets();
    const { left, right } = useWindowInsets();
    const { getText } = useLocalization();
    const { session } = useOpenProject();
    const { board, boardPattern, boardProgress, isolatedCellValue, guidedCell } = boardState;
    const isBoardFinished = isFinished(boardProgress);
    const fullWidthStyle = { marginLeft: -left, marginRight: -right, paddingLeft: left, paddingRight: right };

    return (
        <View style={styles.view}>
            <AppliedInsets isBottomApplied>
                <PatternCanvas
                    session={session}
                    label={getText('build.canvasLabel', { number: board.number })}
                    region={{ x: board.x, y: board.y, width: boardPattern.widthCells, height: board.height }}
                    isMirrored={board.isMirrored}
                    hasMarks
                    isolatedCellValue={isolatedCellValue}
                    followedCell={guidedCell}
                    controls={controls}
                    isStrokeEnabled={marking.isMarking}
                    {...marking.strokeHandlers}
                />
            </AppliedInsets>
            <View
                style={[
                    guidedCell && styles.guidedFooter,
                    isBoardFinished && styles.finishedFooter,
                    isFullScreen && fullWidthStyle,
                    { paddingBottom: insets.bottom },
                ]}
            >
                {guidedCell && <RowGuideBar boardState={boardState} marking={marking} />}
                {isBoardFinished && <BoardFinishedBar board={board}>{finishedAction}</BoardFinishedBar>}
            </View>
        </View>
    );
}

// The footer has the background of its bar, so that the color continues through the safe-area insets.
const styles = StyleSheet.create({
    view: { flex: 1, backgroundColor: colors.canvasBackground },
    guidedFooter: { backgroundColor: colors.surfaceInverse },
    finishedFooter: { backgroundColor: colors.accent },
});
