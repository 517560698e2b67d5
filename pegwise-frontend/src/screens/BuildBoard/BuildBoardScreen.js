import { StatusBar } from 'expo-status-bar';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppliedInsets from '../../components/AppliedInsets.js';
import BoardSetupSheet from '../../components/BoardSetupSheet.js';
import CelebrationSheet from '../../components/CelebrationSheet/CelebrationSheet.js';
import HeaderButton from '../../components/HeaderButton.js';
import KeepScreenOn from '../../components/KeepScreenOn.js';
import ProjectScreen from '../../components/ProjectScreen.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { getBoardCount } from '../../core/boards/boardLayout.js';
import { getProgressPercent } from '../../core/boards/getProgressPercent.js';
import { useBuildMenuItems } from '../../hooks/useBuildMenuItems.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { formatTimeLeft } from '../../utilities/formatTimeLeft.js';
import BoardPanel from './BoardPanel.js';
import BoardToolbarButtons from './BoardToolbarButtons.js';
import BoardView from './BoardView.js';
import MainActionButton from './MainActionButton.js';
import { useBoardState } from './useBoardState.js';
import { useCelebration } from './useCelebration.js';
import { useMarking } from './useMarking.js';

export default function BuildBoardScreen() {
    const { getText } = useLocalization();
    const { isLandscape } = useLayout();
    const { project, session, undoKind } = useOpenProject();
    const boardState = useBoardState();
    const marking = useMarking(boardState);
    const { board, boardProgress } = boardState;
    const [isCelebrating, setIsCelebrating] = useCelebration();
    const [isSetupOpen, setIsSetupOpen] = useState(false);
    const [isFullScreen, setIsFullScreen] = useState(false);
    const menuItems = useBuildMenuItems({ board, onOpenSetup: () => setIsSetupOpen(true) });
    useHardwareBack(() => setIsFullScreen(false), isFullScreen);

    const undoAction = {
        icon: Undo,
        label: getText('common.undo'),
        isDisabled: undoKind !== 'marking' || !marking.isMarking,
        onPress: session.undoOperation,
    };
    const mainAction = (
        <MainActionButton boardState={boardState} marking={marking} onFinish={() => setIsCelebrating(true)} />
    );
    const toolbarButtons = (
        <BoardToolbarButtons
            boardState={boardState}
            marking={marking}
            undoAction={undoAction}
            isFullScreen={isFullScreen}
            onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
        />
    );

    return (
        <ProjectScreen
            activeTab="Build"
            title={getText('build.boardTitle', { number: board.number, boardCount: getBoardCount(project) })}
            subtitle={getText(board.isMirrored ? 'build.mirroredBoardSubtitle' : 'build.boardSubtitle', {
                percent: getProgressPercent(boardProgress),
                timeLeft: formatTimeLeft(boardProgress, project.secondsPerBead, getText),
            })}
            headerActions={<HeaderButton {...undoAction} />}
            menuItems={menuItems}
            isBottomBarHidden
            isFullScreen={isFullScreen}
        >
            <KeepScreenOn />
            {isFullScreen && <StatusBar hidden style="dark" />}
            {/* A board is about square, so a portrait tablet also gives it the full width. */}
            <View style={[styles.panes, isLandscape && styles.sideBySidePanes]}>
                <AppliedInsets isBottomApplied={!isFullScreen && !isLandscape}>
                    <BoardView
                        boardState={boardState}
                        marking={marking}
                        controls={toolbarButtons}
                        finishedAction={isFullScreen && mainAction}
                        isFullScreen={isFullScreen}
                    />
                </AppliedInsets>
                {!isFullScreen && <BoardPanel boardState={boardState} marking={marking} mainAction={mainAction} />}
            </View>
            {isSetupOpen && <BoardSetupSheet onClose={() => setIsSetupOpen(false)} />}
            {isCelebrating && <CelebrationSheet onClose={() => setIsCelebrating(false)} />}
        </ProjectScreen>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1 },
    sideBySidePanes: { flexDirection: 'row' },
});
