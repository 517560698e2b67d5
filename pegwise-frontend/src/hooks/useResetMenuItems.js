import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { unmarkRectangle } from '../core/boards/marking.js';
import { useBuildProgress } from './useBuildProgress.js';

/** Returns the menu items that reset `board`, if given, and the project. Each asks first, and needs a placed bead. */
export function useResetMenuItems(board) {
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();
    const { project, session } = useOpenProject();
    const { markedCount, markedCounts } = useBuildProgress();

    async function resetProgress({ title, count, rectangle }) {
        const message = getText('build.reset.message', { count });
        if (await confirmAction({ title, message, confirmLabel: getText('common.reset') })) {
            unmarkRectangle(session, rectangle);
        }
    }

    const boardReset = board && {
        label: getText('build.reset.board'),
        title: getText('build.reset.boardTitle', { number: board.number }),
        count: markedCounts[board.boardIndex],
        rectangle: board,
    };
    const projectReset = {
        label: getText('build.reset.project'),
        title: getText('build.reset.projectTitle'),
        count: markedCount,
        rectangle: { x: 0, y: 0, width: project.widthCells, height: project.heightCells },
    };
    return [boardReset, projectReset]
        .filter((reset) => reset?.count > 0)
        .map((reset) => ({ label: reset.label, isDestructive: true, onSelect: () => resetProgress(reset) }));
}
