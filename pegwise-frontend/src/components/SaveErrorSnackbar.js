import { useLocalization } from '../contexts/LocalizationContext.js';
import Snackbar from './Snackbar.js';

/** Reports a failed save for as long as it is mounted. */
export default function SaveErrorSnackbar({ onRetry }) {
    const { getText } = useLocalization();
    return (
        <Snackbar message={getText('common.saveFailed')} actionLabel={getText('common.tryAgain')} onAction={onRetry} />
    );
}
