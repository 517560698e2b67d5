import { useLocalization } from '../contexts/LocalizationContext.js';
import { useDelayedAppearance } from '../hooks/useDelayedAppearance.js';
import Dialog from './Dialog.js';
import ProgressBar from './ProgressBar.js';

/**
 * The progress of an action that blocks the screen until it ends or is cancelled. `isImmediate` skips the delay, for an
 * action with synchronous steps during which no timer fires.
 */
export default function ProgressDialog({ title, progress, isImmediate = false, onCancel }) {
    const { getText } = useLocalization();
    const isVisible = useDelayedAppearance() || isImmediate;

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
