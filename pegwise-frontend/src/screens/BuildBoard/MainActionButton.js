import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { findUnfinishedBoardIndex, isFinished } from '../../core/boards/boardProgress.js';
import { selectBoard } from '../../core/boards/buildPosition.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';

// The icon and the longest word. With less width, as with large text, the button wraps to its own line.
const MIN_WIDTH = 140;

/** The next step: complete the selection, open the next board, or finish the project. */
export default function MainActionButton({ boardState, marking, onFinish }) {
    const { getText } = useLocalization();
    const { isNarrow, isTwoPane } = useLayout();
    const fontScale = useFontScale();
    const { session } = useOpenProject();
    const buildProgress = useBuildProgress();
    const { board, boardProgress, isolatedEntry } = boardState;

    function getAction() {
        if (isFinished(buildProgress)) {
            return { label: getText('build.finishUp'), icon: PartyPopper, onPress: onFinish };
        }
        if (isFinished(boardProgress)) {
            const nextBoardIndex = findUnfinishedBoardIndex(buildProgress, board.boardIndex);
            const label = getText('build.nextBoard', { number: nextBoardIndex + 1 });
            return { label, icon: ArrowRight, onPress: () => selectBoard(session, nextBoardIndex) };
        }
        const completion = {
            icon: CheckCheck,
            isDisabled: !marking.isMarking || isFinished(isolatedEntry ?? boardProgress),
            onPress: marking.completeSelection,
        };
        if (isolatedEntry) {
            return { ...completion, label: getText('build.completeColor', { code: isolatedEntry.color.code }) };
        }
        // Marking a whole board is rarely the next step, so it is not styled as the primary action.
        return { ...completion, label: getText('build.completeBoard'), variant: isTwoPane ? 'surface' : 'neutral' };
    }

    const { icon, ...action } = getAction();
    return (
        <Button
            icon={isNarrow || isTwoPane ? undefined : icon}
            style={[styles.button, { flexBasis: MIN_WIDTH * fontScale }]}
            {...action}
        />
    );
}

const styles = StyleSheet.create({
    // Takes the spare width of a line that it shares with the marking switch.
    button: { flexGrow: 100, paddingHorizontal: spacing.sm },
});
