import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Pointer from 'lucide-react-native/icons/pointer';
import Rows from 'lucide-react-native/icons/rows-3';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppliedInsets from '../../components/AppliedInsets.js';
import IconButton from '../../components/IconButton.js';
import PatternCanvas from '../../components/PatternCanvas/PatternCanvas.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { isFinished } from '../../core/boards/boardProgress.js';
import BoardFinishedBar from './BoardFinishedBar.js';
import RowGuideBar from './RowGuideBar.js';

/** The board and the bar below it. In full screen, it takes over the controls of the hidden header and panel. */
export default function BoardView({ boardState, marking, mainAction, undoAction, isFullScreen, onToggleFullScreen }) {
    const insets = useSafeAreaInsets();
    const { getText } = useLocalization();
    const { settings, updateSettings } = useSettings();
    const { session } = useOpenProject();
    const { board, boardPattern, boardProgress, isolatedCellValue, position } = boardState;
    const isBoardFinished = isFinished(boardProgress);
    const hasRowGuide = position.rowIndex !== null && !isBoardFinished;

    const controls = (
        <>
            <IconButton
                icon={isFullScreen ? Minimize : Maximize}
                label={getText(isFullScreen ? 'build.exitFullScreen' : 'build.fullScreen')}
                onPress={onToggleFullScreen}
            />
            {isFullScreen ? (
                <>
                    <IconButton {...undoAction} />
                    <IconButton
                        icon={Pointer}
                        label={getText('build.marking')}
                        isSelected={marking.isMarking}
                        onPress={marking.toggleMarking}
                    />
                </>
            ) : (
                <IconButton
                    icon={Sun}
                    label={getText('build.keepScreenOn')}
                    isSelected={settings.keepScreenOn}
                    onPress={() => updateSettings({ keepScreenOn: !settings.keepScreenOn })}
                />
            )}
            <IconButton
                icon={Rows}
                label={getText('build.row.guide')}
                isSelected={hasRowGuide}
                isDisabled={isBoardFinished}
                onPress={boardState.toggleRowGuide}
            />
        </>
    );

    return (
        <View style={[styles.view, { paddingBottom: insets.bottom }]}>
            <AppliedInsets isBottomApplied>
                <PatternCanvas
                    session={session}
                    label={getText('build.canvasLabel', { number: board.number })}
                    region={{ x: board.x, y: board.y, width: boardPattern.widthCells, height: board.height }}
                    isMirrored={board.isMirrored}
                    hasMarks
                    isolatedCellValue={isolatedCellValue}
                    highlightedRow={hasRowGuide ? position.rowIndex : null}
                    controls={controls}
                    isStrokeEnabled={marking.isMarking}
                    {...marking.strokeHandlers}
                />
            </AppliedInsets>
            {hasRowGuide && <RowGuideBar boardState={boardState} marking={marking} />}
            {isBoardFinished && <BoardFinishedBar board={board}>{isFullScreen && mainAction}</BoardFinishedBar>}
        </View>
    );
}

const styles = StyleSheet.create({
    view: { flex: 1 },
});
