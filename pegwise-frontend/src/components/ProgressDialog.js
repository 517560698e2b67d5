import { useLocalization } from '../contexts/LocalizationContext.js';
import { useDelayedAppearance } from '../hooks/useDelayedAppearance.js';
import Dialog from './Dialog.js';
import ProgressBar from './ProgressBar.js';

// The second tap of a double tap lands on the scrim, so only the Cancel button ends the action.
function ignoreDismissal() {}

/**
 * The progress of an action that blocks the screen until it ends or is cancelled. `children` are drawn above the bar.
 * `isImmediate` skips the delay, for an action with synchronous steps during which no timer fires.
 */
export default function ProgressDialog({ title, message, progress, isImmediate = false, onCancel, children }) {
    const { getText } = useLocalization();
    const isVisible = useDelayedAppearance() || isImmediate;

    if (!isVisible) {
        return null;
    }
    return (
        <Dialog
            title={title}
            message={message}
            actions={[{ label: getText('common.cancel'), variant: 'neutral', onPress: onCancel }]}
            onClose={ignoreDismissal}
        >
            {children}
            <ProgressBar progress={progress} label={title} />
        </Dialog>
    );
}
