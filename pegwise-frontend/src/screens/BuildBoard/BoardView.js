import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppliedInsets from '../../components/AppliedInsets.js';
import PatternCanvas from '../../components/PatternCanvas/PatternCanvas.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { isFinished } from '../../core/boards/boardProgress.js';
import { colors } from '../../styles/tokens.js';
import BoardFinishedBar from './BoardFinishedBar.js';
import RowGuideBar from './RowGuideBar.js';

/** The board and the bar below it: the row guide, or on a finished board, a message with `finishedAction`. */
export default function BoardView({ boardState, marking, controls, finishedAction }) {
    const insets = useSafeAreaInsets();
    const { getText } = useLocalization();
    const { session } = useOpenProject();
    const { board, boardPattern, boardProgress, isolatedCellValue, guidedCell } = boardState;
    const isBoardFinished = isFinished(boardProgress);

    return (
        <View
            style={[
                styles.view,
                guidedCell && styles.guidedView,
                isBoardFinished && styles.finishedView,
                { paddingBottom: insets.bottom },
            ]}
        >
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
            {guidedCell && <RowGuideBar boardState={boardState} marking={marking} />}
            {isBoardFinished && <BoardFinishedBar board={board}>{finishedAction}</BoardFinishedBar>}
        </View>
    );
}

// The view has the background of its bar, so that the color continues under the home indicator.
const styles = StyleSheet.create({
    view: { flex: 1, backgroundColor: colors.canvasBackground },
    guidedView: { backgroundColor: colors.surfaceInverse },
    finishedView: { backgroundColor: colors.accent },
});
