import { useNavigation } from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BoardGrid from '../../components/BoardGrid/BoardGrid.js';
import BuildSummary from '../../components/BuildSummary.js';
import Button from '../../components/Button.js';
import CelebrationSheet from '../../components/CelebrationSheet/CelebrationSheet.js';
import ListCard from '../../components/ListCard.js';
import MirrorSwitchRow from '../../components/MirrorSwitchRow.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { findUnfinishedBoardIndex, isFinished } from '../../core/boards/boardProgress.js';
import { getCurrentBoardIndex, selectBoard } from '../../core/boards/buildPosition.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import BoardsHeader from './BoardsHeader.js';
import GoToBoardDialog from './GoToBoardDialog.js';

export default function BoardSelector({ onOpenSetup }) {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const { getText } = useLocalization();
    const { isLandscape, sidePaneWidth } = useLayout();
    const { project, session } = useOpenProject();
    const buildProgress = useBuildProgress();
    const [isSearching, setIsSearching] = useState(false);
    const [isCelebrating, setIsCelebrating] = useState(false);
    const currentBoardIndex = getCurrentBoardIndex(project, buildProgress);
    const resumeBoardIndex = findUnfinishedBoardIndex(buildProgress, currentBoardIndex) ?? currentBoardIndex;
    const resumeTextKey = buildProgress.markedCounts[resumeBoardIndex] > 0 ? 'build.continueBoard' : 'build.startBoard';

    const openBoard = useCallback(
        (boardIndex) => {
            selectBoard(session, boardIndex);
            navigation.navigate('BuildBoard', { projectId: project.id });
        },
        [navigation, project.id, session],
    );

    const mainAction = isFinished(buildProgress)
        ? { label: getText('build.finishUp'), icon: PartyPopper, onPress: () => setIsCelebrating(true) }
        : {
              label: getText(resumeTextKey, { number: resumeBoardIndex + 1 }),
              onPress: () => openBoard(resumeBoardIndex),
          };

    return (
        <View
            style={[
                styles.panes,
                isLandscape && styles.sideBySidePanes,
                { paddingBottom: Math.max(insets.bottom, spacing.md) },
            ]}
        >
            <View style={styles.boards}>
                {!isLandscape && <BuildSummary />}
                <BoardsHeader onOpenSetup={onOpenSetup} onOpenSearch={() => setIsSearching(true)} />
                <BoardGrid currentBoardIndex={resumeBoardIndex} onSelect={openBoard} />
            </View>
            <View style={isLandscape && { width: sidePaneWidth - spacing.xl }}>
                {isLandscape && (
                    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
                        <BuildSummary />
                        <ListCard>
                            <MirrorSwitchRow project={project} session={session} />
                        </ListCard>
                    </ScrollView>
                )}
                <Button {...mainAction} />
            </View>
            {isSearching && <GoToBoardDialog onSelect={openBoard} onClose={() => setIsSearching(false)} />}
            {isCelebrating && <CelebrationSheet onClose={() => setIsCelebrating(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    panes: {
        flex: 1,
        rowGap: spacing.md,
        columnGap: spacing.lg,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    sideBySidePanes: { flexDirection: 'row', paddingTop: 0 },
    boards: { flex: 1 },
    details: { gap: spacing.md, paddingVertical: spacing.md },
});
