import Grid from 'lucide-react-native/icons/grid-2x2';
import ListRestart from 'lucide-react-native/icons/list-restart';
import RotateCounterclockwise from 'lucide-react-native/icons/rotate-ccw';
import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { resetBoardProgress, resetProjectProgress } from '../core/boards/marking.js';
import { useBuildProgress } from './useBuildProgress.js';

/** Returns the menu items that open the board setup, and that reset `board` (optional) or the project once it has marks. */
export function useBuildMenuItems({ board, onOpenSetup }) {
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();
    const { session } = useOpenProject();
    const { markedCount, markedCounts } = useBuildProgress();
    const boardMarkedCount = board ? markedCounts[board.boardIndex] : 0;

    function confirmReset(title, count) {
        return confirmAction({
            title,
            message: getText('build.reset.message', { count }),
            confirmLabel: getText('common.reset'),
        });
    }

    async function resetBoard() {
        if (await confirmReset(getText('build.reset.boardTitle', { number: board.number }), boardMarkedCount)) {
            resetBoardProgress(session, board);
        }
    }

    async function resetProject() {
        if (await confirmReset(getText('build.reset.projectTitle'), markedCount)) {
            resetProjectProgress(session);
        }
    }

    return [
        { label: getText('build.setup.title'), icon: Grid, onSelect: onOpenSetup },
        boardMarkedCount > 0 && {
            label: getText('build.reset.board'),
            icon: RotateCounterclockwise,
            isDestructive: true,
            onSelect: resetBoard,
        },
        markedCount > 0 && {
            label: getText('build.reset.project'),
            icon: ListRestart,
            isDestructive: true,
            onSelect: resetProject,
        },
    ].filter(Boolean);
}
