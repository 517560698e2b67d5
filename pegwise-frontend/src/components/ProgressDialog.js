import { useLocalization } from '../contexts/LocalizationContext.js';
import { useDelayedAppearance } from '../hooks/useDelayedAppearance.js';
import Dialog from './Dialog.js';
import ProgressBar from './ProgressBar.js';

/** The progress of an action that blocks the screen until it ends or is cancelled. */
export default function ProgressDialog({ title, progress, onCancel }) {
    const { getText } = useLocalization();
    const isVisible = useDelayedAppearance();

    if (!isVisible) {
        return null;
    }
    return (
        <Dialog
            title={title}
            actions={[{ label: getText('common.cancel'), variant: 'neutral', onPress: onCancel }]}
            onClose={onCancel}
        >
            <ProgressBar progress={progress} label={title} />
        </Dialog>
    );
}
