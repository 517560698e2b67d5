import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import HeaderButton from './HeaderButton.js';

/** The header's Undo and Redo for the open project. */
export default function HistoryButtons() {
    const { getText } = useLocalization();
    const { showSnackbar } = useSnackbar();
    const { session, undoKind, redoKind } = useOpenProject();

    function handleUndo() {
        session.undoOperation();
        // Only Build shows marks, so elsewhere their change needs a message.
        if (undoKind === 'marking') {
            showSnackbar({ message: getText('project.markingUndone') });
        }
    }

    return (
        <>
            <HeaderButton icon={Undo2} label={getText('common.undo')} isDisabled={!undoKind} onPress={handleUndo} />
            <HeaderButton
                icon={Redo2}
                label={getText('common.redo')}
                isDisabled={!redoKind}
                onPress={session.redoOperation}
            />
        </>
    );
}
